"""Validates the item fields that a phone may write."""

import re
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.utils import timezone
from rest_framework import serializers

from config.api.fields import StrictIntegerField, TextField
from stock import limits
from stock.models import BoxContent, Category, Condition
from stock.models.items import MONTH_PATTERN
from stock.serializers.fields import Fields, StrictUUIDField, TimestampField

# A month first begins in the Line Islands.
MAX_UTC_OFFSET = timedelta(hours=14)


def validate_month_has_begun(month: str) -> None:
    is_well_formed = re.match(MONTH_PATTERN, month)
    if is_well_formed and month > f"{timezone.now() + MAX_UTC_OFFSET:%Y-%m}":
        raise serializers.ValidationError(f"regMonth {month} is in the future.", "max_value")


def validate_unique_photo_ids(photo_ids: list[UUID]) -> None:
    if len(set(photo_ids)) < len(photo_ids):
        raise serializers.ValidationError("photoIds must not repeat an id.", "unique")


class CarDetailsSerializer(serializers.Serializer[Any]):
    regMonth = serializers.RegexField(
        MONTH_PATTERN, source="reg_month", validators=[validate_month_has_begun]
    )
    coeExpiry = serializers.DateField(source="coe_expiry")
    mileageKm = StrictIntegerField(
        source="mileage_km", min_value=0, max_value=limits.MAX_MILEAGE_KM
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        coe_month = attrs["coe_expiry"].isoformat()[:7]
        if coe_month <= attrs["reg_month"]:
            message = "coeExpiry must be after the last day of regMonth."
            raise serializers.ValidationError({"coeExpiry": message}, "min_value")
        return attrs


class LuxuryDetailsSerializer(serializers.Serializer[Any]):
    boxContents = serializers.ListField(
        source="box_contents",
        child=serializers.ChoiceField(BoxContent.choices),
        max_length=len(BoxContent),
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        unique_contents = list(dict.fromkeys(attrs["box_contents"]))
        return {"box_contents": unique_contents}


class ItemFieldsSerializer(serializers.Serializer[Any]):
    category = serializers.ChoiceField(Category.choices)
    brand = TextField(max_length=limits.MAX_SHORT_TEXT_LENGTH)
    model = TextField(max_length=limits.MAX_SHORT_TEXT_LENGTH)
    materials = serializers.ListField(
        child=TextField(max_length=limits.MAX_SHORT_TEXT_LENGTH),
        max_length=limits.MAX_MATERIAL_COUNT,
        required=False,
    )
    condition = serializers.ChoiceField(Condition.choices)
    ownPrice = StrictIntegerField(source="own_price", min_value=1, max_value=limits.MAX_OWN_PRICE)
    carDetails = CarDetailsSerializer(source="car_details", required=False, allow_null=True)
    luxuryDetails = LuxuryDetailsSerializer(
        source="luxury_details", required=False, allow_null=True
    )
    photoIds = serializers.ListField(
        source="photo_ids",
        child=StrictUUIDField(),
        allow_empty=False,
        max_length=limits.MAX_PHOTO_COUNT,
        validators=[validate_unique_photo_ids],
    )
    createdAt = TimestampField(source="created_at", required=False)
    stockReference = TextField(
        source="stock_reference",
        max_length=limits.MAX_SHORT_TEXT_LENGTH,
        required=False,
        allow_blank=True,
    )
    notes = TextField(max_length=limits.MAX_NOTES_LENGTH, required=False, allow_blank=True)


class ChangedItemFieldsSerializer(ItemFieldsSerializer):
    # Not partial=True, which would also make the fields of carDetails optional.
    def get_fields(self) -> Fields:
        fields = super().get_fields()
        for field in fields.values():
            field.required = False
        return fields
