"""Rate limits that hold across processes and under concurrent requests.

DRF's throttles read and write their cache without a lock, so parallel requests exceed them.
"""

import ipaddress
import math
from collections.abc import Mapping
from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.http import HttpRequest
from django.utils import timezone

from accounts.errors import RateLimitError
from accounts.hashing import compute_keyed_hash
from accounts.models import RequestCounter

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_address(request: HttpRequest) -> str:
    """Returns the client's IPv4 address or IPv6 network, as the outermost trusted proxy saw it."""
    forwarded_addresses = request.headers.get("X-Forwarded-For", "").replace(",", " ").split()
    addresses: list[str] = [*forwarded_addresses, request.META.get("REMOTE_ADDR", "")]
    client_address = addresses[-settings.TRUSTED_PROXY_COUNT - 1 :][0]
    try:
        ipv6_address = ipaddress.IPv6Address(client_address)
    except ValueError:
        return client_address
    network = ipaddress.IPv6Network((ipv6_address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(ipv6_address.ipv4_mapped or network)


@transaction.atomic
def enforce_rate_limits(subjects_by_scope: Mapping[str, str]) -> None:
    """Counts one request against each scope of `settings.RATE_LIMITS`.

    Raises RateLimitError for the first exhausted scope, and then counts against none.
    """
    for scope, subject in subjects_by_scope.items():
        max_request_count, window_sec = settings.RATE_LIMITS[scope]
        counter, _ = RequestCounter.objects.select_for_update().get_or_create(
            key_hash=compute_keyed_hash(subject, salt=scope),
            defaults={"expires_at": timezone.now()},
        )
        now = timezone.now()
        if counter.expires_at <= now:
            counter.request_count = 0
            counter.expires_at = now + timedelta(seconds=window_sec)
        if counter.request_count >= max_request_count:
            raise RateLimitError(math.ceil((counter.expires_at - now).total_seconds()))
        counter.request_count += 1
        counter.save()
