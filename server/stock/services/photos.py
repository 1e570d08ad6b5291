from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from accounts.revisions import lock_active_business, notify_business_changed
from stock.blobs import delete_blob, iterate_blob_key_batches, save_blob
from stock.jpeg import sanitize_jpeg
from stock.models import Photo, UnreferencedBlob
from stock.records import load_record
from stock.services.persistence import save_record

# Longer than backups are kept, so that a restored database finds all of its photos.
UNREFERENCED_BLOB_RETENTION = timedelta(days=35)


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


def delete_unreferenced_blobs() -> None:
    """Mark each stored blob that no photo references; delete those marked long enough ago.

    It walks the storage, so it also finds the files of an interrupted upload or a restore.
    """
    cutoff = timezone.now() - UNREFERENCED_BLOB_RETENTION
    for blob_keys in iterate_blob_key_batches():
        photos = Photo.objects.filter(blob_key__in=blob_keys)
        referenced_keys = set(photos.values_list("blob_key", flat=True))
        UnreferencedBlob.objects.filter(key__in=referenced_keys).delete()
        UnreferencedBlob.objects.bulk_create(
            [UnreferencedBlob(key=key) for key in blob_keys - referenced_keys],
            ignore_conflicts=True,
        )
        for blob in UnreferencedBlob.objects.filter(key__in=blob_keys, detected_at__lte=cutoff):
            delete_blob(blob.key)
            blob.delete()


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
