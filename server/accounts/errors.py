import math

from django.template.defaultfilters import pluralize
from rest_framework import status

from config.errors import ApiError, ErrorCode


class WrongCodeError(ApiError):
    code = ErrorCode.WRONG_CODE
    default_detail = "That code isn’t right. Check the latest email and try again."


class ExpiredCodeError(ApiError):
    code = ErrorCode.EXPIRED_CODE
    default_detail = "That code has expired. Ask for a new one."


class TooManyAttemptsError(ApiError):
    code = ErrorCode.TOO_MANY_ATTEMPTS
    default_detail = "Too many wrong tries. Ask for a new code."


class MailQueueError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    code = ErrorCode.UNAVAILABLE
    default_detail = "We can’t send codes right now. Try again in a few minutes."


def format_duration(duration_sec: int) -> str:
    if duration_sec < 60:
        count, unit = duration_sec, "second"
    else:
        count, unit = math.ceil(duration_sec / 60), "minute"
    return f"{count} {unit}{pluralize(count)}"


class RateLimitError(ApiError):
    status_code = status.HTTP_429_TOO_MANY_REQUESTS
    code = ErrorCode.THROTTLED

    def __init__(self, retry_after_sec: int) -> None:
        super().__init__(f"Too many requests. Try again in {format_duration(retry_after_sec)}.")
        # DRF's exception handler sends `wait` as the Retry-After header.
        self.wait = retry_after_sec
