import logging
from datetime import timedelta

from kombu.exceptions import OperationalError

from accounts.models import Member
from accounts.rate_limits import RateLimit, consume_rate_limit
from stock.exports.tasks import mail_stock_book

logger = logging.getLogger(__name__)

EXPORT_RATE_LIMIT = RateLimit("exports", {timedelta(hours=1): 10})


def request_export(member: Member) -> None:
    member_id = str(member.id)
    consume_rate_limit(EXPORT_RATE_LIMIT, member_id)
    try:
        mail_stock_book.apply_async((member_id,), retry=False)
    except OperationalError as error:
        # The outbox keeps the mail until the broker is back.
        logger.warning("Could not enqueue mail_stock_book; running it in the request: %s", error)
        mail_stock_book(member_id)
