"""Describes response bodies for the OpenAPI file. stock.documents builds an item's JSON."""

from typing import Any

from rest_framework import serializers

from stock.models import Actor, Category, Condition, ItemStatus, PickListField
from stock.serializers.fields import Fields
from stock.serializers.item_fields import CarDetailsSerializer, LuxuryDetailsSerializer


class PhotoSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    blobKey = serializers.CharField(allow_null=True, help_text="Null until uploaded.")
    width = serializers.IntegerField()
    height = serializers.IntegerField()


class StatusEventSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    to = serializers.ChoiceField(ItemStatus.choices)
    at = serializers.DateTimeField()
    actor = serializers.ChoiceField(Actor.choices)
    memberEmail = serializers.CharField(allow_null=True)

    # `from` is a Python keyword.
    def get_fields(self) -> Fields:
        from_field = serializers.ChoiceField(ItemStatus.choices, allow_null=True)
        return {**super().get_fields(), "from": from_field}


class PriceEventSerializer(serializers.Serializer[Any]):
    to = serializers.IntegerField()
    at = serializers.DateTimeField()
    memberEmail = serializers.CharField()

    def get_fields(self) -> Fields:
        return {**super().get_fields(), "from": serializers.IntegerField()}


class PublicItemSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    category = serializers.ChoiceField(Category.choices)
    brand = serializers.CharField()
    model = serializers.CharField()
    materials = serializers.ListField(child=serializers.CharField())
    condition = serializers.ChoiceField(Condition.choices)
    retailPrice = serializers.IntegerField(help_text="Minor units.")
    carDetails = CarDetailsSerializer(allow_null=True)
    luxuryDetails = LuxuryDetailsSerializer(allow_null=True)
    listedAt = serializers.DateTimeField()


class ItemSerializer(PublicItemSerializer):
    revision = serializers.IntegerField(help_text="Of two copies, the higher one is newer.")
    ownPrice = serializers.IntegerField(help_text="Minor units.")
    status = serializers.ChoiceField(ItemStatus.choices)
    deleted = serializers.BooleanField()
    stockReference = serializers.CharField(allow_blank=True)
    notes = serializers.CharField(allow_blank=True)
    createdAt = serializers.DateTimeField()
    soldAt = serializers.DateTimeField(allow_null=True)
    returnedAt = serializers.DateTimeField(allow_null=True)
    updatedAt = serializers.DateTimeField()
    photos = PhotoSerializer(many=True)
    statusEvents = StatusEventSerializer(many=True)
    priceEvents = PriceEventSerializer(many=True)


class PickListSerializer(serializers.Serializer[Any]):
    category = serializers.ChoiceField(Category.choices)
    field = serializers.ChoiceField(PickListField.choices)
    brand = serializers.CharField(allow_null=True, help_text="Set on model lists only.")
    values = serializers.ListField(child=serializers.CharField())


class UploadedPhotoSerializer(serializers.Serializer[Any]):
    blobKey = serializers.CharField()
