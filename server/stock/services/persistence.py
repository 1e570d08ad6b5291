"""Stores changed items. The caller holds the lock on `business` and notifies its phones."""

from datetime import datetime

from accounts.models import Business
from accounts.revisions import allocate_revisions
from stock.documents import build_item_document
from stock.records import ItemRecord


def save_record(
    business: Business,
    record: ItemRecord,
    updated_at: datetime,
    update_fields: list[str] | None = None,
) -> None:
    [revision] = allocate_revisions(business, 1)
    update_derived_fields(record, revision, updated_at)
    # Without force_insert, save() would overwrite another business's item of the same id.
    record.item.save(force_insert=record.item._state.adding, update_fields=update_fields)


def update_derived_fields(record: ItemRecord, revision: int, updated_at: datetime) -> None:
    item = record.item
    item.revision = revision
    item.updated_at = updated_at
    item.is_cover_uploaded = record.photos[0].blob_key is not None
    item.document = build_item_document(record)
