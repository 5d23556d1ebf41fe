from django.utils.crypto import salted_hmac


def compute_keyed_hash(value: str, *, salt: str) -> str:
    """Keyed with SECRET_KEY: a plain hash of a six-digit code or an IP address can be reversed."""
    return salted_hmac(salt, value, algorithm="sha256").hexdigest()
