import pytest

from accounts.tests.factories import MemberFactory
from stock.tests.factories import (
    apply_operation,
    build_delete,
    build_relist,
    build_take_off,
    build_update,
    create_item,
    generate_id,
)
from stock.tests.helpers import (
    get_document,
    get_last_event_id,
    list_transitions,
    push_operation,
    push_operations,
)


def build_model_update(item_id):
    return build_update(item_id, model=("3", "6"))


def build_stale_relist(item_id):
    return build_relist(item_id, generate_id())


OPERATION_BUILDERS = [build_model_update, build_take_off, build_stale_relist, build_delete]


def test_take_off_records_an_event_with_the_client_id(member, member_client):
    item = create_item(member)
    operation = {**build_take_off(item.id), "updatedAt": "1970-01-01T00:00:00.000Z"}

    document = push_operation(member_client, operation)["item"]

    assert document["status"] == "offShelf"
    assert document["statusEvents"][-1] == {
        "id": operation["clientId"],
        "from": "listed",
        "to": "offShelf",
        "at": "1970-01-01T00:00:00.000Z",
        "actor": "merchant",
        "memberEmail": member.email,
    }


@pytest.mark.parametrize("status", ["offShelf", "returned"])
def test_take_off_of_an_unlisted_item_appends_an_event_with_a_server_id(
    member, member_client, status
):
    operation = build_take_off(create_item(member, status).id)

    result = push_operation(member_client, operation)

    assert result["outcome"] == "applied"
    assert list_transitions(result["item"])[-1] == (status, status)
    assert result["item"]["statusEvents"][-1]["id"] != operation["clientId"]


@pytest.mark.parametrize(
    ("status", "expected_status"), [("offShelf", "listed"), ("returned", "offShelf")]
)
def test_relist_moves_one_status(member, member_client, status, expected_status):
    item = create_item(member, status)

    result = push_operation(member_client, build_relist(item.id, get_last_event_id(item)))

    assert result["item"]["status"] == expected_status
    assert list_transitions(result["item"])[-1] == (status, expected_status)


def test_relist_renews_listed_at_but_not_created_at(member, member_client, time_machine):
    time_machine.move_to("2027-01-01T00:00:00Z", tick=False)
    item = create_item(member, "offShelf")
    time_machine.move_to("2027-02-01T00:00:00Z", tick=False)

    document = push_operation(member_client, build_relist(item.id, get_last_event_id(item)))["item"]

    assert document["createdAt"] == "2027-01-01T00:00:00.000Z"
    assert document["listedAt"] == "2027-02-01T00:00:00.000Z"


def test_relist_of_a_listed_item_changes_nothing(member, member_client):
    item = create_item(member)
    document = get_document(item)

    result = push_operation(member_client, build_stale_relist(item.id))

    assert (result["outcome"], result["item"]) == ("applied", document)


def test_offline_take_off_and_undo_both_apply(member, member_client):
    take_off = build_take_off(create_item(member).id)
    undo = build_relist(take_off["itemId"], take_off["clientId"])

    results = push_operations(member_client, take_off, undo)

    assert [result["item"]["status"] for result in results] == ["offShelf", "listed"]


def test_undo_cannot_reverse_a_later_take_off_by_a_colleague(member, member_client):
    item = create_item(member, "offShelf")
    undo = build_relist(item.id, get_last_event_id(item))
    apply_operation(MemberFactory(business=member.business), build_take_off(item.id))

    result = push_operation(member_client, undo)

    assert (result["conflict"], result["item"]["status"]) == ("stale", "offShelf")


def test_undo_cannot_reverse_an_earlier_take_off_by_a_colleague(member, member_client):
    item = create_item(MemberFactory(business=member.business), "offShelf")
    take_off = build_take_off(item.id)
    undo = build_relist(item.id, take_off["clientId"])

    _, result = push_operations(member_client, take_off, undo)

    assert (result["conflict"], result["item"]["status"]) == ("stale", "offShelf")


@pytest.mark.parametrize("status", ["listed", "offShelf"])
def test_delete_leaves_the_item_off_shelf_and_deleted(member, member_client, status):
    item = create_item(member, status)

    document = push_operation(member_client, build_delete(item.id))["item"]

    assert (document["deleted"], document["status"]) == (True, "offShelf")
    assert list_transitions(document) == [(None, "listed"), ("listed", "offShelf")]


def test_delete_of_a_deleted_item_changes_nothing(member, member_client):
    item = create_item(member, "deleted")
    document = get_document(item)

    result = push_operation(member_client, build_delete(item.id))

    assert (result["outcome"], result["item"]) == ("applied", document)


@pytest.mark.parametrize("relist_count", [0, 1, 2])
def test_delete_of_an_item_that_was_ever_sold_returns_sold_conflict(
    member, member_client, relist_count
):
    item = create_item(member, "returned")
    for _ in range(relist_count):
        apply_operation(member, build_relist(item.id, get_last_event_id(item)))

    result = push_operation(member_client, build_delete(item.id))

    assert (result["conflict"], result["item"]["deleted"]) == ("sold", False)


@pytest.mark.parametrize("build_operation", OPERATION_BUILDERS)
def test_operation_on_a_sold_item_returns_sold_conflict(member, member_client, build_operation):
    item = create_item(member, "sold")
    document = get_document(item)

    result = push_operation(member_client, build_operation(item.id))

    assert (result["outcome"], result["conflict"], result["item"]) == ("conflict", "sold", document)


@pytest.mark.parametrize(
    "build_operation", [build_model_update, build_take_off, build_stale_relist]
)
def test_operation_on_a_deleted_item_returns_deleted_conflict(
    member, member_client, build_operation
):
    item = create_item(member, "deleted")
    document = get_document(item)

    result = push_operation(member_client, build_operation(item.id))

    assert (result["conflict"], result["item"]) == ("deleted", document)


@pytest.mark.parametrize("build_operation", OPERATION_BUILDERS)
def test_item_of_another_business_is_rejected_like_an_unknown_one(member_client, build_operation):
    other_item = create_item(MemberFactory())

    results = push_operations(
        member_client, build_operation(other_item.id), build_operation(generate_id())
    )

    assert [(result["outcome"], result["errors"], result["item"]) for result in results] == [
        ("rejected", {"itemId": ["does_not_exist"]}, None)
    ] * 2
