import pytest
from django.contrib.admin.models import LogEntry

from marketplace.admin.formatting import get_admin_url
from marketplace.tests.admin.helpers import (
    get_form_errors,
    get_message,
    reload_record,
    submit_action,
)
from stock.tests.factories import ORDER_ID, create_item

MONDAY = "2026-03-02"


def submit_sale(client, item, order_id=ORDER_ID):
    return submit_action(
        client, item, "record-sale", order_id=order_id, retail_price=item.retail_price
    )


@pytest.mark.parametrize(
    ("state", "expected_slugs"),
    [
        ("listed", ["record-sale", "enter-views"]),
        ("sold", ["record-return", "enter-views"]),
        ("uploading", ["enter-views"]),
        ("offShelf", ["enter-views"]),
        ("returned", ["enter-views"]),
        ("deleted", []),
    ],
)
def test_page_offers_the_actions_of_the_state(admin_client, member, state, expected_slugs):
    response = admin_client.get(get_admin_url(create_item(member, state)))

    assert [action["slug"] for action in response.context["actions"]] == expected_slugs


def test_sale_reaches_the_phone(admin_client, member, member_client):
    item = create_item(member)
    cursor = member_client.get("/sync").json()["cursor"]

    submit_sale(admin_client, item)

    [synced_item] = member_client.get("/sync", {"since": cursor}).json()["items"]
    assert synced_item["status"] == "sold"


def test_sale_is_logged_with_the_operator(admin_client, admin_user, member):
    submit_sale(admin_client, create_item(member), order_id="A-7")

    entry = LogEntry.objects.get()
    assert entry.user == admin_user
    assert entry.change_message == "Recorded the sale of order A-7 at SGD 115,000."


@pytest.mark.parametrize("typed_order_id", [" A-7 ", "Ａ－７", "\u202aA-7\u202c"])
def test_sale_is_stored_under_the_normalized_order_id(admin_client, member, typed_order_id):
    item = create_item(member)

    submit_sale(admin_client, item, typed_order_id)

    assert item.sales.get().order_id == "A-7"


@pytest.mark.parametrize("state", ["offShelf", "sold", "uploading", "deleted"])
def test_sale_of_an_invisible_item_is_refused(admin_client, member, state):
    item = create_item(member, state)

    response = submit_sale(admin_client, item, order_id="A-7")

    assert get_message(response).startswith("Nothing was changed")
    assert not item.sales.filter(order_id="A-7").exists()


def test_sale_at_an_outdated_price_is_refused(admin_client, member):
    item = create_item(member)

    response = submit_action(admin_client, item, "record-sale", order_id="A-7", retail_price=1)

    assert "changed the price" in get_form_errors(response)
    assert reload_record(item).status == "listed"


def test_sale_under_a_returned_order_is_refused(admin_client, member):
    item = create_item(member, "relisted")

    response = submit_sale(admin_client, item)

    assert "already returned" in get_form_errors(response)


def test_return_changes_the_status(admin_client, member):
    item = create_item(member, "sold")

    submit_action(admin_client, item, "record-return", order_id=ORDER_ID)

    assert reload_record(item).status == "returned"


def test_return_of_an_earlier_order_is_refused(admin_client, member):
    item = create_item(member, "sold")

    response = submit_action(admin_client, item, "record-return", order_id="earlier-order")

    assert "another order" in get_form_errors(response)
    assert reload_record(item).status == "sold"


@pytest.mark.time_machine("2026-03-01T16:30:00Z")  # Monday 00:30 in Singapore.
class TestEnterViews:
    @pytest.mark.parametrize("typed_total", ["1200", "1,200", "1 200", "１２００"])
    def test_total_reaches_the_phone(self, admin_client, member, member_client, typed_total):
        item = create_item(member)

        submit_action(admin_client, item, "enter-views", week_start=MONDAY, total=typed_total)

        assert member_client.get("/sync").json()["itemViews"] == [
            {"itemId": str(item.id), "weekStart": MONDAY, "count": 1200}
        ]

    @pytest.mark.parametrize("total", ["", "-1", "1.5", "1,2", "1.000", "2147483648"])
    def test_invalid_total_is_refused(self, admin_client, member, total):
        item = create_item(member)

        response = submit_action(admin_client, item, "enter-views", week_start=MONDAY, total=total)

        assert list(response.context["form"].errors) == ["total"]
