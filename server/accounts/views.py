from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import ViewSet

from accounts import codes, services
from accounts.authentication import LearnerTokenAuthentication
from accounts.models import Account
from accounts.rate_limits import get_client_address
from accounts.serializers import (
    AccountSerializer,
    CodeRequestSerializer,
    CodeSentSerializer,
    SessionSerializer,
    VerifyRequestSerializer,
)
from config.errors import describe_errors


class SignInViewSet(ViewSet):
    @extend_schema(
        operation_id="sendCode",
        request=CodeRequestSerializer,
        responses={202: CodeSentSerializer, **describe_errors(400, 413, 415, 429, 503)},
    )
    def send_code(self, request: Request) -> Response:
        """Emails a six-digit code. The reply is the same with or without an account."""
        body = CodeRequestSerializer(data=request.data)
        body.is_valid(raise_exception=True)
        codes.send_code(**body.validated_data, client_address=get_client_address(request))
        _, resend_after_sec = settings.RATE_LIMITS["code_resend"]
        reply = CodeSentSerializer({"resend_after_sec": resend_after_sec})
        return Response(reply.data, status=status.HTTP_202_ACCEPTED)

    @extend_schema(
        operation_id="verifyCode",
        request=VerifyRequestSerializer,
        responses={200: SessionSerializer, **describe_errors(400, 413, 415, 429, 503)},
    )
    def verify_code(self, request: Request) -> Response:
        """Exchanges a code for a token, creating the account on the first sign-in."""
        body = VerifyRequestSerializer(data=request.data)
        body.is_valid(raise_exception=True)
        codes.consume_code(**body.validated_data, client_address=get_client_address(request))
        token = services.issue_token(email=body.validated_data["email"])
        return Response(SessionSerializer(token).data)


class AccountViewSet(ViewSet):
    authentication_classes = [LearnerTokenAuthentication]
    permission_classes = [IsAuthenticated]

    def get_account(self) -> Account:
        return Account.objects.get(user=self.request.user.pk)

    @extend_schema(
        operation_id="getAccount", responses={200: AccountSerializer, **describe_errors(401, 503)}
    )
    def retrieve(self, request: Request) -> Response:
        """The account that the token belongs to."""
        return Response(AccountSerializer(self.get_account()).data)

    @extend_schema(operation_id="deleteAccount", responses={204: None, **describe_errors(401, 503)})
    def destroy(self, request: Request) -> Response:
        """Deletes the account and its token."""
        services.delete_account(email=self.get_account().email)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(
        operation_id="revokeToken", request=None, responses={204: None, **describe_errors(401, 503)}
    )
    def revoke_token(self, request: Request) -> Response:
        """Signs the account out on every device."""
        services.revoke_token(account=self.get_account())
        return Response(status=status.HTTP_204_NO_CONTENT)
