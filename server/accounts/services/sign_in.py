import logging
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import NamedTuple

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import salted_hmac

from accounts import rate_limits
from accounts.errors import AccountNotFoundError, InvalidCodeError, MailUnavailableError
from accounts.models import DeviceToken, Member, SignInCode
from accounts.notifications import build_sign_in_mail
from accounts.rate_limits import RateLimit
from accounts.tokens import issue_token, revoke_tokens

logger = logging.getLogger(__name__)

CODE_LIFETIME = timedelta(minutes=10)
MAILED_CODE_LIMIT = RateLimit("mailed_codes", {timedelta(minutes=15): 5})
WRONG_CODE_LIMIT = RateLimit("wrong_codes", {timedelta(minutes=15): 5, timedelta(days=1): 20})


class Session(NamedTuple):
    token_key: str
    member: Member


@transaction.atomic
def send_sign_in_code(email: str) -> None:
    """Mail a new code. If SMTP fails, the request is not counted and the last code stays valid."""
    rate_limits.consume_rate_limit(MAILED_CODE_LIMIT, email)
    code = f"{secrets.randbelow(1_000_000):06}"
    try:
        # Sent during the request, so that neither the outbox nor Redis ever holds a code.
        build_sign_in_mail(email, code, CODE_LIFETIME).send()
    except OSError as error:
        # An SMTP reply can quote the subject, which contains the code.
        logger.error("Could not mail a sign-in code: %s", repr(error).replace(code, "[code]"))
        raise MailUnavailableError from None
    expires_at = timezone.now() + CODE_LIFETIME
    SignInCode(email=email, code_hash=hash_code(email, code), expires_at=expires_at).save()


def sign_in_member(email: str, code: str) -> Session:
    with redeem_code(email, code):
        member = Member.objects.select_for_update(no_key=True).filter(email=email).first()
        if member is None:
            raise AccountNotFoundError
        return Session(issue_token(member), member)


def sign_out_device(token: DeviceToken) -> None:
    revoke_tokens(DeviceToken.objects.filter(id=token.id))


@contextmanager
def redeem_code(email: str, code: str) -> Iterator[None]:
    """Run the block in a transaction that consumes `code`. If it raises, the code stays valid."""
    with transaction.atomic():
        wrong_code_counter = rate_limits.lock_counter(WRONG_CODE_LIMIT, email)
        rate_limits.check_counter(WRONG_CODE_LIMIT, wrong_code_counter)
        deleted_count, _ = SignInCode.objects.filter(
            email=email, code_hash=hash_code(email, code), expires_at__gt=timezone.now()
        ).delete()
        if deleted_count:
            yield
            return
        rate_limits.increment_counter(WRONG_CODE_LIMIT, wrong_code_counter)
    # Raised after the transaction, so that the increment is committed.
    raise InvalidCodeError


def hash_code(email: str, code: str) -> str:
    # Keyed with SECRET_KEY: a plain hash of six digits can be reversed by enumeration.
    return salted_hmac("accounts.SignInCode", f"{email}:{code}", algorithm="sha256").hexdigest()
