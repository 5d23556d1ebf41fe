"""The admin's landing page."""

from collections import Counter
from typing import Any

from django.http import HttpRequest

from authoring.editing.problems import count_lesson_problems
from catalog.models import Lesson, LessonStatus, VideoStatus
from dictionary.models import Lemma

MAX_LISTED_LESSON_COUNT = 8


def add_overview_context(request: HttpRequest, context: dict[str, Any]) -> dict[str, Any]:
    lessons = list(Lesson.objects.order_by("-created_at"))
    problem_counts = count_lesson_problems(lessons)
    attention_rows = [
        (lesson, problem_counts[lesson.id]) for lesson in lessons if problem_counts[lesson.id]
    ]
    return context | {
        "title": "Overview",
        "status_counts": Counter(lesson.status for lesson in lessons),
        "lemma_count": f"{Lemma.objects.count():,}",
        "attention_count": len(attention_rows),
        "attention_rows": attention_rows[:MAX_LISTED_LESSON_COUNT],
        "review_lessons": [lesson for lesson in lessons if lesson.status == LessonStatus.IN_REVIEW],
        "flagged_lessons": [
            lesson
            for lesson in lessons
            if lesson.video_status in (VideoStatus.BLOCKED, VideoStatus.REMOVED)
        ],
    }
