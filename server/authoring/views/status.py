from typing import Any

from django.contrib import messages
from django.core.exceptions import BadRequest, ValidationError
from django.http import HttpRequest, HttpResponse

from authoring.editing.lesson_services import request_review
from authoring.views.base import LessonView, redirect_to_transcript
from catalog.services import publish_lesson, withdraw_lesson

# transition: (service, message)
TRANSITIONS = {
    "request_review": (request_review, "Sent to review."),
    "publish": (publish_lesson, "Published. Learners can see the lesson now."),
    "withdraw": (withdraw_lesson, "The lesson is a draft again. Learners cannot see it."),
}


class StatusView(LessonView):
    def post(self, request: HttpRequest, **kwargs: Any) -> HttpResponse:
        transition = request.POST.get("transition", "")
        if transition not in TRANSITIONS:
            raise BadRequest(f"transition must be one of {list(TRANSITIONS)}: {transition=}")
        change_status, message = TRANSITIONS[transition]
        try:
            change_status(lesson=self.lesson)
        except ValidationError as error:
            messages.error(request, error.messages[0])
        else:
            self.report_change(message)
        return redirect_to_transcript(self.lesson)
