from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

from celery import shared_task
from django.db import OperationalError
from django.utils import timezone

from accounts.mail import Attachment, queue_mail
from accounts.models import Member
from stock.exports.stock_book import build_stock_book

# Base64 adds a third, and mail providers commonly refuse a message above 25 MB.
MAX_UNCOMPRESSED_BYTES = 17_000_000


@shared_task(acks_late=True, autoretry_for=(OperationalError,), retry_backoff=10)
def mail_stock_book(member_id: str) -> None:
    member = Member.objects.select_related("business").filter(id=member_id).first()
    if member is None:
        return  # The member was removed after the request, and must not get the stock book.
    now = timezone.localtime()
    queue_mail(
        recipients=[member.email],
        subject=f"Stock book of {member.business.name}",
        body=(
            f"Attached is the stock book of {member.business.name} as of "
            f"{now:%d %b %Y, %H:%M} Singapore time. It opens in Excel, Numbers and Google Sheets."
            "\n\nText that a spreadsheet would change, such as the reference 00123, starts with "
            "an apostrophe.\n"
        ),
        attachment=_build_attachment(
            f"stock-book-{now:%Y-%m-%d}", build_stock_book(member.business)
        ),
    )


def _build_attachment(file_stem: str, csv_content: bytes) -> Attachment:
    if len(csv_content) <= MAX_UNCOMPRESSED_BYTES:
        return Attachment(f"{file_stem}.csv", csv_content, "text/csv")
    zip_content = BytesIO()
    with ZipFile(zip_content, "w", ZIP_DEFLATED) as archive:
        archive.writestr(f"{file_stem}.csv", csv_content)
    return Attachment(f"{file_stem}.zip", zip_content.getvalue(), "application/zip")
