from calendar import MONDAY
from datetime import date
from typing import Any

from rest_framework import serializers

from config.api.fields import StrictIntegerField
from stock.limits import MAX_VIEW_COUNT
from stock.serializers.fields import StrictUUIDField


def validate_monday(week_start: date) -> None:
    if week_start.weekday() != MONDAY:
        raise serializers.ValidationError(f"weekStart must be a Monday, got {week_start}.")


class ItemViewsSerializer(serializers.Serializer[Any]):
    itemId = StrictUUIDField(source="item_id")
    weekStart = serializers.DateField(
        source="week_start", validators=[validate_monday], help_text="A Monday."
    )
    count = StrictIntegerField(source="total", min_value=0, max_value=MAX_VIEW_COUNT)
