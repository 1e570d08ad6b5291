from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from accounts.revisions import lock_active_business, notify_business_changed
from stock.blobs import delete_blob, save_blob
from stock.jpeg import sanitize_jpeg
from stock.models import Photo
from stock.records import load_record
from stock.services.persistence import save_record


def store_photo(business_id: UUID, photo_id: UUID, content: bytes) -> str:
    """Store the JPEG `content` unless the photo already has a blob. Returns the blob key."""
    photo = get_object_or_404(Photo, business_id=business_id, uuid=photo_id)
    if photo.blob_key:
        return photo.blob_key
    # Image and disk work precede the lock, so an upload never delays a take-off or a sale.
    new_blob_key = save_blob(sanitize_jpeg(content))
    blob_key = _attach_blob(business_id, photo_id, new_blob_key)
    if blob_key != new_blob_key:
        delete_blob(new_blob_key)
    return blob_key


@transaction.atomic
def _attach_blob(business_id: UUID, photo_id: UUID, blob_key: str) -> str:
    """Returns `blob_key`, or the key of a concurrent upload that took the lock first."""
    business = lock_active_business(business_id)
    photo = get_object_or_404(Photo, business_id=business_id, uuid=photo_id)
    if photo.blob_key is None:
        photo.blob_key = blob_key
        photo.save(update_fields=["blob_key"])
        save_record(business, load_record(business_id, photo.item_id), timezone.now())
        notify_business_changed(business_id)
    return photo.blob_key
