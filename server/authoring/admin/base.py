from typing import Any

from django.http import HttpRequest
from unfold.admin import ModelAdmin


class RevisionCheckedAdmin(ModelAdmin):
    """The admin of a model that is edited with a RevisionCheckedForm."""

    change_form_template = "authoring/revision_checked_form.html"
    warn_unsaved_form = True

    def get_object(self, request: HttpRequest, object_id: str, from_field: Any = None) -> Any:
        instance = super().get_object(request, object_id, from_field)
        if instance is None or request.method != "POST":
            return instance
        # Without the lock, two concurrent submissions would both pass the revision check.
        return self.get_queryset(request).select_for_update().filter(pk=instance.pk).first()
