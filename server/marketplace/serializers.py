from typing import Any

from rest_framework import serializers

from accounts.models import MAX_MARGIN_PCT, BusinessStatus
from config.api.fields import StrictDecimalField, StrictIntegerField, TextField
from marketplace.selectors import FeedPosition
from stock.limits import MAX_ORDER_ID_LENGTH
from stock.models import Category, ItemStatus
from stock.serializers.fields import StrictUUIDField, TimestampField
from stock.serializers.item_views import ItemViewsSerializer
from stock.serializers.responses import PublicItemSerializer

MAX_ITEM_VIEWS_COUNT = 1000


class FeedPositionField(serializers.CharField):
    def to_representation(self, position: Any) -> str:
        return f"{position.listed_at:%Y-%m-%dT%H:%M:%S.%f}Z_{position.item_id}"

    def to_internal_value(self, data: str) -> Any:
        listed_at, _, item_id = data.partition("_")
        return FeedPosition(
            TimestampField().run_validation(listed_at), StrictUUIDField().run_validation(item_id)
        )


class ListingQuerySerializer(serializers.Serializer[Any]):
    category = serializers.ChoiceField(Category.choices, required=False)
    after = FeedPositionField(required=False, help_text="Opaque; it is part of the `next` URL.")


class ListingSerializer(PublicItemSerializer):
    businessName = serializers.CharField()
    currency = serializers.CharField(help_text="ISO 4217 code.")
    photoUrls = serializers.ListField(child=serializers.URLField())


class ListingPageSerializer(serializers.Serializer[Any]):
    results = ListingSerializer(many=True)
    next = serializers.URLField(allow_null=True)


class ReturnSerializer(serializers.Serializer[Any]):
    orderId = TextField(source="order_id", max_length=MAX_ORDER_ID_LENGTH)


class SaleSerializer(ReturnSerializer):
    retailPrice = StrictIntegerField(
        source="retail_price", help_text="The price that the shopper saw, in minor units."
    )


class ItemStatusSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(ItemStatus.choices, help_text="The item's current status.")


class ItemViewsBatchSerializer(serializers.Serializer[Any]):
    itemViews = serializers.ListField(child=ItemViewsSerializer(), max_length=MAX_ITEM_VIEWS_COUNT)


class BusinessChangeSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(BusinessStatus.choices, required=False)
    marginPct = StrictDecimalField(
        source="margin_pct",
        max_digits=5,
        decimal_places=2,
        min_value=0,
        max_value=MAX_MARGIN_PCT,
        required=False,
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not attrs:
            raise serializers.ValidationError("status or marginPct is required.", "required")
        return attrs
