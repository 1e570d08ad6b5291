from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import F, Func, Q, Value
from django.db.models.functions import Concat

from accounts.models import Business
from stock import limits
from stock.models.choices import BoxContent, Category, Condition, ItemStatus
from stock.search_text import fold_text

MONTH_PATTERN = r"^[1-9][0-9]{3}-(0[1-9]|1[0-2])$"

# A deleted item is never listed (constraint item_deleted_off_shelf_never_sold).
IS_PUBLISHED = Q(status=ItemStatus.LISTED, is_cover_uploaded=True)


class Item(models.Model):
    """Write only through stock.services, which keeps `revision` and `document` current."""

    id = models.UUIDField(primary_key=True)
    business = models.ForeignKey(Business, models.PROTECT, related_name="items", db_index=False)
    revision = models.BigIntegerField()
    category = models.CharField(max_length=16, choices=Category)
    brand = models.CharField(max_length=limits.MAX_SHORT_TEXT_LENGTH)
    model = models.CharField(max_length=limits.MAX_SHORT_TEXT_LENGTH)
    materials = ArrayField(
        models.CharField(max_length=limits.MAX_SHORT_TEXT_LENGTH), default=list, blank=True
    )
    condition = models.CharField(max_length=16, choices=Condition)
    own_price = models.BigIntegerField()
    retail_price = models.BigIntegerField()
    status = models.CharField(max_length=16, choices=ItemStatus)
    deleted = models.BooleanField(default=False)
    stock_reference = models.CharField(max_length=limits.MAX_SHORT_TEXT_LENGTH, blank=True)
    notes = models.CharField(max_length=limits.MAX_NOTES_LENGTH, blank=True)
    created_at = models.DateTimeField()
    listed_at = models.DateTimeField()
    sold_at = models.DateTimeField(null=True, blank=True)
    returned_at = models.DateTimeField(null=True, blank=True)
    updated_at = models.DateTimeField()

    # Derived at each write: the feed's partial indexes need the flag on this table,
    # and a pull sends the stored JSON without reading the related tables.
    is_cover_uploaded = models.BooleanField(default=False, editable=False)
    document = models.TextField(editable=False)

    # For the back office's search. The line breaks keep a word from matching across two fields.
    search_text = models.GeneratedField(
        expression=fold_text(Concat("brand", Value("\n"), "model", Value("\n"), "stock_reference")),
        output_field=models.TextField(),
        db_persist=True,
    )

    class Meta:
        indexes = [
            models.Index(name="item_feed", fields=["-listed_at", "-id"], condition=IS_PUBLISHED),
            models.Index(
                name="item_category_feed",
                fields=["category", "-listed_at", "-id"],
                condition=IS_PUBLISHED,
            ),
            models.Index(name="item_newest_first", fields=["-created_at", "-id"]),
            GinIndex(name="item_search", fields=["search_text"], opclasses=["gin_trgm_ops"]),
        ]
        constraints = [
            models.UniqueConstraint(name="item_revision_unique", fields=["business", "revision"]),
            models.CheckConstraint(
                name="item_category_valid", condition=Q(category__in=Category.values)
            ),
            models.CheckConstraint(
                name="item_condition_valid", condition=Q(condition__in=Condition.values)
            ),
            models.CheckConstraint(
                name="item_status_valid", condition=Q(status__in=ItemStatus.values)
            ),
            models.CheckConstraint(
                name="item_brand_and_model_not_blank", condition=~Q(brand="") & ~Q(model="")
            ),
            models.CheckConstraint(
                name="item_material_count_in_range",
                condition=Q(materials__len__lte=limits.MAX_MATERIAL_COUNT),
            ),
            models.CheckConstraint(
                name="item_own_price_in_range",
                condition=Q(own_price__range=(1, limits.MAX_OWN_PRICE)),
            ),
            models.CheckConstraint(
                name="item_retail_price_in_range",
                condition=Q(retail_price__range=(F("own_price"), F("own_price") * 2)),
            ),
            models.CheckConstraint(
                name="item_sold_has_sold_at",
                condition=Q(sold_at__isnull=False)
                | ~Q(status__in=[ItemStatus.SOLD, ItemStatus.RETURNED]),
            ),
            models.CheckConstraint(
                name="item_returned_has_returned_at",
                condition=Q(returned_at__isnull=False) | ~Q(status=ItemStatus.RETURNED),
            ),
            models.CheckConstraint(
                name="item_deleted_off_shelf_never_sold",
                condition=Q(deleted=False) | Q(status=ItemStatus.OFF_SHELF, sold_at__isnull=True),
            ),
        ]

    def __str__(self) -> str:
        return f"{self.brand} {self.model}"


class CarDetails(models.Model):
    item = models.OneToOneField(Item, models.CASCADE, primary_key=True, related_name="car_details")
    reg_month = models.CharField("registration month", max_length=7)
    coe_expiry = models.DateField("COE expiry")
    mileage_km = models.IntegerField("mileage (km)")

    class Meta:
        verbose_name_plural = "car details"
        constraints = [
            models.CheckConstraint(
                name="car_reg_month_valid", condition=Q(reg_month__regex=MONTH_PATTERN)
            ),
            models.CheckConstraint(
                name="car_coe_expiry_after_reg_month",
                condition=Q(
                    reg_month__lt=Func(
                        "coe_expiry",
                        Value("YYYY-MM"),
                        function="to_char",
                        output_field=models.CharField(),
                    )
                ),
            ),
            models.CheckConstraint(
                name="car_mileage_in_range",
                condition=Q(mileage_km__range=(0, limits.MAX_MILEAGE_KM)),
            ),
        ]

    def __str__(self) -> str:
        return f"Registered {self.reg_month}"


class LuxuryDetails(models.Model):
    item = models.OneToOneField(
        Item, models.CASCADE, primary_key=True, related_name="luxury_details"
    )
    box_contents = ArrayField(
        models.CharField(max_length=16, choices=BoxContent), default=list, blank=True
    )

    class Meta:
        verbose_name_plural = "luxury details"
        constraints = [
            models.CheckConstraint(
                name="luxury_box_contents_valid",
                condition=Q(box_contents__contained_by=BoxContent.values),
            ),
        ]

    def __str__(self) -> str:
        return ", ".join(BoxContent(value).label for value in self.box_contents)


class Photo(models.Model):
    # A phone chooses `uuid`, so it is unique within a business only: one business
    # can neither detect nor occupy the photo ids of another.
    uuid = models.UUIDField()
    business = models.ForeignKey(Business, models.PROTECT, related_name="+", db_index=False)
    item = models.ForeignKey(Item, models.CASCADE, related_name="photos", db_index=False)
    order = models.SmallIntegerField()
    blob_key = models.CharField(max_length=32, null=True, blank=True, unique=True)
    width = models.SmallIntegerField(default=limits.PHOTO_SIZE_PX)
    height = models.SmallIntegerField(default=limits.PHOTO_SIZE_PX)

    class Meta:
        ordering = ["order"]
        constraints = [
            models.UniqueConstraint(name="photo_uuid_unique", fields=["business", "uuid"]),
            models.UniqueConstraint(name="photo_order_unique", fields=["item", "order"]),
            models.CheckConstraint(
                name="photo_order_in_range",
                condition=Q(order__range=(0, limits.MAX_PHOTO_COUNT - 1)),
            ),
            models.CheckConstraint(name="photo_square", condition=Q(width=F("height"))),
        ]

    def __str__(self) -> str:
        return f"Photo {self.order + 1}"
