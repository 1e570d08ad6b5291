"""Serializer fields that accept only their own JSON type, where DRF's would coerce."""

from datetime import UTC, tzinfo
from decimal import Decimal
from typing import Any

from rest_framework import serializers


class TextField(serializers.CharField):
    """A trimmed JSON string. CharField's validators reject NUL and lone surrogates."""

    def to_internal_value(self, data: Any) -> str:
        if not isinstance(data, str):
            self.fail("invalid")
        return super().to_internal_value(data)


class StrictIntegerField(serializers.IntegerField):
    """A JSON number without a fractional part."""

    def to_internal_value(self, data: Any) -> int:
        if not is_json_number(data):
            self.fail("invalid")
        return super().to_internal_value(data)


class StrictDecimalField(serializers.DecimalField):
    """A JSON number, as a Decimal."""

    def to_internal_value(self, data: Any) -> Decimal:
        if not is_json_number(data):
            self.fail("invalid")
        return super().to_internal_value(data)


class UtcDateTimeField(serializers.DateTimeField):
    """Reads and writes UTC, whatever TIME_ZONE is."""

    def default_timezone(self) -> tzinfo:
        return UTC


def is_json_number(value: Any) -> bool:
    return isinstance(value, int | float) and not isinstance(value, bool)
