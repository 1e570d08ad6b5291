"""Per-device tokens, stored as hashes."""

import hashlib

from django.db import transaction
from django.db.models import QuerySet
from rest_framework.authtoken.models import Token

from accounts.live import get_token_group_name, publish_after_commit
from accounts.models import DeviceToken, Member

# Every request runs this query, so it is built once and read without get()'s extra clauses.
TOKENS_WITH_BUSINESS = DeviceToken.objects.select_related("member__business")


def hash_token_key(key: str) -> str:
    # A key has 160 random bits, so the hash needs no salt or key stretching.
    return hashlib.sha256(key.encode(errors="replace")).hexdigest()


def issue_token(member: Member) -> str:
    """Create a token for one device of `member`, and return its key."""
    key = Token.generate_key()
    DeviceToken.objects.create(member=member, key_hash=hash_token_key(key))
    return key


def find_token(key: str) -> DeviceToken | None:
    """Load the token with its member and business in one query."""
    return next(iter(TOKENS_WITH_BUSINESS.filter(key_hash=hash_token_key(key))), None)


@transaction.atomic
def revoke_tokens(tokens: QuerySet[DeviceToken]) -> None:
    """Delete `tokens` and close their live connections."""
    for token_id in tokens.values_list("id", flat=True):
        publish_after_commit(get_token_group_name(token_id), "token.revoked")
    tokens.delete()
