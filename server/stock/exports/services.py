from datetime import timedelta

from accounts.models import Member
from accounts.rate_limits import RateLimit, consume_rate_limit
from config.jobs import enqueue_task
from stock.exports.tasks import mail_stock_book

EXPORT_RATE_LIMIT = RateLimit("exports", {timedelta(hours=1): 10})


def request_export(member: Member) -> None:
    member_id = str(member.id)
    consume_rate_limit(EXPORT_RATE_LIMIT, member_id)
    if not enqueue_task(mail_stock_book, member_id):
        # The outbox keeps the mail until the broker is back.
        mail_stock_book(member_id)
