from uuid import uuid4

import pytest

from accounts.models import OutboxMail
from accounts.tests.factories import MemberFactory
from accounts.tests.helpers import get_error
from marketplace.services import update_business
from stock.models import Item
from stock.tests.factories import apply_operation, build_update, create_item
from stock.tests.helpers import (
    get_document,
    list_transitions,
    pull_page,
    return_item,
    sell_item,
)

UNKNOWN_ITEM = Item(id=uuid4(), retail_price=1)


class TestSale:
    def test_sale_returns_the_new_status(self, member, marketplace_client):
        response = sell_item(marketplace_client, create_item(member))

        assert (response.status_code, response.json()) == (200, {"status": "sold"})

    def test_sale_reaches_the_phone(self, member, member_client, marketplace_client):
        item = create_item(member)
        cursor = pull_page(member_client)["cursor"]

        sell_item(marketplace_client, item)

        [document] = pull_page(member_client, cursor)["items"]
        event = document["statusEvents"][-1]
        assert (event["to"], event["actor"], event["memberEmail"]) == ("sold", "marketplace", None)
        assert (document["status"], document["soldAt"]) == ("sold", event["at"])

    @pytest.mark.parametrize("state", ["uploading", "offShelf", "sold", "returned", "deleted"])
    def test_hidden_item_cannot_be_sold(self, member, marketplace_client, state):
        response = sell_item(marketplace_client, create_item(member, state), "order-2")

        assert get_error(response) == (409, "not_listed")

    def test_unknown_item_cannot_be_sold(self, marketplace_client):
        assert get_error(sell_item(marketplace_client, UNKNOWN_ITEM)) == (409, "not_listed")

    def test_sale_at_an_outdated_price_is_refused(self, member, marketplace_client):
        item = create_item(member, ownPrice=1000)
        apply_operation(member, build_update(item.id, ownPrice=(1000, 2000)))

        response = sell_item(marketplace_client, item, retailPrice=1150)

        assert get_error(response) == (409, "price_changed")
        assert get_document(item)["status"] == "listed"

    def test_one_order_can_hold_several_items(self, member, marketplace_client):
        create_item(member, "sold")

        assert sell_item(marketplace_client, create_item(member)).json() == {"status": "sold"}

    def test_relisted_item_sells_under_a_new_order(self, member, marketplace_client):
        item = create_item(member, "relisted")

        assert sell_item(marketplace_client, item, "order-2").json() == {"status": "sold"}

    @pytest.mark.parametrize(
        "overrides",
        [
            {"orderId": ""},
            {"orderId": "\x00"},
            {"orderId": "1" * 201},
            {"retailPrice": None},
            {"retailPrice": True},
            {"retailPrice": "11500000"},
        ],
    )
    def test_invalid_body_gets_400(self, marketplace_client, overrides):
        response = sell_item(marketplace_client, UNKNOWN_ITEM, **overrides)

        assert (response.status_code, response.json()["errors"].keys()) == (400, overrides.keys())


class TestReturn:
    def test_return_moves_a_sold_item_to_returned(self, member, marketplace_client):
        item = create_item(member, "sold")

        response = return_item(marketplace_client, item)

        document = get_document(item)
        assert response.json() == {"status": "returned"}
        assert list_transitions(document)[-1] == ("sold", "returned")
        assert document["returnedAt"] == document["statusEvents"][-1]["at"]

    @pytest.mark.parametrize("status", ["listed", "sold", "returned"])
    def test_return_under_another_order_is_refused(self, member, marketplace_client, status):
        response = return_item(marketplace_client, create_item(member, status), "order-2")

        assert get_error(response) == (409, "not_sold")

    def test_unknown_item_cannot_be_returned(self, marketplace_client):
        assert get_error(return_item(marketplace_client, UNKNOWN_ITEM)) == (409, "not_sold")

    def test_item_of_a_suspended_business_can_be_returned(self, member, marketplace_client):
        item = create_item(member, "sold")
        update_business(member.business_id, status="suspended")

        assert return_item(marketplace_client, item).json() == {"status": "returned"}


@pytest.mark.parametrize("send_request", [sell_item, return_item])
class TestRepeatedRequest:
    def test_repeat_does_not_change_a_relisted_item(self, member, marketplace_client, send_request):
        item = create_item(member, "relisted")
        apply_operation(member, build_update(item.id, ownPrice=(item.own_price, 1)))
        document = get_document(item)

        response = send_request(marketplace_client, item)

        assert (response.status_code, get_document(item)) == (200, document)

    def test_repeat_does_not_change_a_later_sale(self, member, marketplace_client, send_request):
        item = create_item(member, "relisted")
        sell_item(marketplace_client, item, "order-2")
        document = get_document(item)

        response = send_request(marketplace_client, item)

        assert (response.status_code, get_document(item)) == (200, document)

    def test_repeat_sends_no_mail(self, member, marketplace_client, send_request):
        item = create_item(member, "returned")
        OutboxMail.objects.all().delete()

        send_request(marketplace_client, item)

        assert not OutboxMail.objects.exists()


class TestMail:
    def test_each_owner_is_mailed_the_sale_and_the_return(self, member):
        second_owner = MemberFactory(business=member.business)
        MemberFactory(business=member.business, role="staff")

        create_item(member, "returned")

        assert set(OutboxMail.objects.values_list("recipient", "subject")) == {
            (owner.email, subject)
            for owner in (member, second_owner)
            for subject in ("Sold: Mazda 3", "Returned: Mazda 3")
        }

    def test_sale_mail_gives_the_order_details_as_plain_text(self, member):
        create_item(member, "sold", brand="Tiffany & Co.", model="T <1>", stockReference="J&7")

        assert OutboxMail.objects.get().body.strip().splitlines() == [
            "Tiffany & Co. T <1> has been sold on the marketplace. Please set it aside.",
            "",
            "Stock reference: J&7",
            "Your price: SGD 100,000",
            "Retail price: SGD 115,000",
            "Order: order-1",
        ]
