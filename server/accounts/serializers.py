from rest_framework import serializers
from rest_framework.authtoken.models import Token

from accounts.codes import CODE_LENGTH
from accounts.models import Account


class CodeRequestSerializer(serializers.Serializer[None]):
    email = serializers.EmailField(max_length=254)

    def validate_email(self, email: str) -> str:
        return email.lower()


class CodeSentSerializer(serializers.Serializer[dict[str, int]]):
    resendAfterSec = serializers.IntegerField(source="resend_after_sec")


class VerifyRequestSerializer(CodeRequestSerializer):
    code = serializers.RegexField(
        rf"^[0-9]{{{CODE_LENGTH}}}$", error_messages={"invalid": "Enter the six-digit code."}
    )


class AccountSerializer(serializers.Serializer[Account]):
    uid = serializers.UUIDField()
    email = serializers.CharField()


class SessionSerializer(serializers.Serializer[Token]):
    token = serializers.CharField(source="key")
    account = AccountSerializer(source="user.account")
