from typing import Any

from django.http import HttpRequest, HttpResponse

from authoring.forms.lessons import SubtitleFilesForm
from authoring.importing.services import reimport_transcript
from authoring.views.base import LessonView, add_warnings, redirect_to_transcript

TEMPLATE_NAME = "authoring/reimport.html"


class ReimportView(LessonView):
    def get(self, request: HttpRequest, **kwargs: Any) -> HttpResponse:
        return self.render_page(TEMPLATE_NAME, {"form": SubtitleFilesForm()})

    def post(self, request: HttpRequest, **kwargs: Any) -> HttpResponse:
        form = SubtitleFilesForm(request.POST, request.FILES)
        if not form.is_valid():
            return self.render_page(TEMPLATE_NAME, {"form": form})
        previous_version = self.lesson.transcript_version
        result = reimport_transcript(lesson=self.lesson, transcript=form.transcript)
        if result.lesson.transcript_version == previous_version:
            self.report_change("Re-imported the subtitles. No line changed.")
        else:
            self.report_change("Re-imported the subtitles.")
        add_warnings(request, result.warnings)
        return redirect_to_transcript(self.lesson)
