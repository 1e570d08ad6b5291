import json
from decimal import Decimal

import pytest
from django.conf import settings

from accounts.tests.factories import MemberFactory
from stock.models import Item
from stock.tests.factories import CAR_DETAILS, build_create, create_item
from stock.tests.helpers import push_operation, push_operations

# The app's tests run the same table.
RULES = json.loads((settings.BASE_DIR.parent / "dev/cases/itemRules.json").read_bytes())

JSON_VALUES = [None, True, -1, 1.5, 10**40, "", "\x00", "\ud83d", [], [None], [[]], {}, {"a": {}}]


def get_case_name(case):
    return case["name"]


@pytest.mark.parametrize("case", RULES["retailPriceCases"], ids=get_case_name)
def test_shared_retail_price_case(db, case):
    member = MemberFactory(business__margin_pct=Decimal(str(case["marginPct"])))

    item = create_item(member, "uploading", ownPrice=case["ownPrice"])

    assert item.retail_price == case["expectedRetailPrice"]


@pytest.mark.parametrize("case", RULES["validationCases"], ids=get_case_name)
def test_shared_validation_case(member_client, time_machine, case):
    time_machine.move_to(RULES["now"])
    fields = {**RULES["baseFields"][case["base"]], **case["overrides"]}

    result = push_operation(member_client, build_create(**fields))

    assert result.get("errors", {}) == case["expectedErrors"]


@pytest.mark.parametrize(
    ("name", "value", "expected_errors"),
    [
        ("ownPrice", True, ["invalid"]),
        ("ownPrice", 19.99, ["invalid"]),
        ("ownPrice", "100", ["invalid"]),
        ("ownPrice", 1e300, ["invalid"]),
        ("ownPrice", 10**40, ["max_value"]),
        ("brand", 911, ["invalid"]),
        ("brand", "Maz\x00da", ["null_characters_not_allowed"]),
        ("notes", "cut off \ud83d", ["surrogate_characters_not_allowed"]),
        ("materials", "Silk", ["not_a_list"]),
        ("materials", [" "], {"0": ["blank"]}),
        ("photoIds", [1], {"0": ["invalid"]}),
        ("carDetails", None, ["required"]),
        ("carDetails", [], {"nonFieldErrors": ["invalid"]}),
        ("luxuryDetails", {"boxContents": [0] * 7}, {"boxContents": ["max_length"]}),
        ("createdAt", "yesterday", ["invalid"]),
        ("createdAt", "0001-01-01T00:00:00Z", ["min_value"]),
        ("createdAt", "9999-12-31T23:59:59-12:00", ["overflow"]),
    ],
    ids=ascii,
)
def test_invalid_field_is_rejected_and_stores_nothing(member_client, name, value, expected_errors):
    result = push_operation(member_client, build_create(**{name: value}))

    assert (result["outcome"], result["errors"]) == ("rejected", {name: expected_errors})
    assert result["item"] is None
    assert not Item.objects.exists()


@pytest.mark.parametrize(
    ("name", "value", "expected_code"),
    [
        ("regMonth", "0001-01", "invalid"),
        ("regMonth", "2021-8", "invalid"),
        ("regMonth", "２０２１-08", "invalid"),
        ("regMonth", "9999-12", "max_value"),
        ("coeExpiry", "2031-02-30", "invalid"),
        ("coeExpiry", "2031-08-14T00:00:00Z", "invalid"),
        ("coeExpiry", "0999-01-01", "min_value"),
        ("mileageKm", 1.5, "invalid"),
    ],
)
def test_invalid_car_field_is_rejected(member_client, name, value, expected_code):
    result = push_operation(member_client, build_create(carDetails={**CAR_DETAILS, name: value}))

    assert result["errors"] == {"carDetails": {name: [expected_code]}}


def test_any_later_coe_expiry_is_valid(member_client):
    car_details = {**CAR_DETAILS, "coeExpiry": "9999-12-31"}

    result = push_operation(member_client, build_create(carDetails=car_details))

    assert result["item"]["carDetails"] == car_details


@pytest.mark.parametrize(
    ("now", "expected_outcome"),
    [("2027-01-31T09:59:00Z", "rejected"), ("2027-01-31T10:00:00Z", "applied")],
)
def test_reg_month_is_valid_once_it_has_begun_in_any_time_zone(
    member_client, time_machine, now, expected_outcome
):
    time_machine.move_to(now, tick=False)
    operation = build_create(carDetails={**CAR_DETAILS, "regMonth": "2027-02"})

    assert push_operation(member_client, operation)["outcome"] == expected_outcome


@pytest.mark.parametrize(
    "name", ["category", "brand", "model", "condition", "ownPrice", "carDetails", "photoIds"]
)
def test_missing_required_field_is_rejected(member_client, name):
    operation = build_create()
    del operation["fields"][name]

    assert push_operation(member_client, operation)["errors"] == {name: ["required"]}


@pytest.mark.parametrize("name", ["type", "itemId", "updatedAt", "fields"])
def test_any_wrong_json_value_in_an_operation_is_rejected(member_client, name):
    operations = [{**build_create(), name: value} for value in JSON_VALUES]

    results = push_operations(member_client, *operations)

    assert {result["outcome"] for result in results} == {"rejected"}


@pytest.mark.parametrize(
    "name", ["category", "brand", "condition", "ownPrice", "carDetails", "photoIds", "createdAt"]
)
def test_any_wrong_json_value_in_a_field_is_rejected(member_client, name):
    operations = [build_create(**{name: value}) for value in JSON_VALUES]

    results = push_operations(member_client, *operations)

    assert [list(result["errors"]) for result in results] == [[name]] * len(JSON_VALUES)
