from django.core import mail
from rest_framework.test import APIClient

EMAIL = "mali@example.com"


def request_code(email=EMAIL, **request_meta):
    return APIClient().post("/auth/code", {"email": email}, **request_meta)


def verify_code(code, email=EMAIL, **request_meta):
    return APIClient().post("/auth/verify", {"email": email, "code": code}, **request_meta)


def get_emailed_code():
    return mail.outbox[-1].subject[:6]


def get_wrong_code():
    return "111111" if get_emailed_code() == "000000" else "000000"


def create_session(email=EMAIL):
    request_code(email)
    return verify_code(get_emailed_code(), email).json()


def build_client(token):
    return APIClient(headers={"Authorization": f"Bearer {token}"})
