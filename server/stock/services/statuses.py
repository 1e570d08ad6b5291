"""Status transitions. The caller holds the lock on `business` and notifies its phones."""

from collections.abc import Collection
from dataclasses import replace
from uuid import UUID, uuid4

from django.utils import timezone

from accounts.models import Business
from accounts.revisions import allocate_revisions
from stock.errors import Conflict, ItemConflictError
from stock.models import Actor, Item, ItemStatus, StatusEvent
from stock.records import ItemRecord, load_records
from stock.services.actions import Action
from stock.services.persistence import save_record, update_derived_fields

TAKE_OFF_BATCH_SIZE = 500
# The only columns of an item that a take-off changes.
TAKE_OFF_FIELD_NAMES = ["status", "revision", "updated_at", "document"]


def take_off_item(business: Business, record: ItemRecord, action: Action) -> None:
    ensure_editable(record.item)
    _append_take_off_event(record, action).save()
    save_record(business, record, action.at, update_fields=TAKE_OFF_FIELD_NAMES)


def relist_item(
    business: Business, record: ItemRecord, action: Action, previous_event_id: UUID
) -> None:
    item = record.item
    ensure_editable(item)
    if item.status == ItemStatus.LISTED:
        return
    if record.status_events[-1].uuid != previous_event_id:
        raise ItemConflictError(Conflict.STALE)
    to_status = ItemStatus.OFF_SHELF if item.status == ItemStatus.RETURNED else ItemStatus.LISTED
    append_status_event(record, to_status, action).save()
    save_record(business, record, action.at)


def delete_item(business: Business, record: ItemRecord, action: Action) -> None:
    item = record.item
    if item.sold_at is not None:
        raise ItemConflictError(Conflict.SOLD)
    if item.deleted:
        return
    if item.status == ItemStatus.LISTED:
        append_status_event(record, ItemStatus.OFF_SHELF, action).save()
    item.deleted = True
    save_record(business, record, action.at)


def take_off_all_items(business: Business) -> int:
    """Take off every unsold item, as the marketplace. Returns the item count.

    An item that is not listed gets an event too, which makes any queued relist of it stale.
    """
    items = Item.objects.filter(business=business, deleted=False).exclude(status=ItemStatus.SOLD)
    item_ids = list(items.values_list("id", flat=True))
    for offset in range(0, len(item_ids), TAKE_OFF_BATCH_SIZE):
        batch_ids = item_ids[offset : offset + TAKE_OFF_BATCH_SIZE]
        _take_off_batch(business, load_records(business.id, batch_ids).values())
    return len(item_ids)


def ensure_editable(item: Item) -> None:
    if item.status == ItemStatus.SOLD:
        raise ItemConflictError(Conflict.SOLD)
    if item.deleted:
        raise ItemConflictError(Conflict.DELETED)


def append_status_event(record: ItemRecord, to_status: str, action: Action) -> StatusEvent:
    """Move `record` to `to_status` in memory and return the unsaved event."""
    item = record.item
    event = StatusEvent(
        uuid=action.event_id,
        item_id=item.id,
        from_status=item.status,
        to_status=to_status,
        at=action.at,
        actor=action.actor,
        member_email=action.member_email,
    )
    record.status_events.append(event)
    item.status = to_status
    if to_status == ItemStatus.LISTED:
        # Not action.at: a slow phone clock or a day offline must not lower the item's feed rank.
        item.listed_at = timezone.now()
    return event


def _append_take_off_event(record: ItemRecord, action: Action) -> StatusEvent:
    if record.item.status == ItemStatus.LISTED:
        return append_status_event(record, ItemStatus.OFF_SHELF, action)
    # No phone knows this event's id, so every relist that is still queued becomes stale.
    return append_status_event(record, record.item.status, replace(action, event_id=uuid4()))


def _take_off_batch(business: Business, records: Collection[ItemRecord]) -> None:
    revisions = allocate_revisions(business, len(records))
    events = []
    for revision, record in zip(revisions, records, strict=True):
        action = Action(Actor.MARKETPLACE)
        events.append(_append_take_off_event(record, action))
        update_derived_fields(record, revision, action.at)
    StatusEvent.objects.bulk_create(events)
    # An upsert, because bulk_update() builds a CASE expression for each row and column.
    Item.objects.bulk_create(
        [record.item for record in records],
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=TAKE_OFF_FIELD_NAMES,
    )
