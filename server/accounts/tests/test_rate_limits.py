import pytest

from accounts.rate_limits import get_client_address
from accounts.tests.support import request_code, verify_code

pytestmark = pytest.mark.django_db


def test_early_resend_says_how_long_to_wait(clock):
    request_code()
    clock.advance_time(seconds=10)

    response = request_code()

    assert (response.status_code, response["Retry-After"]) == (429, "20")
    assert response.json() == {
        "code": "throttled",
        "message": "Too many requests. Try again in 20 seconds.",
    }


def test_email_gets_five_codes_an_hour_from_all_ip_addresses(clock):
    for index in range(5):
        request_code(REMOTE_ADDR=f"192.0.2.{index}")
        clock.advance_time(minutes=1)

    assert request_code().json()["message"] == "Too many requests. Try again in 55 minutes."


def test_refused_resends_do_not_count_towards_the_hourly_limit(clock):
    for _ in range(6):
        request_code()
    clock.advance_time(seconds=30)

    assert request_code().status_code == 202


def test_ip_address_gets_thirty_codes_an_hour():
    status_codes = [request_code(f"user{index}@example.com").status_code for index in range(31)]

    assert status_codes == [202] * 30 + [429]


def test_failed_verifications_count_towards_the_ip_limit(settings):
    settings.RATE_LIMITS = settings.RATE_LIMITS | {"verify_per_ip": (2, 3600)}

    assert [verify_code("123456").status_code for _ in range(3)] == [400, 400, 429]


@pytest.mark.parametrize(
    ("proxy_count", "expected_address"),
    [(0, "192.0.2.3"), (1, "192.0.2.2"), (2, "192.0.2.1"), (3, "192.0.2.1")],
)
def test_only_trusted_proxies_set_the_client_address(rf, settings, proxy_count, expected_address):
    settings.TRUSTED_PROXY_COUNT = proxy_count
    request = rf.get("/", HTTP_X_FORWARDED_FOR="192.0.2.1, 192.0.2.2", REMOTE_ADDR="192.0.2.3")

    assert get_client_address(request) == expected_address


def test_ipv6_client_is_identified_by_its_network(rf):
    assert get_client_address(rf.get("/", REMOTE_ADDR="2001:db8:0:1::7")) == "2001:db8:0:1::/64"


def test_ipv4_mapped_client_is_identified_by_its_ipv4_address(rf):
    assert get_client_address(rf.get("/", REMOTE_ADDR="::ffff:192.0.2.1")) == "192.0.2.1"
