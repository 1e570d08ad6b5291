from typing import Any
from uuid import UUID

from django.conf import settings
from django.db.models import QuerySet

from accounts.models import Business, Member, MemberRole


def list_members(business_id: UUID) -> QuerySet[Member]:
    return Member.objects.filter(business_id=business_id).order_by("created_at", "email")


def list_owner_emails(business_id: UUID) -> list[str]:
    owners = list_members(business_id).filter(role=MemberRole.OWNER)
    return list(owners.values_list("email", flat=True))


def serialize_business(business: Business) -> dict[str, Any]:
    return {
        "id": business.id,
        "name": business.name,
        "registrationNo": business.registration_no,
        "sectors": business.sectors,
        "status": business.status,
        "marginPct": None if business.margin_pct is None else float(business.margin_pct),
        "currency": business.currency,
        "appliedAt": business.applied_at,
        "activatedAt": business.activated_at,
        "supportEmail": settings.SUPPORT_EMAIL,
    }


def serialize_member(member: Member) -> dict[str, Any]:
    return {
        "id": member.id,
        "businessId": member.business_id,
        "email": member.email,
        "role": member.role,
        "createdAt": member.created_at,
        "joinedAt": member.joined_at,
    }
