"""Replays each demo item's history through the services that phones and the marketplace use."""

from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

import time_machine
from django.utils import timezone
from django.utils.crypto import get_random_string

from accounts.models import Member
from dev.demo.sources import Entry
from stock.models import Item
from stock.services.item_views import ViewCount, store_item_views
from stock.services.photos import store_photo
from stock.services.sales import record_return, record_sale
from stock.weeks import get_week_start
from sync.models import Outcome
from sync.services import apply_operations

CENTS_PER_DOLLAR = 100
DEFAULT_COE_YEARS = 10


def seed_item(member: Member, entry: Entry, jpegs: list[bytes], now: datetime) -> None:
    with time_machine.travel(now - timedelta(days=entry["added_days_ago"])):
        item_id = _create_item(member, _build_fields(entry, now.date()), jpegs)
    for event in entry.get("history", []):
        with time_machine.travel(now - timedelta(days=event["days_ago"])):
            _apply_event(member, Item.objects.get(id=item_id), event)
    _store_views(item_id, *entry["views"])


def _build_fields(entry: Entry, today: date) -> dict[str, Any]:
    fields = {
        "category": entry["category"],
        "brand": entry["brand"],
        "model": entry["model"],
        "materials": entry["materials"],
        "condition": entry["condition"],
        "ownPrice": entry["price"] * CENTS_PER_DOLLAR,
        "stockReference": entry["stock_reference"],
        "notes": entry.get("notes", ""),
    }
    if "car" in entry:
        fields["carDetails"] = _build_car_details(entry["car"], today)
    if "box_contents" in entry:
        fields["luxuryDetails"] = {"boxContents": entry["box_contents"]}
    return fields


def _build_car_details(car: Entry, today: date) -> dict[str, Any]:
    year, month_index = divmod(today.year * 12 + today.month - 1 - car["age_months"], 12)
    registered_on = date(year, month_index + 1, 14)
    coe_expiry = registered_on.replace(year=year + car.get("coe_years", DEFAULT_COE_YEARS))
    return {
        "regMonth": f"{registered_on:%Y-%m}",
        "coeExpiry": coe_expiry.isoformat(),
        "mileageKm": car["mileage_km"],
    }


def _create_item(member: Member, fields: dict[str, Any], jpegs: list[bytes]) -> UUID:
    item_id = uuid4()
    jpegs_by_photo_id = {uuid4(): jpeg for jpeg in jpegs}
    photo_ids = [str(photo_id) for photo_id in jpegs_by_photo_id]
    _push_operation(member, "createItem", item_id, fields={**fields, "photoIds": photo_ids})
    for photo_id, jpeg in jpegs_by_photo_id.items():
        store_photo(member.business_id, photo_id, jpeg)
    return item_id


def _apply_event(member: Member, item: Item, event: Entry) -> None:
    match event["action"]:
        case "reprice":
            fields = {"ownPrice": event["price"] * CENTS_PER_DOLLAR}
            previous = {"ownPrice": item.own_price}
            _push_operation(member, "updateItem", item.id, fields=fields, previousFields=previous)
        case "take_off":
            _push_operation(member, "takeOffItem", item.id)
        case "relist":
            event_id = str(item.status_events.latest("id").uuid)
            _push_operation(member, "relistItem", item.id, previousEventId=event_id)
        case "sell":
            record_sale(item.id, f"MP-{get_random_string(6, '123456789')}", item.retail_price)
        case "return":
            record_return(item.id, item.sales.latest("id").order_id)
        case action:
            raise ValueError(f"Unknown history action {action!r} of {item}")


def _push_operation(member: Member, operation_type: str, item_id: UUID, **payload: Any) -> None:
    operation = {
        "clientId": str(uuid4()),
        "type": operation_type,
        "itemId": str(item_id),
        "updatedAt": timezone.now().isoformat(),
        **payload,
    }
    [result] = apply_operations(member, [operation])
    if result["outcome"] != Outcome.APPLIED:
        raise ValueError(f"Demo operation {operation} was not applied: {result}")


def _store_views(item_id: UUID, last_week_count: int, this_week_count: int) -> None:
    store_item_views(
        [
            ViewCount(item_id, get_week_start(weeks_ago=1), last_week_count),
            ViewCount(item_id, get_week_start(weeks_ago=0), this_week_count),
        ]
    )
