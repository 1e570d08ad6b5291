from decimal import Decimal
from uuid import UUID

from django.db import transaction

from accounts.models import Business
from accounts.revisions import lock_business
from accounts.services.businesses import apply_business_decision
from stock.services.statuses import take_off_all_items


@transaction.atomic
def update_business(
    business_id: UUID, *, status: str | None = None, margin_pct: Decimal | None = None
) -> Business:
    """Set the status, the margin or both. None leaves a value unchanged.

    An inactive dealer cannot take items off and may sell them elsewhere, so its items leave the
    shelf and stay off after a reactivation.
    """
    business = lock_business(business_id)
    was_active = business.is_active
    apply_business_decision(business, status=status, margin_pct=margin_pct)
    if was_active and not business.is_active:
        take_off_all_items(business)
    return business
