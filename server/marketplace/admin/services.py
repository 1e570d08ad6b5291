"""The one write that the back office has and the marketplace API does not."""

from uuid import UUID

from django.db import transaction

from accounts.revisions import lock_business, notify_business_changed
from accounts.services.businesses import save_business
from config.api.errors import ApiError


class CurrencyFixedError(ApiError):
    status_code = 409
    default_code = "currency_fixed"
    default_detail = "currency cannot change once the business has an item."


@transaction.atomic
def update_business_details(
    business_id: UUID, *, name: str, registration_no: str, sectors: list[str], currency: str
) -> None:
    business = lock_business(business_id)
    if currency != business.currency and business.items.exists():
        raise CurrencyFixedError
    business.name = name
    business.registration_no = registration_no
    business.sectors = sectors
    business.currency = currency
    save_business(business, ["name", "registration_no", "sectors", "currency"])
    notify_business_changed(business.id)
