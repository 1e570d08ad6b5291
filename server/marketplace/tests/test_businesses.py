import pytest

from accounts.tests.factories import BusinessFactory, MemberFactory
from accounts.tests.helpers import get_error
from stock.selectors import list_visible_items
from stock.tests.factories import build_create, build_relist, create_item, create_items
from stock.tests.helpers import (
    get_document,
    get_last_event_id,
    pull_page,
    push_operation,
    send_push,
)


def patch_business(client, business, **body):
    return client.patch(f"/marketplace/businesses/{business.id}", body)


def test_activation_with_a_margin_returns_the_active_business(marketplace_client):
    business = BusinessFactory(pending=True)

    body = patch_business(marketplace_client, business, status="active", marginPct=12.5).json()

    assert (body["id"], body["status"], body["marginPct"]) == (str(business.id), "active", 12.5)


def test_activation_without_a_margin_gets_400(marketplace_client):
    response = patch_business(marketplace_client, BusinessFactory(pending=True), status="active")

    assert (response.status_code, response.json()["errors"]) == (400, {"marginPct": ["required"]})


def test_activation_of_a_duplicate_registration_number_gets_409(marketplace_client, business):
    duplicate = BusinessFactory(pending=True, registration_no=business.registration_no)

    response = patch_business(marketplace_client, duplicate, status="active", marginPct=15)

    assert get_error(response) == (409, "duplicate_registration")


def test_unknown_business_gets_404(marketplace_client):
    response = patch_business(marketplace_client, BusinessFactory.build(), marginPct=1)

    assert get_error(response) == (404, "not_found")


def test_body_without_status_or_margin_gets_400(marketplace_client, business):
    response = patch_business(marketplace_client, business, margin=20)

    assert response.json()["errors"] == {"nonFieldErrors": ["required"]}


@pytest.mark.parametrize("margin_pct", [0, 0.01, 33.33, 100])
def test_margin_from_0_to_100_is_stored(marketplace_client, business, margin_pct):
    response = patch_business(marketplace_client, business, marginPct=margin_pct)

    assert response.json()["marginPct"] == margin_pct


@pytest.mark.parametrize("margin_pct", [-1, 100.01, 12.345, 1e300, 1e-300, "15", True, None])
def test_invalid_margin_gets_400(marketplace_client, business, margin_pct):
    response = patch_business(marketplace_client, business, marginPct=margin_pct)

    assert (response.status_code, list(response.json()["errors"])) == (400, ["marginPct"])


def test_new_margin_reprices_nothing(marketplace_client, member):
    item = create_item(member)
    document = get_document(item)

    patch_business(marketplace_client, member.business, marginPct=20)

    assert get_document(item) == document


def test_suspension_stops_writes(marketplace_client, member_client, business):
    patch_business(marketplace_client, business, status="suspended")

    response = send_push(member_client, {"operations": [build_create()]})

    assert get_error(response) == (403, "business_inactive")


@pytest.mark.parametrize("status", ["suspended", "rejected", "pending"])
def test_items_stay_off_shelf_after_a_reactivation(marketplace_client, member, status):
    create_item(member)
    other_item = create_item(MemberFactory())
    patch_business(marketplace_client, member.business, status=status)

    patch_business(marketplace_client, member.business, status="active")

    assert list(list_visible_items()) == [other_item]


@pytest.mark.parametrize("item_status", ["offShelf", "returned"])
def test_relist_queued_before_a_suspension_is_stale(
    marketplace_client, member, member_client, item_status
):
    item = create_item(member, item_status)
    relist = build_relist(item.id, get_last_event_id(item))
    patch_business(marketplace_client, member.business, status="suspended")
    patch_business(marketplace_client, member.business, status="active")

    assert push_operation(member_client, relist)["conflict"] == "stale"


def test_repeated_suspension_changes_no_item(marketplace_client, member):
    item = create_item(member)
    patch_business(marketplace_client, member.business, status="suspended")
    document = get_document(item)

    patch_business(marketplace_client, member.business, status="suspended")

    assert get_document(item) == document


def test_take_offs_of_a_suspension_reach_the_phone(
    marketplace_client, member, member_client, monkeypatch
):
    monkeypatch.setattr("stock.services.statuses.TAKE_OFF_BATCH_SIZE", 2)
    create_items(member, 3)
    create_item(member, "sold")
    cursor = pull_page(member_client)["cursor"]
    patch_business(marketplace_client, member.business, status="suspended")
    patch_business(marketplace_client, member.business, status="active")

    items = pull_page(member_client, cursor)["items"]

    last_changes = [(item["status"], item["statusEvents"][-1]["actor"]) for item in items]
    assert last_changes == [("offShelf", "marketplace")] * 3
