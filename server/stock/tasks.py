from celery import shared_task

from stock.services import photos


@shared_task
def delete_unreferenced_blobs() -> None:
    photos.delete_unreferenced_blobs()
