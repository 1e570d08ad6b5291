"""Creates and edits items. The caller holds the lock on `business` and notifies its phones.

A function that raises has changed neither the database nor `record`, so a push can continue.
"""

from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction
from django.forms.models import model_to_dict
from django.utils import timezone
from psycopg.errors import UniqueViolation
from rest_framework.exceptions import ValidationError

from accounts.models import Business
from stock.errors import Conflict, ItemConflictError
from stock.models import (
    Actor,
    CarDetails,
    Category,
    Item,
    ItemStatus,
    LuxuryDetails,
    Photo,
    PriceEvent,
    Restore,
)
from stock.pricing import calculate_retail_price
from stock.records import ItemRecord
from stock.services.actions import Action
from stock.services.persistence import save_record
from stock.services.statuses import append_status_event, ensure_editable

# The validated data of ItemFieldsSerializer.
ItemFields = dict[str, Any]

COLUMN_FIELD_NAMES = (
    "category",
    "brand",
    "model",
    "materials",
    "condition",
    "own_price",
    "stock_reference",
    "notes",
    "created_at",
)
LUXURY_CATEGORIES = (Category.BAG, Category.JEWELLERY)


def create_item(
    business: Business, item_id: UUID, action: Action, fields: ItemFields
) -> ItemRecord:
    record = ItemRecord(Item(id=item_id, business=business))
    changes = _get_changes(record, {"created_at": action.at, **fields})
    try:
        # Item ids are global, so only the primary key can arbitrate between two businesses.
        with transaction.atomic():
            _apply_changes(business, record, changes)
            append_status_event(record, ItemStatus.LISTED, action).save()
            # A create queued before a restore may replay one that the backup lost,
            # together with the item's later sale or take-off.
            if Restore.objects.filter(finished_at__gt=action.at).exists():
                append_status_event(record, ItemStatus.OFF_SHELF, Action(Actor.MARKETPLACE)).save()
            save_record(business, record, action.at)
    except IntegrityError as error:
        if isinstance(error.__cause__, UniqueViolation):
            message = f"itemId {item_id} is already used."
            raise ValidationError({"itemId": [message]}, code="unique") from error
        raise
    return record


def update_item(
    business: Business,
    record: ItemRecord,
    action: Action,
    fields: ItemFields,
    previous_fields: ItemFields,
) -> None:
    ensure_editable(record.item)
    if _is_stale(_get_fields(record), fields, previous_fields):
        raise ItemConflictError(Conflict.STALE)
    changes = _get_changes(record, fields)
    if not changes:
        return
    if "own_price" in changes:
        price_event = PriceEvent.objects.create(
            item=record.item,
            from_price=record.item.own_price,
            to_price=changes["own_price"],
            at=action.at,
            member_email=action.member_email,
        )
        record.price_events.append(price_event)
    _apply_changes(business, record, changes)
    save_record(business, record, action.at)


def _get_fields(record: ItemRecord) -> ItemFields:
    return {
        **{name: getattr(record.item, name) for name in COLUMN_FIELD_NAMES},
        "car_details": _get_detail_fields(record.car_details),
        "luxury_details": _get_detail_fields(record.luxury_details),
        "photo_ids": [photo.uuid for photo in record.photos],
    }


def _get_detail_fields(details: CarDetails | LuxuryDetails | None) -> dict[str, Any] | None:
    return model_to_dict(details, exclude=["item"]) if details else None


def _is_stale(current_fields: ItemFields, fields: ItemFields, previous_fields: ItemFields) -> bool:
    names = set(fields)
    # A fast phone clock shows a createdAt that the server stored as its own time instead.
    if "created_at" in previous_fields and previous_fields["created_at"] > timezone.now():
        names.discard("created_at")
    return any(current_fields[name] not in (previous_fields[name], fields[name]) for name in names)


def _get_changes(record: ItemRecord, fields: ItemFields) -> ItemFields:
    """Apply the rules that span fields and items; return the values that differ from `record`."""
    current_fields = _get_fields(record)
    new_fields = _fit_details_to_category({**current_fields, **fields})
    new_fields["created_at"] = min(new_fields["created_at"], timezone.now())
    changes = {name: value for name, value in new_fields.items() if value != current_fields[name]}
    if "photo_ids" in changes:
        _ensure_photo_ids_unused(record.item, changes["photo_ids"])
    return changes


def _fit_details_to_category(fields: ItemFields) -> ItemFields:
    car_details = luxury_details = None
    if fields["category"] == Category.CAR:
        car_details = fields["car_details"]
        if car_details is None:
            raise ValidationError({"carDetails": ["A car needs carDetails."]}, code="required")
    elif fields["category"] in LUXURY_CATEGORIES:
        luxury_details = fields["luxury_details"] or {"box_contents": []}
    return {**fields, "car_details": car_details, "luxury_details": luxury_details}


def _ensure_photo_ids_unused(item: Item, photo_ids: list[UUID]) -> None:
    photos = Photo.objects.filter(business_id=item.business_id, uuid__in=photo_ids)
    if photos.exclude(item_id=item.id).exists():
        raise ValidationError({"photoIds": ["A photo id belongs to another item."]}, code="unique")


def _apply_changes(business: Business, record: ItemRecord, changes: ItemFields) -> None:
    item = record.item
    for name in changes.keys() & COLUMN_FIELD_NAMES:
        setattr(item, name, changes[name])
    if "own_price" in changes:
        assert business.margin_pct is not None, "an active business has a margin_pct"
        item.retail_price = calculate_retail_price(item.own_price, business.margin_pct)
    if "car_details" in changes:
        _replace_car_details(record, changes["car_details"])
    if "luxury_details" in changes:
        _replace_luxury_details(record, changes["luxury_details"])
    if "photo_ids" in changes:
        _replace_photos(record, changes["photo_ids"])


def _replace_car_details(record: ItemRecord, values: dict[str, Any] | None) -> None:
    if record.car_details:
        record.car_details.delete()
    record.car_details = (
        CarDetails.objects.create(item_id=record.item.id, **values) if values else None
    )


def _replace_luxury_details(record: ItemRecord, values: dict[str, Any] | None) -> None:
    if record.luxury_details:
        record.luxury_details.delete()
    record.luxury_details = (
        LuxuryDetails.objects.create(item_id=record.item.id, **values) if values else None
    )


def _replace_photos(record: ItemRecord, photo_ids: list[UUID]) -> None:
    item = record.item
    blob_keys = {photo.uuid: photo.blob_key for photo in record.photos}
    if record.photos:
        Photo.objects.filter(item_id=item.id).delete()
    record.photos = Photo.objects.bulk_create(
        Photo(
            uuid=photo_id,
            business_id=item.business_id,
            item_id=item.id,
            order=order,
            blob_key=blob_keys.get(photo_id),
        )
        for order, photo_id in enumerate(photo_ids)
    )
