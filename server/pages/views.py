"""The public web pages that the app and its store listings link to."""

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.views.decorators.cache import never_cache

from accounts.codes import CODE_LIFETIME_MINUTES, consume_code, send_code
from accounts.rate_limits import get_client_address
from accounts.serializers import CodeRequestSerializer, VerifyRequestSerializer
from accounts.services import delete_account
from config.errors import ApiError


def render_page(
    request: HttpRequest, page_name: str, error: ApiError | None = None
) -> HttpResponse:
    context = {
        "code_lifetime_minutes": CODE_LIFETIME_MINUTES,
        "email": request.POST.get("email", "").strip(),
        "error": error,
        "support_email": settings.SUPPORT_EMAIL,
    }
    status_code = error.status_code if error else None
    return render(request, f"pages/{page_name}.html", context, status=status_code)


def show_terms(request: HttpRequest) -> HttpResponse:
    return render_page(request, "terms")


def show_privacy_policy(request: HttpRequest) -> HttpResponse:
    return render_page(request, "privacy")


@never_cache
def request_deletion(request: HttpRequest) -> HttpResponse:
    if request.method != "POST":
        return render_page(request, "deletion_email")
    form = CodeRequestSerializer(data=request.POST)
    if not form.is_valid():
        return render_page(request, "deletion_email", ApiError("Enter a valid email address."))
    try:
        send_code(**form.validated_data, client_address=get_client_address(request))
    except ApiError as error:
        page_name = "deletion_code" if "resend" in request.POST else "deletion_email"
        return render_page(request, page_name, error)
    return render_page(request, "deletion_code")


@never_cache
def confirm_deletion(request: HttpRequest) -> HttpResponse:
    if request.method != "POST":
        return redirect("request_deletion")
    form = VerifyRequestSerializer(data=request.POST)
    if not form.is_valid():
        return render_page(request, "deletion_code", ApiError("Enter the six-digit code."))
    try:
        consume_code(**form.validated_data, client_address=get_client_address(request))
    except ApiError as error:
        return render_page(request, "deletion_code", error)
    delete_account(email=form.validated_data["email"])
    return render_page(request, "deletion_complete")
