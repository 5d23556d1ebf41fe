from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from threading import Barrier

import pytest
from django.db import connection

from accounts.models import SignInCode
from accounts.tests.support import get_emailed_code, get_wrong_code, request_code, verify_code

pytestmark = pytest.mark.django_db(transaction=True)

THREAD_COUNT = 8


def send_concurrently(send_request):
    """Each request has its own IP address, so that no rate limit's row lock serialises them."""
    barrier = Barrier(THREAD_COUNT)

    def run_thread(thread_index):
        try:
            connection.ensure_connection()
            barrier.wait(timeout=10)
            return send_request(REMOTE_ADDR=f"192.0.2.{thread_index}")
        finally:
            connection.close()

    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        return list(executor.map(run_thread, range(THREAD_COUNT)))


def test_concurrent_wrong_codes_get_five_attempts():
    request_code()

    responses = send_concurrently(partial(verify_code, get_wrong_code()))

    error_codes = Counter(response.json()["code"] for response in responses)
    assert error_codes == {"wrong_code": 4, "too_many_attempts": 4}
    assert SignInCode.objects.get().failed_attempt_count == 5


def test_one_of_several_concurrent_uses_of_a_code_succeeds():
    request_code()

    responses = send_concurrently(partial(verify_code, get_emailed_code()))

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 7}


def test_one_of_several_concurrent_code_requests_succeeds():
    responses = send_concurrently(request_code)

    assert Counter(response.status_code for response in responses) == {202: 1, 429: 7}
