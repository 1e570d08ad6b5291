from unittest.mock import ANY

import pytest

from accounts.tests.factories import MemberFactory
from stock.tests.factories import (
    CAR_DETAILS,
    build_create,
    create_item,
    generate_id,
)
from stock.tests.helpers import get_document, push_operation

NOW = "2027-01-15T04:00:00.000Z"
YESTERDAY = "2027-01-14T04:00:00.123Z"


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    time_machine.move_to(NOW, tick=False)


def test_create_returns_the_whole_listed_item(member, member_client):
    operation = {**build_create(), "updatedAt": YESTERDAY}

    result = push_operation(member_client, operation)

    assert result == {"clientId": operation["clientId"], "outcome": "applied", "item": ANY}
    [photo_id] = operation["fields"]["photoIds"]
    assert result["item"] == {
        "id": operation["itemId"],
        "revision": 1,
        "category": "car",
        "brand": "Mazda",
        "model": "3",
        "materials": [],
        "condition": "good",
        "ownPrice": 10_000_000,
        "retailPrice": 11_500_000,
        "status": "listed",
        "deleted": False,
        "stockReference": "",
        "notes": "",
        "createdAt": YESTERDAY,
        "listedAt": NOW,
        "soldAt": None,
        "returnedAt": None,
        "updatedAt": YESTERDAY,
        "carDetails": CAR_DETAILS,
        "luxuryDetails": None,
        "photos": [{"id": photo_id, "blobKey": None, "width": 1600, "height": 1600}],
        "statusEvents": [
            {
                "id": operation["clientId"],
                "from": None,
                "to": "listed",
                "at": YESTERDAY,
                "actor": "merchant",
                "memberEmail": member.email,
            }
        ],
        "priceEvents": [],
    }


@pytest.mark.parametrize(
    ("created_at", "expected"),
    [
        ("2026-11-01T02:00:00.000Z", "2026-11-01T02:00:00.000Z"),
        ("2026-11-01T10:00:00+08:00", "2026-11-01T02:00:00.000Z"),
        ("2026-11-01T02:00:00.123456Z", "2026-11-01T02:00:00.123456Z"),
        ("2027-06-01T00:00:00Z", NOW),
        ("9999-12-31T23:59:59Z", NOW),
    ],
)
def test_created_at_is_stored_in_utc_and_never_in_the_future(member_client, created_at, expected):
    result = push_operation(member_client, build_create(createdAt=created_at))

    assert result["item"]["createdAt"] == expected


def test_future_updated_at_is_stored_as_now(member_client):
    operation = {**build_create(), "updatedAt": "2030-01-01T00:00:00Z"}

    item = push_operation(member_client, operation)["item"]

    assert {item["createdAt"], item["updatedAt"], item["statusEvents"][0]["at"]} == {NOW}


def test_retail_price_and_status_from_a_phone_are_ignored(member_client):
    item = push_operation(member_client, build_create(retailPrice=1, status="sold"))["item"]

    assert (item["retailPrice"], item["status"]) == (11_500_000, "listed")


def test_text_is_trimmed(member_client):
    operation = build_create(brand=" 马自达\u3000", materials=[" Silk "], notes="\na\nb\n")

    item = push_operation(member_client, operation)["item"]

    assert (item["brand"], item["materials"], item["notes"]) == ("马自达", ["Silk"], "a\nb")


@pytest.mark.parametrize(
    ("category", "expected_car_details", "expected_luxury_details"),
    [
        ("car", CAR_DETAILS, None),
        ("bag", None, {"boxContents": ["box"]}),
        ("jewellery", None, {"boxContents": ["box"]}),
        ("watch", None, None),
        ("other", None, None),
    ],
)
def test_details_that_do_not_fit_the_category_are_null(
    member_client, category, expected_car_details, expected_luxury_details
):
    operation = build_create(category=category, luxuryDetails={"boxContents": ["box"]})

    item = push_operation(member_client, operation)["item"]

    assert item["carDetails"] == expected_car_details
    assert item["luxuryDetails"] == expected_luxury_details


def test_bag_without_luxury_details_has_empty_box_contents(member_client):
    result = push_operation(member_client, build_create(category="bag"))

    assert result["item"]["luxuryDetails"] == {"boxContents": []}


def test_repeated_box_content_is_stored_once(member_client):
    operation = build_create(category="bag", luxuryDetails={"boxContents": ["box", "cards", "box"]})

    result = push_operation(member_client, operation)

    assert result["item"]["luxuryDetails"] == {"boxContents": ["box", "cards"]}


@pytest.mark.parametrize("state", ["listed", "sold", "deleted"])
def test_create_on_a_used_item_id_is_rejected(member, member_client, state):
    item = create_item(member, state)
    document = get_document(item)

    result = push_operation(member_client, build_create(item.id, brand="Honda"))

    assert (result["outcome"], result["errors"]) == ("rejected", {"itemId": ["unique"]})
    assert result["item"] == document


@pytest.mark.parametrize("category", ["car", "watch"])
def test_create_on_another_business_item_id_does_not_change_that_item(member_client, category):
    other_item = create_item(MemberFactory())
    document = get_document(other_item)

    result = push_operation(member_client, build_create(other_item.id, category=category))

    assert (result["outcome"], result["item"]) == ("rejected", None)
    assert get_document(other_item) == document
    assert (other_item.photos.count(), other_item.status_events.count()) == (1, 1)


def test_photo_id_repeated_within_an_item_is_rejected(member_client):
    photo_id = generate_id()

    result = push_operation(member_client, build_create(photoIds=[photo_id, photo_id.upper()]))

    assert result["errors"] == {"photoIds": ["unique"]}


def test_photo_id_of_another_item_is_rejected(member, member_client):
    photo_id = generate_id()
    create_item(member, photoIds=[photo_id])

    result = push_operation(member_client, build_create(photoIds=[photo_id]))

    assert result["errors"] == {"photoIds": ["unique"]}


def test_photo_id_of_another_business_is_a_new_photo(member_client):
    photo_id = generate_id()
    create_item(MemberFactory(), photoIds=[photo_id])

    result = push_operation(member_client, build_create(photoIds=[photo_id]))

    assert result["item"]["photos"][0]["blobKey"] is None
