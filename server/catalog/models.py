import uuid

from django.contrib.postgres.indexes import GinIndex
from django.db import models

MAX_COVER_WORD_LENGTH = 20


class Level(models.TextChoices):
    BEGINNER = "beginner"
    INTERMEDIATE = "intermediate"
    ADVANCED = "advanced"


class LessonStatus(models.TextChoices):
    DRAFT = "draft"
    IN_REVIEW = "in_review", "In review"
    PUBLISHED = "published"


class VideoStatus(models.TextChoices):
    UNCHECKED = "unchecked"
    AVAILABLE = "available"
    BLOCKED = "blocked"
    REMOVED = "removed"


class Series(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    title = models.CharField(max_length=120, unique=True)

    class Meta:
        verbose_name_plural = "series"

    def __str__(self) -> str:
        return self.title


class Lesson(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    video_id = models.CharField("video ID", max_length=40, blank=True)
    video_status = models.CharField(
        max_length=9, choices=VideoStatus, default=VideoStatus.UNCHECKED
    )
    title = models.CharField(max_length=120)
    topic = models.CharField(max_length=60)
    level = models.CharField(max_length=12, choices=Level)
    series = models.ForeignKey(
        Series, null=True, blank=True, on_delete=models.PROTECT, related_name="lessons"
    )
    part = models.PositiveSmallIntegerField(null=True, blank=True)
    duration_sec = models.PositiveIntegerField("duration in seconds")
    is_preview = models.BooleanField("free preview", default=False)
    transcript_version = models.PositiveIntegerField(default=1)
    status = models.CharField(max_length=9, choices=LessonStatus, default=LessonStatus.DRAFT)
    cover = models.ImageField(upload_to="covers/", blank=True)
    cover_word = models.CharField(
        max_length=MAX_COVER_WORD_LENGTH,
        blank=True,
        help_text="The Thai word on the tile of a lesson without a cover.",
    )
    creator_name = models.CharField(max_length=120, blank=True)
    creator_url = models.URLField("creator URL", blank=True)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        ordering = ["created_at"]
        constraints = [
            models.CheckConstraint(
                condition=models.Q(series__isnull=True, part__isnull=True)
                | models.Q(series__isnull=False, part__isnull=False, part__gte=1),
                name="series_and_part_together",
                violation_error_message="Set both a series and a part from 1 up, or neither.",
            ),
            models.UniqueConstraint(
                fields=["series", "part"],
                name="unique_series_part",
                violation_error_message="The series already has a lesson with this part number.",
            ),
        ]

    def __str__(self) -> str:
        return self.title


class TranscriptLine(models.Model):
    lesson = models.ForeignKey(Lesson, on_delete=models.CASCADE, related_name="lines")
    index = models.PositiveIntegerField()
    start_ms = models.PositiveIntegerField()
    end_ms = models.PositiveIntegerField()
    thai = models.TextField()
    romanisation = models.TextField(blank=True)
    english = models.TextField(blank=True)
    # A list of dictionary.tokens.Token.
    tokens = models.JSONField(default=list)

    class Meta:
        ordering = ["index"]
        indexes = [GinIndex(fields=["tokens"], name="line_tokens", opclasses=["jsonb_path_ops"])]
        constraints = [
            models.UniqueConstraint(
                fields=["lesson", "index"],
                name="unique_line_index",
                deferrable=models.Deferrable.DEFERRED,
            ),
            models.CheckConstraint(
                condition=models.Q(end_ms__gt=models.F("start_ms")), name="positive_line_duration"
            ),
        ]

    def __str__(self) -> str:
        return self.thai
