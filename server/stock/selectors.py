from typing import Any

from django.db.models import QuerySet

from accounts.models import BusinessStatus
from stock.models import Item, PickList, PickListVersion
from stock.models.items import IS_PUBLISHED

# Every pull runs this query, so it is built once and read without first()'s extra clauses.
PICK_LIST_VERSIONS = PickListVersion.objects.values_list("number", flat=True)


def list_visible_items() -> QuerySet[Item]:
    """The items that shoppers can see and buy."""
    return Item.objects.filter(IS_PUBLISHED, business__status=BusinessStatus.ACTIVE)


def get_pick_list_version() -> int:
    return next(iter(PICK_LIST_VERSIONS.all()), 0)


def serialize_pick_lists() -> list[dict[str, Any]]:
    pick_lists = PickList.objects.values("category", "field", "brand", "values")
    return [{**pick_list, "brand": pick_list["brand"] or None} for pick_list in pick_lists]
