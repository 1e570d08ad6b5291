import json
from uuid import uuid4

import pytest

from accounts.errors import BusinessInactiveError
from accounts.models import Business
from accounts.tests.factories import MemberFactory
from accounts.tests.helpers import get_error
from stock.documents import build_item_document
from stock.models import Item
from stock.records import load_record
from stock.tests.factories import (
    apply_operation,
    build_create,
    build_delete,
    build_relist,
    build_take_off,
    build_update,
    create_item,
    create_items,
    generate_id,
)
from stock.tests.helpers import (
    get_document,
    list_transitions,
    push_operation,
    push_operations,
    return_item,
    send_push,
)
from sync.services import apply_operations


def test_bad_operations_do_not_block_the_others(member, member_client):
    sold_item = create_item(member, "sold")

    results = push_operations(
        member_client,
        build_create(),
        build_create(ownPrice=0),
        build_create(sold_item.id),
        build_take_off(sold_item.id),
        build_create(),
    )

    outcomes = [result["outcome"] for result in results]
    assert outcomes == ["applied", "rejected", "rejected", "conflict", "applied"]
    assert Item.objects.count() == 3


def test_retried_create_keeps_a_later_price_change(member_client):
    create = build_create(ownPrice=1000)
    update = build_update(create["itemId"], ownPrice=(1000, 900))
    push_operations(member_client, create, update)

    result = push_operation(member_client, create)

    assert (result["outcome"], result["item"]["ownPrice"]) == ("applied", 900)
    assert Item.objects.count() == 1


def test_retried_take_off_and_relist_record_each_event_once(member, member_client):
    item = create_item(member)
    take_off = build_take_off(item.id)
    operations = [take_off, build_relist(item.id, take_off["clientId"])]
    push_operations(member_client, *operations)
    document = get_document(item)

    results = push_operations(member_client, *operations)

    assert [result["item"] for result in results] == [document, document]


def test_client_id_repeated_within_a_push_applies_once(member, member_client):
    take_off = build_take_off(create_item(member).id)

    _, result = push_operations(member_client, take_off, take_off)

    assert list_transitions(result["item"]) == [(None, "listed"), ("listed", "offShelf")]


def test_repeated_client_id_returns_its_first_conflict(member, member_client, marketplace_client):
    item = create_item(member, "sold")
    take_off = build_take_off(item.id)
    push_operation(member_client, take_off)
    return_item(marketplace_client, item)

    result = push_operation(member_client, take_off)

    assert (result["conflict"], result["item"]["status"]) == ("sold", "returned")


def test_repeated_client_id_returns_its_first_rejection(member_client):
    first_result = push_operation(member_client, build_create(materials=[""]))

    result = push_operation(member_client, {**build_create(), "clientId": first_result["clientId"]})

    assert result == first_result
    assert not Item.objects.exists()


def test_client_id_of_another_business_is_a_new_operation(member_client):
    other_operation = build_create()
    apply_operation(MemberFactory(), other_operation)
    operation = {**build_create(), "clientId": other_operation["clientId"]}

    result = push_operation(member_client, operation)

    assert result["item"]["id"] == operation["itemId"]


def test_client_id_that_is_not_a_uuid_rejects_only_its_operation(member_client):
    results = push_operations(member_client, {**build_create(), "clientId": "1"}, build_create())

    assert results[0] == {
        "clientId": "1",
        "outcome": "rejected",
        "errors": {"clientId": ["invalid"]},
        "item": None,
    }
    assert results[1]["outcome"] == "applied"


@pytest.mark.parametrize("body", [None, [], {}, {"operations": None}, {"operations": {}}], ids=repr)
def test_body_without_a_list_of_operations_gets_400(member_client, body):
    response = send_push(member_client, body)

    assert get_error(response) == (400, "validation_error")


@pytest.mark.parametrize("operation", [None, 1, [], {}, {"clientId": None}], ids=repr)
def test_operation_without_a_client_id_fails_the_whole_push(member_client, operation):
    response = send_push(member_client, {"operations": [build_create(), operation]})

    assert response.status_code == 400
    assert not Item.objects.exists()


@pytest.mark.parametrize(("operation_count", "expected_status"), [(0, 200), (100, 200), (101, 400)])
def test_push_holds_at_most_100_operations(member_client, operation_count, expected_status):
    operations = [build_create() for _ in range(operation_count)]

    assert send_push(member_client, {"operations": operations}).status_code == expected_status


def test_suspension_after_authentication_stops_the_push(member):
    Business.objects.update(status="suspended")

    with pytest.raises(BusinessInactiveError):
        apply_operations(member, [build_create()])


def test_create_takes_at_most_12_queries(member_client, django_assert_max_num_queries):
    operations = [build_create() for _ in range(100)]

    with django_assert_max_num_queries(12 * len(operations)):
        push_operations(member_client, *operations)


def test_bulk_take_off_takes_at_most_4_queries_an_item(
    member, member_client, django_assert_max_num_queries
):
    operations = [build_take_off(item_id) for item_id in create_items(member, 20)]

    with django_assert_max_num_queries(4 * len(operations)):
        push_operations(member_client, *operations)


def test_document_matches_the_rows_after_many_operations_in_one_push(business, member_client):
    photo_ids = [generate_id(), generate_id()]
    item_id = uuid4()
    take_off = build_take_off(item_id)

    results = push_operations(
        member_client,
        build_create(item_id, ownPrice=1000, photoIds=photo_ids),
        build_update(item_id, ownPrice=(1000, 900), category=("car", "bag")),
        build_update(item_id, ownPrice=(900, 800), category=("bag", "car")),
        build_create(item_id),
        build_update(item_id, photoIds=(photo_ids, photo_ids[::-1])),
        take_off,
        build_relist(item_id, take_off["clientId"]),
        build_delete(item_id),
    )

    assert results[-1]["item"] == json.loads(build_item_document(load_record(business.id, item_id)))


@pytest.mark.parametrize("state", ["listed", "offShelf", "returned"])
def test_document_matches_the_rows_after_a_take_off(member, member_client, state):
    item = create_item(member, state)

    [result] = push_operations(member_client, build_take_off(item.id))

    assert result["item"] == json.loads(build_item_document(load_record(item.business_id, item.id)))
