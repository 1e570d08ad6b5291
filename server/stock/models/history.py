from django.db import models
from django.db.models import F, Q
from django.db.models.functions import Upper

from accounts.models import Business
from stock import limits
from stock.models.choices import Actor, ItemStatus
from stock.models.items import Item


class StatusEvent(models.Model):
    """The primary key gives the order applied; `uuid` is the id that phones see."""

    uuid = models.UUIDField()
    item = models.ForeignKey(Item, models.CASCADE, related_name="status_events")
    from_status = models.CharField(max_length=16, choices=ItemStatus, blank=True)
    to_status = models.CharField(max_length=16, choices=ItemStatus)
    at = models.DateTimeField()
    actor = models.CharField(max_length=16, choices=Actor)
    # A copy instead of a foreign key, so that history outlives a removed member.
    member_email = models.EmailField(blank=True)

    class Meta:
        ordering = ["id"]
        constraints = [
            models.CheckConstraint(
                name="status_event_transition_valid",
                condition=Q(from_status="", to_status=ItemStatus.LISTED)
                | Q(
                    from_status=ItemStatus.LISTED,
                    to_status__in=[ItemStatus.OFF_SHELF, ItemStatus.SOLD],
                )
                | Q(
                    from_status=ItemStatus.OFF_SHELF,
                    to_status__in=[ItemStatus.OFF_SHELF, ItemStatus.LISTED],
                )
                | Q(from_status=ItemStatus.SOLD, to_status=ItemStatus.RETURNED)
                | Q(
                    from_status=ItemStatus.RETURNED,
                    to_status__in=[ItemStatus.RETURNED, ItemStatus.OFF_SHELF],
                ),
            ),
            models.CheckConstraint(
                name="status_event_actor_valid", condition=Q(actor__in=Actor.values)
            ),
        ]

    def __str__(self) -> str:
        return self.get_to_status_display()


class PriceEvent(models.Model):
    item = models.ForeignKey(Item, models.CASCADE, related_name="price_events")
    from_price = models.BigIntegerField()
    to_price = models.BigIntegerField()
    at = models.DateTimeField()
    member_email = models.EmailField()

    class Meta:
        ordering = ["id"]
        constraints = [
            models.CheckConstraint(
                name="price_event_changes_price", condition=~Q(from_price=F("to_price"))
            ),
        ]

    def __str__(self) -> str:
        return f"Price change of {self.at:%Y-%m-%d}"


class Sale(models.Model):
    """Makes a repeated sale or return with the same `order_id` idempotent."""

    item = models.ForeignKey(Item, models.CASCADE, related_name="sales", db_index=False)
    order_id = models.CharField(max_length=limits.MAX_ORDER_ID_LENGTH)
    retail_price = models.BigIntegerField()
    sold_at = models.DateTimeField()
    returned_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        ordering = ["id"]
        indexes = [models.Index(Upper("order_id"), name="sale_order_search")]
        constraints = [
            models.UniqueConstraint(name="sale_order_unique", fields=["item", "order_id"]),
            models.UniqueConstraint(
                name="sale_one_unreturned_per_item",
                fields=["item"],
                condition=Q(returned_at__isnull=True),
            ),
        ]

    def __str__(self) -> str:
        return f"Order {self.order_id}"


class ItemViews(models.Model):
    item = models.ForeignKey(Item, models.CASCADE, related_name="views", db_index=False)
    business = models.ForeignKey(Business, models.PROTECT, related_name="+", db_index=False)
    revision = models.BigIntegerField()
    week_start = models.DateField()
    count = models.PositiveIntegerField()

    class Meta:
        verbose_name_plural = "item views"
        indexes = [models.Index(name="item_views_changes", fields=["business", "revision"])]
        constraints = [
            models.UniqueConstraint(name="item_views_week_unique", fields=["item", "week_start"]),
            models.CheckConstraint(
                name="item_views_week_starts_on_monday", condition=Q(week_start__iso_week_day=1)
            ),
        ]

    def __str__(self) -> str:
        return f"Week of {self.week_start}"
