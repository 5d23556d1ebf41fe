from typing import Any

from django.core.exceptions import ValidationError
from django.http import HttpRequest
from unfold.forms import AuthenticationForm

from accounts.errors import RateLimitError
from accounts.rate_limits import enforce_rate_limits, get_client_address


class RateLimitedLoginForm(AuthenticationForm):
    request: HttpRequest

    def clean(self) -> dict[str, Any]:
        try:
            enforce_rate_limits(
                {
                    "admin_login_per_ip": get_client_address(self.request),
                    "admin_login_per_username": self.cleaned_data.get("username", ""),
                }
            )
        except RateLimitError as error:
            raise ValidationError(str(error), code="throttled") from error
        return super().clean()
