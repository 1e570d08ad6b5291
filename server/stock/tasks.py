from celery import shared_task

from stock.exports.tasks import mail_stock_book
from stock.services import blob_cleanup

# Celery discovers only this module of the app.
__all__ = ["delete_unreferenced_blobs", "mail_stock_book"]


@shared_task
def delete_unreferenced_blobs() -> None:
    blob_cleanup.delete_unreferenced_blobs()
