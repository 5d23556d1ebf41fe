import uuid

from django.contrib.auth.models import User
from django.db import transaction
from django.db.models import Q
from rest_framework.authtoken.models import Token

from accounts.models import Account

IS_PRIVILEGED = Q(user__is_staff=True) | Q(user__is_superuser=True)


def create_account(*, email: str) -> Account:
    """The account's user has no usable password, so it cannot sign in to the admin."""
    uid = uuid.uuid4()
    user = User.objects.create_user(username=f"learner-{uid}")
    return Account.objects.create(uid=uid, user=user, email=email)


def detach_privileged_user(*, email: str) -> None:
    """Unlinks `email` from a user that was given admin access after its first sign-in."""
    Account.objects.filter(IS_PRIVILEGED, email=email).delete()


@transaction.atomic
def issue_token(*, email: str) -> Token:
    """Returns the token of the account of `email`, creating either if it is missing."""
    detach_privileged_user(email=email)
    account = Account.objects.filter(email=email).first() or create_account(email=email)
    token, _ = Token.objects.get_or_create(user=account.user)
    return token


def revoke_token(*, account: Account) -> None:
    Token.objects.filter(user=account.user).delete()


@transaction.atomic
def delete_account(*, email: str) -> None:
    """Deletes the account of `email`, if there is one, with its user and token."""
    detach_privileged_user(email=email)
    User.objects.filter(account__email=email).delete()
