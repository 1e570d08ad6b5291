import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from accounts.tests.factories import BusinessFactory, MemberFactory
from marketplace.tests.admin.helpers import submit_action
from stock.models import PickList
from stock.services.pick_lists import save_pick_list
from stock.tests.factories import create_item


def add_row_to_every_list(client):
    member = MemberFactory()
    BusinessFactory(pending=True, registration_no=member.business.registration_no)
    create_item(member)
    save_pick_list("car", "model", member.business.name, ["3"])
    submit_action(client, member.business, "change-margin", margin_pct="10")


def count_queries(client, url):
    with CaptureQueriesContext(connection) as queries:
        assert client.get(url).status_code == 200
    return len(queries)


@pytest.mark.parametrize(
    "url",
    [
        "/admin/",
        "/admin/accounts/business/",
        "/admin/accounts/member/",
        "/admin/admin/logentry/",
        "/admin/stock/item/",
        "/admin/stock/item/?q=mazda",
        "/admin/stock/picklist/",
    ],
)
def test_query_count_does_not_depend_on_the_rows(admin_client, url):
    PickList.objects.all().delete()
    add_row_to_every_list(admin_client)
    expected_count = count_queries(admin_client, url)

    for _ in range(3):
        add_row_to_every_list(admin_client)

    assert count_queries(admin_client, url) == expected_count
