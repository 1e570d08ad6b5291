from typing import Any

from django.db.models import Case, Exists, F, OuterRef, QuerySet, When

from accounts.models import Business, BusinessStatus
from stock.models import Item, Sale
from stock.pricing import format_price
from stock.selectors import list_visible_items


def list_businesses() -> QuerySet[Any]:
    """Annotates `has_duplicate` (another business has the same registration number) and
    `waiting_since` (null unless the business is pending).
    """
    duplicates = Business.objects.filter(registration_key=OuterRef("registration_key"))
    return Business.objects.annotate(
        has_duplicate=Exists(duplicates.exclude(id=OuterRef("id"))),
        waiting_since=Case(When(status=BusinessStatus.PENDING, then="applied_at")),
    )


def list_duplicates(business: Business) -> QuerySet[Business]:
    businesses = Business.objects.filter(registration_key=business.registration_key)
    return businesses.exclude(id=business.id)


def list_applications() -> QuerySet[Any]:
    return list_businesses().filter(status=BusinessStatus.PENDING).order_by("applied_at")


def get_overview_counts() -> dict[str, int]:
    return {
        "applications": list_applications().count(),
        "active_businesses": Business.objects.filter(status=BusinessStatus.ACTIVE).count(),
        "listings": list_visible_items().count(),
        "sold_items": Sale.objects.filter(returned_at=None).count(),
    }


def list_item_history(item: Item) -> list[dict[str, Any]]:
    """Return the status and price changes of `item`, newest first."""
    currency = item.business.currency
    status_changes = [
        {"at": event.at, "change": str(event), "by": event.member_email or "Marketplace"}
        for event in item.status_events.exclude(from_status=F("to_status"))
    ]
    price_changes = [
        {
            "at": event.at,
            "change": f"Own price from {format_price(event.from_price, currency)} "
            f"to {format_price(event.to_price, currency)}",
            "by": event.member_email,
        }
        for event in item.price_events.all()
    ]
    changes: list[dict[str, Any]] = [*status_changes, *price_changes]
    return sorted(changes, key=lambda change: change["at"], reverse=True)
