from functools import partial
from typing import Any

from django import forms
from django.core.exceptions import ValidationError
from django.core.files.uploadedfile import UploadedFile
from unfold.widgets import UnfoldAdminIntegerFieldWidget, UnfoldAdminTextInputWidget

from authoring.covers import MAX_COVER_MB, resize_cover
from authoring.forms.fields import SubtitleFileField
from authoring.forms.revisions import RevisionCheckedForm
from authoring.importing.video_links import parse_video_id
from authoring.subtitles.errors import SubtitleError
from authoring.subtitles.limits import MAX_DURATION_HOURS, MAX_LINE_COUNT
from authoring.subtitles.reading import MAX_FILE_MB
from authoring.subtitles.transcript import read_transcript
from catalog.models import LessonStatus
from dictionary.lexicon import load_lexicon


class SubtitleFilesForm(forms.Form):
    """A valid form has the parsed files in `transcript`."""

    thai_file = SubtitleFileField(
        label="Thai subtitles",
        help_text=f"SRT, WebVTT or SBV, up to {MAX_FILE_MB} MB and {MAX_LINE_COUNT:,} lines.",
    )
    english_file = SubtitleFileField(
        label="English subtitles",
        required=False,
        help_text="Not needed if the Thai file has both languages.",
    )

    def clean(self) -> None:
        super().clean()
        if "thai_file" not in self.cleaned_data:
            return
        thai_file = self.cleaned_data["thai_file"]
        english_file = self.cleaned_data.get("english_file")
        try:
            self.transcript = read_transcript(thai_file, english_file, load_lexicon())
        except SubtitleError as error:
            raise ValidationError(str(error), code="invalid_subtitles") from error


class LessonForm(RevisionCheckedForm):
    video_id = forms.CharField(
        label="YouTube link",
        required=False,
        max_length=2000,
        help_text="A link to the video, or its ID. A draft can do without.",
        widget=UnfoldAdminTextInputWidget(attrs={"placeholder": "https://youtu.be/…"}),
    )

    class Meta:
        field_classes = {"creator_url": partial(forms.URLField, assume_scheme="https")}
        help_texts = {
            "topic": "Shown above the title, such as “Food and drink”.",
            "is_preview": "Learners can open it without a subscription.",
            "cover": f"JPEG, PNG or WebP, up to {MAX_COVER_MB} MB. It is cropped to 16:9.",
        }

    def clean_video_id(self) -> str:
        link: str = self.cleaned_data["video_id"]
        if not link and self.instance.status == LessonStatus.PUBLISHED:
            raise ValidationError("Withdraw the lesson before you remove its video.", "required")
        return parse_video_id(link) if link and link != self.instance.video_id else link

    def clean_cover(self) -> Any:
        cover = self.cleaned_data["cover"]
        return resize_cover(cover) if isinstance(cover, UploadedFile) else cover


class LessonCreationForm(SubtitleFilesForm, LessonForm):
    pass


class LessonDetailsForm(LessonForm):
    duration_sec = forms.IntegerField(
        label="Duration in seconds",
        min_value=1,
        max_value=MAX_DURATION_HOURS * 3600,
        widget=UnfoldAdminIntegerFieldWidget,
    )
