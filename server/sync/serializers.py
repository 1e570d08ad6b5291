from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field
from rest_framework import serializers

from accounts.serializers import BusinessSerializer
from config.api.fields import TextField
from stock.errors import Conflict
from stock.serializers.fields import Fields, StrictUUIDField, TimestampField
from stock.serializers.item_fields import ChangedItemFieldsSerializer, ItemFieldsSerializer
from stock.serializers.item_views import ItemViewsSerializer
from stock.serializers.responses import ItemSerializer, PickListSerializer
from sync.models import Outcome

MAX_OPERATION_COUNT = 100


class OperationSerializer(serializers.Serializer[Any]):
    clientId = StrictUUIDField(help_text="The idempotency key, and the id of the status event.")
    type = serializers.CharField()
    itemId = StrictUUIDField()
    updatedAt = TimestampField(help_text="When the dealer acted. It only dates the history.")


class CreateItemOperationSerializer(OperationSerializer):
    # `fields` is an attribute of every serializer, so it cannot be declared on the class.
    def get_fields(self) -> Fields:
        return {**super().get_fields(), "fields": ItemFieldsSerializer()}


@extend_schema_field(ChangedItemFieldsSerializer)
class PreviousFieldsField(serializers.DictField):
    pass


class UpdateItemOperationSerializer(OperationSerializer):
    previousFields = PreviousFieldsField(help_text="The keys of `fields`, as the form loaded them.")

    def get_fields(self) -> Fields:
        return {**super().get_fields(), "fields": ChangedItemFieldsSerializer()}

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        previous_fields = _parse_previous_fields(attrs["previousFields"], attrs["fields"])
        return {**attrs, "previousFields": previous_fields}


class TakeOffItemOperationSerializer(OperationSerializer):
    pass


class RelistItemOperationSerializer(OperationSerializer):
    previousEventId = StrictUUIDField(help_text="The last status event that the phone showed.")


class DeleteItemOperationSerializer(OperationSerializer):
    pass


# run_validation() keeps no state, so one instance serves every operation of its type.
OPERATION_SERIALIZERS: dict[str, serializers.Serializer[Any]] = {
    "createItem": CreateItemOperationSerializer(),
    "updateItem": UpdateItemOperationSerializer(),
    "takeOffItem": TakeOffItemOperationSerializer(),
    "relistItem": RelistItemOperationSerializer(),
    "deleteItem": DeleteItemOperationSerializer(),
}


def parse_operation(data: dict[str, Any]) -> dict[str, Any]:
    """Validate `data` with the serializer of its `type`. Raises ValidationError."""
    serializer = OPERATION_SERIALIZERS.get(str(data.get("type")))
    if serializer is None:
        raise serializers.ValidationError({"type": ["Unknown operation type."]}, "invalid_choice")
    try:
        return dict(serializer.run_validation(data))
    except serializers.ValidationError as error:
        errors: dict[str, Any] = serializers.as_serializer_error(error)
        # The errors of item fields are reported at the top level: {"ownPrice": [...]}.
        if isinstance(errors.get("fields"), dict):
            errors.update(errors.pop("fields"))
        raise serializers.ValidationError(errors) from error


def _parse_previous_fields(data: dict[str, Any], new_fields: dict[str, Any]) -> dict[str, Any]:
    """Normalize previous values like new ones, so that two spellings of a value compare equal."""
    previous_fields = {}
    for name, field in ChangedItemFieldsSerializer().fields.items():
        source = str(field.source)
        if source not in new_fields:
            continue
        if name not in data:
            message = f"previousFields must have the key {name}."
            raise serializers.ValidationError({"previousFields": {name: [message]}}, "required")
        try:
            previous_fields[source] = field.run_validation(data[name])
        except serializers.ValidationError:
            # No item holds an invalid value, so only the new value can match.
            previous_fields[source] = new_fields[source]
    return previous_fields


class ClientIdSerializer(serializers.Serializer[Any]):
    clientId = TextField()


@extend_schema_field(
    PolymorphicProxySerializer(
        "Operation", dict(OPERATION_SERIALIZERS), resource_type_field_name="type"
    )
)
class OperationField(serializers.DictField):
    """Checks only `clientId`: any other fault rejects one operation, not the whole push."""

    def to_internal_value(self, data: Any) -> dict[str, Any]:
        ClientIdSerializer().run_validation(data)
        return dict(data)


class PushSerializer(serializers.Serializer[Any]):
    operations = serializers.ListField(child=OperationField(), max_length=MAX_OPERATION_COUNT)


class OperationResultSerializer(serializers.Serializer[Any]):
    clientId = serializers.CharField()
    outcome = serializers.ChoiceField(Outcome.choices)
    conflict = serializers.ChoiceField(Conflict.choices, required=False)
    item = ItemSerializer(allow_null=True)

    def get_fields(self) -> Fields:
        errors = serializers.DictField(required=False, help_text="Codes, nested like the fields.")
        return {**super().get_fields(), "errors": errors}


class PushResultsSerializer(serializers.Serializer[Any]):
    results = OperationResultSerializer(many=True)


class ChangesSerializer(serializers.Serializer[Any]):
    cursor = serializers.CharField()
    hasMore = serializers.BooleanField()
    business = BusinessSerializer()
    items = ItemSerializer(many=True)
    itemViews = ItemViewsSerializer(many=True)
    pickLists = PickListSerializer(many=True, allow_null=True)
