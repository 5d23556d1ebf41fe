"""Converts exceptions, inside and outside API views, to the shape in config.errors."""

import logging
from typing import Any

from django.db import InterfaceError, OperationalError
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.template.loader import render_to_string
from rest_framework import status
from rest_framework.response import Response
from rest_framework.views import exception_handler

from config.errors import ApiError, ErrorCode

ERROR_CODES_BY_STATUS: dict[int, ErrorCode] = {
    status.HTTP_401_UNAUTHORIZED: ErrorCode.NOT_AUTHENTICATED,
    status.HTTP_404_NOT_FOUND: ErrorCode.NOT_FOUND,
    status.HTTP_405_METHOD_NOT_ALLOWED: ErrorCode.METHOD_NOT_ALLOWED,
}

logger = logging.getLogger(__name__)


class DatabaseUnavailableError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    code = ErrorCode.UNAVAILABLE
    default_detail = "Siang is unavailable right now. Try again in a few minutes."


def format_message(data: dict[str, Any]) -> str:
    """`data` is DRF's error body: {"detail": message} or {field_name: [message, ...]}."""
    if "detail" in data:
        return str(data["detail"])
    return " ".join(f"{field_name}: {messages[0]}" for field_name, messages in data.items())


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, OperationalError | InterfaceError):
        logger.error("PostgreSQL is unavailable: %s", exception)
        exception = DatabaseUnavailableError()
    response = exception_handler(exception, context)
    if response is None:
        return None
    if isinstance(exception, ApiError):
        code = exception.code
    else:
        code = ERROR_CODES_BY_STATUS.get(response.status_code, ErrorCode.INVALID_REQUEST)
    response.data = {"code": code, "message": format_message(response.data)}
    return response


def render_error(
    request: HttpRequest, *, status_code: int, code: ErrorCode, message: str
) -> HttpResponse:
    """Returns a page to a browser and JSON to every other client."""
    if "text/html" in request.headers.get("Accept", ""):
        page = render_to_string("pages/error.html", {"status": status_code, "message": message})
        return HttpResponse(page, status=status_code)
    return JsonResponse({"code": code, "message": message}, status=status_code)


def handle_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:
    message = "The request is not valid."
    return render_error(request, status_code=400, code=ErrorCode.INVALID_REQUEST, message=message)


def handle_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    message = "There is nothing at this address."
    return render_error(request, status_code=404, code=ErrorCode.NOT_FOUND, message=message)


def handle_server_error(request: HttpRequest) -> HttpResponse:
    message = "Something went wrong on our side."
    return render_error(request, status_code=500, code=ErrorCode.SERVER_ERROR, message=message)
