from datetime import timedelta

import pytest
from django.utils import timezone

from marketplace.services import update_business
from stock.tests.factories import (
    CAR_DETAILS,
    apply_operation,
    build_create,
    build_update,
    create_item,
    generate_id,
)
from stock.tests.helpers import get_document, push_operation, push_operations


def test_price_change_recalculates_retail_price_with_the_current_margin(member, member_client):
    item = create_item(member, ownPrice=1000)
    update_business(member.business_id, margin_pct=20)

    result = push_operation(member_client, build_update(item.id, ownPrice=(1000, 900)))

    assert (result["item"]["ownPrice"], result["item"]["retailPrice"]) == (900, 1080)


@pytest.mark.parametrize("price_change", [{}, {"ownPrice": (897_500, 897_500)}])
def test_edit_without_a_new_price_keeps_both_prices_after_a_margin_change(
    member, member_client, price_change
):
    item = create_item(member, ownPrice=897_500)
    update_business(member.business_id, margin_pct=20)
    operation = build_update(item.id, condition=("good", "fair"), **price_change)

    document = push_operation(member_client, operation)["item"]

    assert (document["ownPrice"], document["retailPrice"]) == (897_500, 1_032_125)
    assert document["priceEvents"] == []


def test_price_change_is_recorded_with_its_member(member, member_client):
    item = create_item(member, ownPrice=1000)
    acted_at = "2026-01-02T03:04:05.678Z"
    operation = {**build_update(item.id, ownPrice=(1000, 900)), "updatedAt": acted_at}

    result = push_operation(member_client, operation)

    assert result["item"]["priceEvents"] == [
        {"from": 1000, "to": 900, "at": acted_at, "memberEmail": member.email}
    ]


def test_edits_of_different_fields_both_survive(member, member_client):
    item = create_item(member)
    apply_operation(member, build_update(item.id, notes=("", "New tyres")))

    result = push_operation(member_client, build_update(item.id, model=("3", "6")))

    assert (result["item"]["notes"], result["item"]["model"]) == ("New tyres", "6")


def test_edit_of_a_field_changed_since_is_stale_and_applies_nothing(member, member_client):
    item = create_item(member, ownPrice=800)
    document = get_document(item)

    result = push_operation(
        member_client, build_update(item.id, model=("3", "6"), ownPrice=(1000, 900))
    )

    assert (result["outcome"], result["conflict"]) == ("conflict", "stale")
    assert result["item"] == document


@pytest.mark.parametrize("previous_price", [1000, None, "invalid"])
def test_edit_to_the_value_already_held_is_applied_without_a_change(
    member, member_client, previous_price
):
    item = create_item(member, ownPrice=900)
    document = get_document(item)

    result = push_operation(member_client, build_update(item.id, ownPrice=(previous_price, 900)))

    assert (result["outcome"], result["item"]) == ("applied", document)


def test_invalid_previous_value_is_stale(member, member_client):
    item = create_item(member)

    result = push_operation(member_client, build_update(item.id, ownPrice=(0, 900)))

    assert result["conflict"] == "stale"


@pytest.mark.parametrize(
    "change",
    [
        {"materials": (["Gold", "Silk"], ["Gold"])},
        {"carDetails": ({**CAR_DETAILS, "regMonth": "2020-01"}, {**CAR_DETAILS, "mileageKm": 1})},
    ],
)
def test_lists_and_details_compare_whole(member, member_client, change):
    item = create_item(member, materials=["Silk", "Gold"])

    assert push_operation(member_client, build_update(item.id, **change))["conflict"] == "stale"


@pytest.mark.parametrize(
    "change",
    [
        {"brand": (" Mazda ", "Honda")},
        {"createdAt": ("2026-01-01T08:00:00+08:00", "2025-12-01T00:00:00Z")},
    ],
)
def test_equivalent_previous_value_is_not_stale(member, member_client, change):
    item = create_item(member, createdAt="2026-01-01T00:00:00.000Z")

    assert push_operation(member_client, build_update(item.id, **change))["outcome"] == "applied"


def test_created_at_edit_from_a_phone_with_a_fast_clock_is_not_stale(member_client):
    phone_time = (timezone.now() + timedelta(days=1)).isoformat()
    create = build_create(createdAt=phone_time)
    update = build_update(create["itemId"], createdAt=(phone_time, "2026-01-01T00:00:00.000Z"))

    _, result = push_operations(member_client, create, update)

    assert result["item"]["createdAt"] == "2026-01-01T00:00:00.000Z"


def test_field_without_a_previous_value_is_rejected(member, member_client):
    item = create_item(member)
    operation = {**build_update(item.id, model=("3", "6")), "previousFields": {}}

    result = push_operation(member_client, operation)

    assert result["errors"] == {"previousFields": {"model": ["required"]}}


def test_rejected_edit_returns_the_unchanged_item(member, member_client):
    item = create_item(member, ownPrice=1000)
    document = get_document(item)

    result = push_operation(member_client, build_update(item.id, ownPrice=(1000, 0)))

    assert (result["errors"], result["item"]) == ({"ownPrice": ["min_value"]}, document)


def test_retail_price_and_status_cannot_be_edited(member, member_client):
    item = create_item(member)
    document = get_document(item)
    operation = build_update(item.id, retailPrice=(11_500_000, 1), status=("listed", "sold"))

    assert push_operation(member_client, operation)["item"] == document


@pytest.mark.parametrize("status", ["offShelf", "returned"])
def test_edit_keeps_the_status(member, member_client, status):
    item = create_item(member, status)

    result = push_operation(member_client, build_update(item.id, model=("3", "6")))

    assert (result["item"]["model"], result["item"]["status"]) == ("6", status)


def test_partial_car_details_are_rejected(member, member_client):
    item = create_item(member)
    operation = build_update(item.id, carDetails=(CAR_DETAILS, {"mileageKm": 1}))

    result = push_operation(member_client, operation)

    assert result["errors"] == {"carDetails": {"regMonth": ["required"], "coeExpiry": ["required"]}}


def test_edited_details_survive_a_later_edit(member, member_client):
    item = create_item(member)
    car_details = {**CAR_DETAILS, "mileageKm": 0}
    apply_operation(member, build_update(item.id, carDetails=(CAR_DETAILS, car_details)))

    result = push_operation(member_client, build_update(item.id, model=("3", "6")))

    assert result["item"]["carDetails"] == car_details


def test_category_change_clears_details_that_no_longer_apply(member, member_client):
    item = create_item(member)

    document = push_operation(member_client, build_update(item.id, category=("car", "bag")))["item"]

    assert (document["carDetails"], document["luxuryDetails"]) == (None, {"boxContents": []})


def test_category_change_to_car_needs_car_details(member, member_client):
    item = create_item(member, category="bag", ownPrice=1000)
    operation = build_update(item.id, category=("bag", "car"), ownPrice=(1000, 900))

    result = push_operation(member_client, operation)

    assert result["errors"] == {"carDetails": ["required"]}
    assert not item.price_events.exists()


def test_photos_are_added_removed_and_reordered_with_their_blobs(member, member_client):
    uploaded_id, removed_id, added_id = generate_id(), generate_id(), generate_id()
    item = create_item(member, photoIds=[uploaded_id, removed_id])
    blob_key = item.photos.first().blob_key
    operation = build_update(item.id, photoIds=([uploaded_id, removed_id], [added_id, uploaded_id]))

    photos = push_operation(member_client, operation)["item"]["photos"]

    assert [(photo["id"], photo["blobKey"]) for photo in photos] == [
        (added_id, None),
        (uploaded_id, blob_key),
    ]


def test_edit_cannot_take_the_photo_of_another_item(member, member_client):
    own_id, other_id = generate_id(), generate_id()
    item = create_item(member, photoIds=[own_id])
    create_item(member, photoIds=[other_id])

    result = push_operation(member_client, build_update(item.id, photoIds=([own_id], [other_id])))

    assert result["errors"] == {"photoIds": ["unique"]}
