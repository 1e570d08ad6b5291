from dataclasses import dataclass
from datetime import timedelta
from operator import itemgetter
from typing import Any

import orjson
from django.db.models import TextField
from django.db.models.functions import Cast
from django.utils import timezone

from accounts.models import Business
from accounts.selectors import serialize_business
from stock.models import Item, ItemViews
from stock.selectors import get_pick_list_version, serialize_pick_lists
from sync.cursors import Cursor, encode_cursor
from sync.errors import InvalidCursorError

ITEM_PAGE_SIZE = 500
ITEM_VIEWS_PAGE_SIZE = 10_000
ITEM_VIEWS_MAX_AGE = timedelta(weeks=3)


@dataclass(frozen=True)
class Page:
    """Changes, keyed by revision, that are complete up to `last_revision`."""

    changes: dict[int, Any]
    last_revision: int
    has_more: bool = False


def pull_changes(business: Business, since: Cursor | None) -> dict[str, Any]:
    """Read without a lock: the revisions of one business commit in order, so a query that sees
    a revision sees every lower one, and a row that changes again moves to a later page.
    """
    pick_list_version = get_pick_list_version()
    if since and (
        since.business_id != business.id
        or since.revision > business.revision
        or since.pick_list_version > pick_list_version
    ):
        raise InvalidCursorError
    since_revision = since.revision if since else 0
    items = _read_item_page(business, since_revision)
    item_views = _read_item_views_page(business, since_revision, items.last_revision)
    last_revision = item_views.last_revision
    has_current_pick_lists = since is not None and since.pick_list_version == pick_list_version
    return {
        "cursor": encode_cursor(Cursor(business.id, last_revision, pick_list_version)),
        "hasMore": items.has_more or item_views.has_more,
        "business": serialize_business(business),
        "items": [item for revision, item in items.changes.items() if revision <= last_revision],
        # Adjacent records of one item share its random id, which gzip then stores once.
        "itemViews": sorted(item_views.changes.values(), key=itemgetter("itemId")),
        "pickLists": None if has_current_pick_lists else serialize_pick_lists(),
    }


def _read_item_page(business: Business, since_revision: int) -> Page:
    if since_revision == business.revision:
        return Page({}, since_revision)
    rows = (
        Item.objects.filter(business_id=business.id, revision__gt=since_revision)
        .order_by("revision")
        .values_list("revision", "document")[: ITEM_PAGE_SIZE + 1]
    )
    changes = {revision: orjson.Fragment(document) for revision, document in rows}
    return _build_page(changes, ITEM_PAGE_SIZE, max([business.revision, *changes]))


def _read_item_views_page(business: Business, since_revision: int, last_revision: int) -> Page:
    if since_revision == last_revision:
        return Page({}, since_revision)
    rows = (
        ItemViews.objects.filter(
            business_id=business.id,
            revision__range=(since_revision + 1, last_revision),
            week_start__gt=timezone.now().date() - ITEM_VIEWS_MAX_AGE,
        )
        .order_by("revision")
        # Read as text: building a UUID object is most of the cost of a row.
        .values_list("revision", Cast("item_id", TextField()), "week_start", "count")
    )
    changes = {
        revision: {"itemId": item_id, "weekStart": week_start, "count": count}
        for revision, item_id, week_start, count in rows[: ITEM_VIEWS_PAGE_SIZE + 1]
    }
    return _build_page(changes, ITEM_VIEWS_PAGE_SIZE, last_revision)


def _build_page(changes: dict[int, Any], page_size: int, last_revision: int) -> Page:
    if len(changes) <= page_size:
        return Page(changes, last_revision)
    next_revision, _ = changes.popitem()
    return Page(changes, next_revision - 1, has_more=True)
