"""The one shape of every API error: {"code": ..., "message": ...}."""

from django.db import models
from rest_framework import serializers, status
from rest_framework.exceptions import APIException


class ErrorCode(models.TextChoices):
    INVALID_REQUEST = "invalid_request"
    WRONG_CODE = "wrong_code"
    EXPIRED_CODE = "expired_code"
    TOO_MANY_ATTEMPTS = "too_many_attempts"
    NOT_AUTHENTICATED = "not_authenticated"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    THROTTLED = "throttled"
    SERVER_ERROR = "server_error"
    UNAVAILABLE = "unavailable"


class ApiError(APIException):
    """An error whose `detail` is written for the learner."""

    status_code: int = status.HTTP_400_BAD_REQUEST
    code = ErrorCode.INVALID_REQUEST


class ApiErrorSerializer(serializers.Serializer[None]):
    code = serializers.ChoiceField(ErrorCode.choices)
    message = serializers.CharField()


def describe_errors(*status_codes: int) -> dict[int, type[ApiErrorSerializer]]:
    """Returns the error entries for the `responses` of `extend_schema`."""
    return dict.fromkeys(status_codes, ApiErrorSerializer)
