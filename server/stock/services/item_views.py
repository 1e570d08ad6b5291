from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from typing import NamedTuple
from uuid import UUID

from django.db import transaction

from accounts.revisions import allocate_revisions, lock_business, notify_business_changed
from stock.errors import UnknownItemsError
from stock.models import Item, ItemViews


class ViewCount(NamedTuple):
    item_id: UUID
    week_start: date
    total: int


@transaction.atomic
def store_item_views(view_counts: Sequence[ViewCount]) -> None:
    """Store weekly totals, all or none. The last of two totals for one item and week wins."""
    view_counts_by_business_id = _group_by_business_id(view_counts)
    # A fixed lock order prevents a deadlock between two concurrent calls.
    for business_id in sorted(view_counts_by_business_id):
        _store_business_views(business_id, view_counts_by_business_id[business_id])


def _group_by_business_id(view_counts: Sequence[ViewCount]) -> dict[UUID, set[ViewCount]]:
    item_ids = {view_count.item_id for view_count in view_counts}
    business_ids = dict(Item.objects.filter(id__in=item_ids).values_list("id", "business_id"))
    if unknown_item_ids := item_ids - business_ids.keys():
        raise UnknownItemsError(unknown_item_ids)
    last_view_counts = {(entry.item_id, entry.week_start): entry for entry in view_counts}
    groups = defaultdict(set)
    for view_count in last_view_counts.values():
        groups[business_ids[view_count.item_id]].add(view_count)
    return groups


def _store_business_views(business_id: UUID, view_counts: set[ViewCount]) -> None:
    business = lock_business(business_id)
    stored_rows = ItemViews.objects.filter(
        item_id__in={view_count.item_id for view_count in view_counts},
        week_start__in={view_count.week_start for view_count in view_counts},
    ).values_list("item_id", "week_start", "count")
    changes = view_counts.difference(stored_rows)
    if not changes:
        return
    revisions = allocate_revisions(business, len(changes))
    ItemViews.objects.bulk_create(
        [
            ItemViews(
                business=business,
                item_id=change.item_id,
                week_start=change.week_start,
                count=change.total,
                revision=revision,
            )
            for revision, change in zip(revisions, sorted(changes), strict=True)
        ],
        update_conflicts=True,
        unique_fields=["item", "week_start"],
        update_fields=["count", "revision"],
    )
    notify_business_changed(business_id)
