"""The JSON document of an item, as phones receive it.

Item.document stores the result, so a change of shape needs a data migration that rewrites it.
"""

from datetime import UTC, datetime
from typing import Any

import orjson

from stock.models import CarDetails, Photo, PriceEvent, StatusEvent
from stock.records import ItemRecord


def build_item_document(record: ItemRecord) -> str:
    item, car_details, luxury_details = record.item, record.car_details, record.luxury_details
    document = {
        "id": item.id,
        "revision": item.revision,
        "category": item.category,
        "brand": item.brand,
        "model": item.model,
        "materials": item.materials,
        "condition": item.condition,
        "ownPrice": item.own_price,
        "retailPrice": item.retail_price,
        "status": item.status,
        "deleted": item.deleted,
        "stockReference": item.stock_reference,
        "notes": item.notes,
        "createdAt": _format_timestamp(item.created_at),
        "listedAt": _format_timestamp(item.listed_at),
        "soldAt": _format_timestamp(item.sold_at),
        "returnedAt": _format_timestamp(item.returned_at),
        "updatedAt": _format_timestamp(item.updated_at),
        "carDetails": _serialize_car_details(car_details) if car_details else None,
        "luxuryDetails": {"boxContents": luxury_details.box_contents} if luxury_details else None,
        "photos": [_serialize_photo(photo) for photo in record.photos],
        "statusEvents": [_serialize_status_event(event) for event in record.status_events],
        "priceEvents": [_serialize_price_event(event) for event in record.price_events],
    }
    return orjson.dumps(document).decode()


def _format_timestamp(value: datetime | None) -> str | None:
    """A time from JavaScript's toISOString() round-trips as the identical string."""
    if value is None:
        return None
    timespec = "microseconds" if value.microsecond % 1000 else "milliseconds"
    return value.astimezone(UTC).isoformat(timespec=timespec).replace("+00:00", "Z")


def _serialize_car_details(details: CarDetails) -> dict[str, Any]:
    return {
        "regMonth": details.reg_month,
        "coeExpiry": details.coe_expiry,
        "mileageKm": details.mileage_km,
    }


def _serialize_photo(photo: Photo) -> dict[str, Any]:
    return {
        "id": photo.uuid,
        "blobKey": photo.blob_key,
        "width": photo.width,
        "height": photo.height,
    }


def _serialize_status_event(event: StatusEvent) -> dict[str, Any]:
    return {
        "id": event.uuid,
        "from": event.from_status or None,
        "to": event.to_status,
        "actor": event.actor,
        "memberEmail": event.member_email or None,
        "at": _format_timestamp(event.at),
    }


def _serialize_price_event(event: PriceEvent) -> dict[str, Any]:
    return {
        "from": event.from_price,
        "to": event.to_price,
        "at": _format_timestamp(event.at),
        "memberEmail": event.member_email,
    }
