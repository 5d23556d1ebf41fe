from rest_framework import serializers
from rest_framework.authtoken.models import Token

from accounts.codes import CODE_LENGTH
from accounts.models import Account


class LowercaseEmailField(serializers.EmailField):
    def to_internal_value(self, data: str) -> str:
        return super().to_internal_value(data).lower()


class CodeRequestSerializer(serializers.Serializer[None]):
    email = LowercaseEmailField(max_length=254)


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
