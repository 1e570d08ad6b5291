"""The business lock and revision counter, which order all writes to one business.

A write locks the Business row before it reads anything else, stamps each changed row with a newly
allocated revision, and calls notify_business_changed. Revisions therefore commit in ascending
order, and a sync cursor cannot skip one.
"""

from uuid import UUID

from accounts.errors import BusinessInactiveError
from accounts.live import ALL_BUSINESSES_GROUP_NAME, get_business_group_name, publish_after_commit
from accounts.models import Business
from config.api.errors import NotFoundError


def lock_business(business_id: UUID) -> Business:
    """Lock the business until the current transaction ends, and return its current state."""
    try:
        return Business.objects.select_for_update(no_key=True).get(id=business_id)
    except Business.DoesNotExist:
        raise NotFoundError from None


def lock_active_business(business_id: UUID) -> Business:
    business = lock_business(business_id)
    if not business.is_active:
        raise BusinessInactiveError
    return business


def allocate_revisions(business: Business, count: int) -> range:
    """Allocate `count` consecutive revisions of a locked `business`."""
    first_revision = business.revision + 1
    business.revision += count
    business.save(update_fields=["revision"])
    return range(first_revision, first_revision + count)


def notify_business_changed(business_id: UUID) -> None:
    """Tell the business's live connections to pull, once the current transaction commits."""
    publish_after_commit(get_business_group_name(business_id), "business.changed")


def notify_all_businesses_changed() -> None:
    publish_after_commit(ALL_BUSINESSES_GROUP_NAME, "business.changed")
