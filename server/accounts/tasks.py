from celery import shared_task
from django.core.mail import send_mail
from django.core.management import call_command
from django.template.loader import render_to_string
from django.utils import timezone

from accounts.models import RequestCounter, SignInCode


# smtplib's exceptions and socket errors are all subclasses of OSError.
@shared_task(autoretry_for=(OSError,), retry_backoff=2, retry_backoff_max=30, max_retries=60)
def send_code_email(email: str, code: str, lifetime_minutes: int) -> None:
    context = {"code": code, "lifetime_minutes": lifetime_minutes}
    send_mail(
        subject=f"{code} is your Siang code",
        message=render_to_string("accounts/code_email.txt", context),
        from_email=None,
        recipient_list=[email],
    )


@shared_task
def delete_expired_records() -> None:
    SignInCode.objects.filter(expires_at__lte=timezone.now()).delete()
    RequestCounter.objects.filter(expires_at__lte=timezone.now()).delete()
    call_command("clearsessions")
