from datetime import timedelta

import pytest

from stock.blobs import get_blob_path, save_blob
from stock.jpeg import EncodedPhoto
from stock.models import UnreferencedBlob
from stock.tasks import delete_unreferenced_blobs
from stock.tests.factories import apply_operation, build_update, create_item, generate_id

MAX_QUERY_PARAMETER_COUNT = 65_535


@pytest.fixture
def run_cleanup(time_machine):
    time_machine.move_to("2027-01-01T00:00:00Z", tick=False)

    def run_cleanup_after(days):
        time_machine.shift(timedelta(days=days))
        delete_unreferenced_blobs()

    return run_cleanup_after


def count_stored_files(media_root):
    return len(list(media_root.rglob("*.jpg")))


@pytest.mark.parametrize(("days_unreferenced", "expected_file_count"), [(34, 2), (35, 0)])
def test_blob_is_kept_for_35_days_after_its_photo_is_removed(
    member, media_root, run_cleanup, days_unreferenced, expected_file_count
):
    photo_ids = [generate_id()]
    item = create_item(member, photoIds=photo_ids)
    run_cleanup(days=100)
    apply_operation(member, build_update(item.id, photoIds=(photo_ids, [generate_id()])))
    run_cleanup(days=0)

    run_cleanup(days=days_unreferenced)

    assert count_stored_files(media_root) == expected_file_count


def test_referenced_blob_is_kept_even_if_it_was_marked_during_its_upload(
    member, media_root, run_cleanup
):
    UnreferencedBlob.objects.create(key=create_item(member).photos.get().blob_key)

    run_cleanup(days=100)

    assert count_stored_files(media_root) == 2


def test_files_of_an_interrupted_upload_are_deleted(db, media_root, run_cleanup):
    save_blob(EncodedPhoto(b"full size", b"thumbnail"))
    run_cleanup(days=0)

    run_cleanup(days=35)

    assert count_stored_files(media_root) == 0
    assert not UnreferencedBlob.objects.exists()


def test_cleanup_before_the_first_upload_marks_nothing(db, run_cleanup):
    run_cleanup(days=0)

    assert not UnreferencedBlob.objects.exists()


def test_directory_with_more_blobs_than_a_query_has_parameters_is_marked(
    db, media_root, run_cleanup
):
    blob_count = MAX_QUERY_PARAMETER_COUNT + 1
    paths = [media_root / get_blob_path(f"{index:032x}") for index in range(blob_count)]
    paths[0].parent.mkdir(parents=True)
    for path in paths:
        path.touch()

    run_cleanup(days=0)

    assert UnreferencedBlob.objects.count() == blob_count
