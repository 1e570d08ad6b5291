from collections.abc import Collection
from uuid import UUID

from django.db import models

from config.api.errors import ApiError


class Conflict(models.TextChoices):
    SOLD = "sold"
    DELETED = "deleted"
    STALE = "stale"


class ItemConflictError(Exception):
    """A valid operation that the item's current state does not allow."""

    def __init__(self, conflict: Conflict) -> None:
        super().__init__(conflict)
        self.conflict = conflict


class UnknownItemsError(Exception):
    def __init__(self, item_ids: Collection[UUID]) -> None:
        super().__init__(f"Unknown itemId: {', '.join(sorted(map(str, item_ids)))}")
        self.item_ids = item_ids


class InvalidPhotoError(ApiError):
    status_code = 400
    default_code = "invalid_photo"
    default_detail = "The body is not a complete 1600 x 1600 JPEG."


class NotListedError(ApiError):
    status_code = 409
    default_code = "not_listed"
    default_detail = "Shoppers cannot see this item."


class PriceChangedError(ApiError):
    status_code = 409
    default_code = "price_changed"
    default_detail = "The retail price is not the item's current one."


class NotSoldError(ApiError):
    status_code = 409
    default_code = "not_sold"
    default_detail = "The item is not sold under this order."
