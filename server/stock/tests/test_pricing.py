from decimal import Decimal

import pytest
from hypothesis import given, settings, strategies

from stock.limits import MAX_OWN_PRICE
from stock.pricing import calculate_retail_price, format_price


@settings(derandomize=True, deadline=None)
@given(strategies.integers(1, MAX_OWN_PRICE), strategies.integers(0, 10_000))
def test_retail_price_equals_integer_arithmetic_rounded_half_up(own_price, margin_basis_points):
    expected = (own_price * (10_000 + margin_basis_points) + 5_000) // 10_000

    assert calculate_retail_price(own_price, Decimal(margin_basis_points) / 100) == expected


@pytest.mark.parametrize(
    ("amount", "currency", "expected"),
    [
        (11_500_000, "SGD", "SGD 115,000"),
        (123_450, "SGD", "SGD 1,234.50"),
        (1, "SGD", "SGD 0.01"),
        (1000, "JPY", "JPY 1,000"),
        (1250, "KWD", "KWD 1.250"),
    ],
)
def test_price_is_formatted_in_major_units(amount, currency, expected):
    assert format_price(amount, currency) == expected
