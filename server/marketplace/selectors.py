from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

import orjson
from django.db.models import Q

from stock.selectors import list_visible_items
from stock.serializers.responses import PublicItemSerializer

LISTING_PAGE_SIZE = 50

# An allowlist, so that a field added to an item stays private unless it is declared public.
PUBLIC_FIELD_NAMES = tuple(PublicItemSerializer().fields)

# Every feed request runs this query, so it is built once. Filter or slice it before reading:
# iterating over the constant itself would cache its rows.
LISTING_ROWS = (
    list_visible_items()
    .order_by("-listed_at", "-id")
    .values_list("document", "business__name", "business__currency")
)


@dataclass(frozen=True)
class FeedPosition:
    listed_at: datetime
    item_id: UUID


@dataclass(frozen=True)
class ListingPage:
    listings: list[dict[str, Any]]
    next_position: FeedPosition | None


def get_listing_page(
    category: str | None, after: FeedPosition | None, blob_url_prefix: str
) -> ListingPage:
    rows = LISTING_ROWS
    if category:
        rows = rows.filter(category=category)
    if after:
        # The first condition bounds the index scan; the second breaks ties.
        rows = rows.filter(
            Q(listed_at__lte=after.listed_at),
            Q(listed_at__lt=after.listed_at) | Q(id__lt=after.item_id),
        )
    listings = _read_listings(rows[: LISTING_PAGE_SIZE + 1], blob_url_prefix)
    if len(listings) <= LISTING_PAGE_SIZE:
        return ListingPage(listings, None)
    last_listing = listings[LISTING_PAGE_SIZE - 1]
    position = FeedPosition(
        datetime.fromisoformat(last_listing["listedAt"]), UUID(last_listing["id"])
    )
    return ListingPage(listings[:LISTING_PAGE_SIZE], position)


def get_listing(item_id: UUID, blob_url_prefix: str) -> dict[str, Any] | None:
    listings = _read_listings(LISTING_ROWS.filter(id=item_id), blob_url_prefix)
    return listings[0] if listings else None


def _read_listings(
    rows: Iterable[tuple[str, str, str]], blob_url_prefix: str
) -> list[dict[str, Any]]:
    return [
        _build_listing(orjson.loads(document), business_name, currency, blob_url_prefix)
        for document, business_name, currency in rows
    ]


def _build_listing(
    item: dict[str, Any], business_name: str, currency: str, blob_url_prefix: str
) -> dict[str, Any]:
    blob_keys = [photo["blobKey"] for photo in item["photos"] if photo["blobKey"]]
    return {
        **{name: item[name] for name in PUBLIC_FIELD_NAMES},
        "businessName": business_name,
        "currency": currency,
        "photoUrls": [blob_url_prefix + blob_key for blob_key in blob_keys],
    }
