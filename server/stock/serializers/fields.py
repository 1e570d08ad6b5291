import re
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from rest_framework import serializers

from config.api.converters import CaseInsensitiveUUIDConverter
from config.api.fields import UtcDateTimeField

Fields = dict[str, serializers.Field[Any, Any, Any, Any]]

EARLIEST_TIMESTAMP = datetime(1900, 1, 1, tzinfo=UTC)
UUID_PATTERN = re.compile(CaseInsensitiveUUIDConverter.regex)


class StrictUUIDField(serializers.UUIDField):
    """A hyphenated UUID string. DRF's field also accepts integers and booleans."""

    def to_internal_value(self, data: Any) -> UUID:
        return parse_uuid(data) or self.fail("invalid")


class TimestampField(UtcDateTimeField):
    default_error_messages = {"min_value": "Ensure this time is not before the year 1900."}

    def to_internal_value(self, value: Any) -> datetime:
        timestamp = super().to_internal_value(value)
        if timestamp < EARLIEST_TIMESTAMP:
            self.fail("min_value")
        return timestamp


def parse_uuid(value: object) -> UUID | None:
    return UUID(value) if isinstance(value, str) and UUID_PATTERN.fullmatch(value) else None
