from typing import Any

from django import forms
from django.core.exceptions import ValidationError

from authoring.editing.locking import compute_revision


class RevisionCheckedForm(forms.ModelForm):  # type: ignore[type-arg]
    """Rejects a submission if the stored values of its fields changed after it was opened."""

    revision = forms.CharField(required=False, widget=forms.HiddenInput)

    def get_initial_for_field(self, field: forms.Field, field_name: str) -> Any:
        if field_name == "revision" and not self.instance._state.adding:
            return compute_revision(self.initial)
        return super().get_initial_for_field(field, field_name)

    def clean(self) -> None:
        super().clean()
        if "revision" in self.changed_data:
            raise ValidationError(
                f"This {self.instance._meta.verbose_name} was changed elsewhere, so nothing was "
                "saved. Open it again and repeat your change.",
                code="stale",
            )
