"""Emailed six-digit codes, which prove control of an address."""

import logging
import secrets
from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from kombu.exceptions import OperationalError

from accounts.errors import ExpiredCodeError, MailQueueError, TooManyAttemptsError, WrongCodeError
from accounts.hashing import compute_keyed_hash
from accounts.models import SignInCode
from accounts.rate_limits import enforce_rate_limits
from accounts.tasks import send_code_email

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_FAILED_ATTEMPT_COUNT = 5

logger = logging.getLogger(__name__)


@transaction.atomic
def send_code(*, email: str, client_address: str) -> None:
    """Replaces the code of `email` and queues its message."""
    enforce_rate_limits(
        {"code_per_ip": client_address, "code_per_email": email, "code_resend": email}
    )
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    expires_at = timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    SignInCode(
        email=email, code_hash=compute_keyed_hash(code, salt=email), expires_at=expires_at
    ).save()
    # Queued before the commit, so that a broker failure keeps the previous code and rate limits.
    try:
        send_code_email.apply_async((email, code, CODE_LIFETIME_MINUTES), expires=expires_at)
    except OperationalError as error:
        logger.error("send_code_email was not queued: %s", error)
        raise MailQueueError from error


def consume_code(*, email: str, code: str, client_address: str) -> None:
    """Deletes the code of `email` if it equals `code`, and raises an ApiError otherwise."""
    enforce_rate_limits({"verify_per_ip": client_address})
    # Durable: an enclosing transaction would roll a failed attempt back with its exception.
    with transaction.atomic(durable=True):
        stored_code = SignInCode.objects.select_for_update().filter(email=email).first()
        if stored_code is None or stored_code.expires_at <= timezone.now():
            raise ExpiredCodeError
        if stored_code.failed_attempt_count >= MAX_FAILED_ATTEMPT_COUNT:
            raise TooManyAttemptsError
        if secrets.compare_digest(stored_code.code_hash, compute_keyed_hash(code, salt=email)):
            stored_code.delete()
            return
        stored_code.failed_attempt_count += 1
        stored_code.save()
    if stored_code.failed_attempt_count == MAX_FAILED_ATTEMPT_COUNT:
        raise TooManyAttemptsError
    raise WrongCodeError
