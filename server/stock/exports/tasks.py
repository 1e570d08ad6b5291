from celery import shared_task
from django.db import OperationalError
from django.utils import timezone

from accounts.mail import Attachment, queue_mail
from accounts.models import Member
from stock.exports.stock_book import build_stock_book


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
        attachment=Attachment(
            filename=f"stock-book-{now:%Y-%m-%d}.csv",
            content=build_stock_book(member.business),
            media_type="text/csv",
        ),
    )
