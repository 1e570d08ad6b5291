"""Photo files in Django's default storage, addressed by a random key."""

import os
import secrets
from collections.abc import Iterator

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from stock.jpeg import EncodedPhoto

BLOB_DIRECTORY = "photos"
BLOB_KEY_LENGTH = 32
BLOB_KEY_BATCH_SIZE = 1000


def get_blob_path(blob_key: str, *, is_thumbnail: bool = False) -> str:
    suffix = "-thumbnail" if is_thumbnail else ""
    return f"{BLOB_DIRECTORY}/{blob_key[:2]}/{blob_key}{suffix}.jpg"


def save_blob(photo: EncodedPhoto) -> str:
    """Write both sizes of `photo` to disk and return their new key."""
    blob_key = secrets.token_hex(BLOB_KEY_LENGTH // 2)
    _save_file(get_blob_path(blob_key), photo.full_size)
    _save_file(get_blob_path(blob_key, is_thumbnail=True), photo.thumbnail)
    return blob_key


def read_blob(blob_key: str, *, is_thumbnail: bool) -> bytes:
    """Raises FileNotFoundError for an unknown `blob_key`."""
    with default_storage.open(get_blob_path(blob_key, is_thumbnail=is_thumbnail)) as file:
        return bytes(file.read())


def delete_blob(blob_key: str) -> None:
    default_storage.delete(get_blob_path(blob_key))
    default_storage.delete(get_blob_path(blob_key, is_thumbnail=True))


def iterate_blob_key_batches() -> Iterator[set[str]]:
    """Yield the key of every stored blob, at most BLOB_KEY_BATCH_SIZE at a time."""
    if not default_storage.exists(BLOB_DIRECTORY):
        return
    directory_names, _ = default_storage.listdir(BLOB_DIRECTORY)
    for directory_name in directory_names:
        _, file_names = default_storage.listdir(f"{BLOB_DIRECTORY}/{directory_name}")
        blob_keys = list({file_name[:BLOB_KEY_LENGTH] for file_name in file_names})
        for offset in range(0, len(blob_keys), BLOB_KEY_BATCH_SIZE):
            yield set(blob_keys[offset : offset + BLOB_KEY_BATCH_SIZE])


def _save_file(path: str, content: bytes) -> None:
    default_storage.save(path, ContentFile(content))
    # The phone deletes its copy once the upload is confirmed, and the storage does not fsync.
    with default_storage.open(path) as file:
        os.fsync(file.fileno())
