from decimal import Decimal

from django.db import IntegrityError, transaction
from django.utils import timezone
from psycopg.errors import UniqueViolation
from rest_framework.exceptions import ValidationError

from accounts.errors import DuplicateRegistrationError
from accounts.models import Business, BusinessStatus
from accounts.notifications import queue_decision_mail
from accounts.revisions import notify_business_changed


@transaction.atomic
def apply_business_decision(
    business: Business, *, status: str | None = None, margin_pct: Decimal | None = None
) -> None:
    """Set the status, the margin or both of a locked `business`. None leaves a value unchanged.

    Call it through marketplace.services.update_business, which also takes items off the shelf.
    """
    is_status_changed = status not in (None, business.status)
    is_reactivation = status == BusinessStatus.ACTIVE and business.activated_at is not None
    if status is not None:
        business.status = status
    if margin_pct is not None:
        business.margin_pct = margin_pct
    if business.is_active and business.margin_pct is None:
        raise ValidationError({"marginPct": ["Activation requires marginPct."]}, code="required")
    if business.is_active and business.activated_at is None:
        business.activated_at = timezone.now()
    save_business(business, ["status", "margin_pct", "activated_at"])
    if is_status_changed:
        queue_decision_mail(business, is_reactivation=is_reactivation)
    notify_business_changed(business.id)


def save_business(business: Business, field_names: list[str]) -> None:
    # The constraint decides: two applications with one number are approved under different locks.
    try:
        business.save(update_fields=field_names)
    except IntegrityError as error:
        if isinstance(error.__cause__, UniqueViolation):
            raise DuplicateRegistrationError from error
        raise
