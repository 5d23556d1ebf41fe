from django.contrib.auth.models import User
from rest_framework.authentication import TokenAuthentication
from rest_framework.authtoken.models import Token
from rest_framework.exceptions import AuthenticationFailed


class LearnerTokenAuthentication(TokenAuthentication):
    """Accepts `Authorization: Bearer <token>` from learners only, never from admin users."""

    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, Token]:
        user, token = super().authenticate_credentials(key)
        if user.is_staff or user.is_superuser or not hasattr(user, "account"):
            raise AuthenticationFailed("Invalid token.")
        return user, token
