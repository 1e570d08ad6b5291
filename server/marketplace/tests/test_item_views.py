import pytest

from accounts.tests.factories import MemberFactory
from stock.models import ItemViews
from stock.tests.factories import create_items, generate_id
from stock.tests.helpers import build_item_views, put_item_views

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def item_id(member):
    return create_items(member, 1)[0]


def list_stored_counts():
    return sorted(ItemViews.objects.values_list("count", flat=True))


def test_one_request_stores_views_of_several_businesses(marketplace_client, item_id):
    [other_item_id] = create_items(MemberFactory(), 1)

    response = put_item_views(
        marketplace_client, build_item_views(item_id, 3), build_item_views(other_item_id, 4)
    )

    assert (response.status_code, list_stored_counts()) == (204, [3, 4])


def test_count_replaces_the_stored_total(marketplace_client, item_id):
    put_item_views(marketplace_client, build_item_views(item_id, 12))

    put_item_views(marketplace_client, build_item_views(item_id, 5))

    assert list_stored_counts() == [5]


def test_last_of_two_counts_for_one_week_wins(marketplace_client, item_id):
    put_item_views(marketplace_client, build_item_views(item_id, 12), build_item_views(item_id, 5))

    assert list_stored_counts() == [5]


def test_unknown_item_is_named_and_nothing_is_stored(marketplace_client, item_id):
    unknown_id = generate_id()

    response = put_item_views(
        marketplace_client, build_item_views(item_id, 1), build_item_views(unknown_id, 1)
    )

    assert (response.status_code, list_stored_counts()) == (400, [])
    assert response.json() == {
        "code": "validation_error",
        "detail": f"Unknown itemId: {unknown_id}",
        "errors": {"itemViews": {"1": {"itemId": ["does_not_exist"]}}},
    }


@pytest.mark.parametrize(
    ("name", "value", "expected_code"),
    [
        ("weekStart", "2027-01-10", "invalid"),
        ("count", -1, "min_value"),
        ("count", 2**31, "max_value"),
        ("count", 1.5, "invalid"),
        ("itemId", 1, "invalid"),
    ],
)
def test_invalid_record_gets_400(marketplace_client, item_id, name, value, expected_code):
    response = put_item_views(marketplace_client, {**build_item_views(item_id, 1), name: value})

    assert response.json()["errors"] == {"itemViews": {"0": {name: [expected_code]}}}


@pytest.mark.parametrize(("record_count", "expected_status"), [(0, 204), (1000, 204), (1001, 400)])
def test_request_holds_at_most_1000_records(
    marketplace_client, item_id, record_count, expected_status
):
    item_views = [build_item_views(item_id, 1, weeks_ago) for weeks_ago in range(record_count)]

    assert put_item_views(marketplace_client, *item_views).status_code == expected_status
