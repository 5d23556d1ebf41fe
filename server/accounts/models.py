import uuid

from django.conf import settings
from django.db import models


class Account(models.Model):
    """A learner. Its user is created for it, so it is never an editor with the same address."""

    uid = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.OneToOneField(settings.AUTH_USER_MODEL, on_delete=models.CASCADE)
    email = models.EmailField(unique=True)

    def __str__(self) -> str:
        return self.email


class SignInCode(models.Model):
    """The latest code sent to an address."""

    email = models.EmailField(primary_key=True)
    code_hash = models.CharField(max_length=64)
    expires_at = models.DateTimeField()
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)

    def __str__(self) -> str:
        return self.email


class RequestCounter(models.Model):
    """The requests of one email or IP address in the current window of one rate limit."""

    key_hash = models.CharField(primary_key=True, max_length=64)
    request_count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.key_hash
