from datetime import timedelta

from django.utils import timezone

from stock.blobs import delete_blob, iterate_blob_key_batches
from stock.models import Photo, UnreferencedBlob

# Longer than backups are kept, so that a restored database finds all of its photos.
UNREFERENCED_BLOB_RETENTION = timedelta(days=35)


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
