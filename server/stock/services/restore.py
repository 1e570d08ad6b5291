from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.template.loader import render_to_string

from accounts.mail import queue_mail
from accounts.models import APPROVED_STATUSES, Business, DeviceToken
from accounts.revisions import lock_business
from accounts.selectors import list_owner_emails
from accounts.tokens import revoke_tokens
from stock.models import Restore
from stock.services.statuses import take_off_all_items


def finish_restore() -> int:
    """Make a database restored from a backup safe to serve. Returns the unsold item count."""
    businesses = Business.objects.filter(status__in=APPROVED_STATUSES)
    item_count = sum(_take_off_stock(business.id) for business in businesses)
    revoke_tokens(DeviceToken.objects.all())
    Restore.objects.create()
    return item_count


@transaction.atomic
def _take_off_stock(business_id: UUID) -> int:
    business = lock_business(business_id)
    context = {"business": business, "support_email": settings.SUPPORT_EMAIL}
    queue_mail(
        recipients=list_owner_emails(business_id),
        subject="Please check and relist your stock",
        body=render_to_string("stock/restore_mail.txt", context),
    )
    return take_off_all_items(business)
