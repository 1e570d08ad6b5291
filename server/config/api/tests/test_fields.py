from decimal import Decimal

import pytest
from rest_framework import serializers

from config.api.errors import get_error_codes
from config.api.fields import StrictDecimalField, StrictIntegerField, TextField

DECIMAL_FIELD = StrictDecimalField(max_digits=5, decimal_places=2)


def get_validation_codes(field, value):
    with pytest.raises(serializers.ValidationError) as error:
        field.run_validation(value)
    return get_error_codes(error.value.detail)


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        (TextField(), " 爱马仕 👜\n", "爱马仕 👜"),
        (StrictIntegerField(), 5, 5),
        (StrictIntegerField(), 5.0, 5),
        (DECIMAL_FIELD, 12.35, Decimal("12.35")),
    ],
)
def test_field_accepts_its_json_type(field, value, expected):
    assert field.run_validation(value) == expected


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        (TextField(), 5, "invalid"),
        (TextField(), "a\0b", "null_characters_not_allowed"),
        (TextField(), "\ud83d", "surrogate_characters_not_allowed"),
        (StrictIntegerField(), "5", "invalid"),
        (StrictIntegerField(), True, "invalid"),
        (StrictIntegerField(), 5.5, "invalid"),
        (StrictIntegerField(), float("inf"), "invalid"),
        (DECIMAL_FIELD, "12.35", "invalid"),
        (DECIMAL_FIELD, float("inf"), "invalid"),
    ],
)
def test_field_rejects_other_values(field, value, expected_code):
    assert get_validation_codes(field, value) == [expected_code]


def test_error_codes_are_nested_like_the_fields():
    field = serializers.DictField(child=serializers.ListField(child=TextField()))

    assert get_validation_codes(field, {"materials": ["Gold", ""]}) == {
        "materials": {"1": ["blank"]}
    }
