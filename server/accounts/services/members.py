"""Team changes. Each locks the business, so concurrent changes cannot leave it without an owner."""

from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import AuthenticationFailed

from accounts.errors import AccountExistsError, LastOwnerError, OwnerRequiredError
from accounts.models import Business, Member, MemberRole
from accounts.notifications import queue_invitation_mail
from accounts.revisions import lock_active_business, lock_business
from accounts.tokens import revoke_tokens
from config.api.errors import NotFoundError


@transaction.atomic
def invite_colleague(actor: Member, email: str) -> Member:
    actor = lock_business_of_actor(actor)
    if not actor.is_owner:
        raise OwnerRequiredError
    return add_member(actor.business_id, email, MemberRole.STAFF)


@transaction.atomic
def remove_colleague(actor: Member, member_id: UUID) -> None:
    """Remove a member on behalf of `actor`. Staff can remove only themselves."""
    actor = lock_business_of_actor(actor)
    member = lock_member(actor.business, member_id)
    if member != actor and not actor.is_owner:
        raise OwnerRequiredError
    remove_member(actor.business_id, member_id)


@transaction.atomic
def accept_invitation(actor: Member, member_id: UUID) -> Member:
    member = lock_business_of_actor(actor)
    if member.id != member_id:
        raise NotFoundError
    if member.joined_at is None:
        member.joined_at = timezone.now()
        member.save(update_fields=["joined_at"])
    return member


@transaction.atomic
def add_member(business_id: UUID, email: str, role: str) -> Member:
    """Add a member under the normalized `email`, and mail the invitation."""
    member = create_member(lock_business(business_id), email, role, joined_at=None)
    queue_invitation_mail(member)
    return member


@transaction.atomic
def change_member_role(business_id: UUID, member_id: UUID, role: str) -> Member:
    member = lock_member(lock_business(business_id), member_id)
    if role != MemberRole.OWNER:
        check_not_last_owner(member)
    member.role = role
    member.save(update_fields=["role"])
    return member


@transaction.atomic
def remove_member(business_id: UUID, member_id: UUID) -> None:
    member = lock_member(lock_business(business_id), member_id)
    check_not_last_owner(member)
    revoke_tokens(member.tokens.all())
    member.delete()


def create_member(business: Business, email: str, role: str, joined_at: datetime | None) -> Member:
    member, is_created = Member.objects.get_or_create(
        email=email, defaults={"business": business, "role": role, "joined_at": joined_at}
    )
    if not is_created:
        raise AccountExistsError
    return member


def lock_business_of_actor(actor: Member) -> Member:
    """Return `actor` reloaded under the lock: it may have been removed since it authenticated."""
    business = lock_active_business(actor.business_id)
    try:
        return business.members.get(id=actor.id)
    except Member.DoesNotExist:
        raise AuthenticationFailed from None


def lock_member(business: Business, member_id: UUID) -> Member:
    try:
        # The row lock excludes a concurrent sign-in, which would add a token during a removal.
        return business.members.select_for_update().get(id=member_id)
    except Member.DoesNotExist:
        raise NotFoundError from None


def check_not_last_owner(member: Member) -> None:
    other_owners = member.business.members.filter(role=MemberRole.OWNER).exclude(id=member.id)
    if member.is_owner and not other_owners.exists():
        raise LastOwnerError
