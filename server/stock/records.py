from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from typing import TypeVar
from uuid import UUID

from stock.models import CarDetails, Item, LuxuryDetails, Photo, PriceEvent, StatusEvent

Child = TypeVar("Child", Photo, StatusEvent, PriceEvent)


@dataclass
class ItemRecord:
    """An item with every row that is part of its JSON document.

    Services update this copy as they write, so that building the document needs no query.
    """

    item: Item
    car_details: CarDetails | None = None
    luxury_details: LuxuryDetails | None = None
    photos: list[Photo] = field(default_factory=list)
    status_events: list[StatusEvent] = field(default_factory=list)
    price_events: list[PriceEvent] = field(default_factory=list)


def load_record(business_id: UUID, item_id: UUID) -> ItemRecord:
    return load_records(business_id, [item_id])[item_id]


def load_records(business_id: UUID, item_ids: list[UUID]) -> dict[UUID, ItemRecord]:
    """Ids that are unknown or belong to another business are left out."""
    items = Item.objects.filter(business_id=business_id, id__in=item_ids).select_related(
        "car_details", "luxury_details"
    )
    if not items:
        return {}
    photos = _group_by_item(Photo.objects.filter(item_id__in=item_ids))
    status_events = _group_by_item(StatusEvent.objects.filter(item_id__in=item_ids))
    price_events = _group_by_item(PriceEvent.objects.filter(item_id__in=item_ids))
    return {
        item.id: ItemRecord(
            item=item,
            car_details=getattr(item, "car_details", None),
            luxury_details=getattr(item, "luxury_details", None),
            photos=photos[item.id],
            status_events=status_events[item.id],
            price_events=price_events[item.id],
        )
        for item in items
    }


def _group_by_item(rows: Iterable[Child]) -> defaultdict[UUID, list[Child]]:
    rows_by_item_id: defaultdict[UUID, list[Child]] = defaultdict(list)
    for row in rows:
        rows_by_item_id[row.item_id].append(row)
    return rows_by_item_id
