from dataclasses import replace
from uuid import uuid4

import pytest

from accounts.tests.factories import MemberFactory
from accounts.tests.helpers import get_error
from marketplace.services import update_business
from stock.models import PickList
from stock.services.pick_lists import delete_pick_list, save_pick_list
from stock.tests.factories import (
    apply_operation,
    build_delete,
    build_take_off,
    create_item,
    create_items,
)
from stock.tests.helpers import (
    build_item_views,
    get_document,
    pull_all_pages,
    pull_page,
    put_item_views,
)
from sync.cursors import decode_cursor, encode_cursor


def list_item_ids(*pages):
    return [item["id"] for page in pages for item in page["items"]]


def get_views_key(entry):
    return entry["itemId"], entry["weekStart"]


class TestItems:
    def test_first_pull_returns_only_the_items_of_the_business(self, member, member_client):
        item = create_item(member)
        create_item(MemberFactory())

        page = pull_page(member_client)

        assert (page["items"], page["hasMore"]) == ([get_document(item)], False)

    def test_later_pull_returns_only_changed_items(self, member, member_client):
        item_ids = create_items(member, 3)
        cursor = pull_page(member_client)["cursor"]
        apply_operation(member, build_take_off(item_ids[1]))

        assert list_item_ids(pull_page(member_client, cursor)) == [item_ids[1]]

    def test_deleted_item_is_included(self, member, member_client):
        item = create_item(member)
        cursor = pull_page(member_client)["cursor"]
        apply_operation(member, build_delete(item.id))

        assert pull_page(member_client, cursor)["items"][0]["deleted"] is True

    def test_page_holds_at_most_500_items(self, member, member_client):
        item_ids = create_items(member, 501)

        pages = pull_all_pages(member_client)

        assert [len(page["items"]) for page in pages] == [500, 1]
        assert list_item_ids(*pages) == item_ids

    def test_exactly_full_page_is_the_last(self, member, member_client, monkeypatch):
        monkeypatch.setattr("sync.selectors.ITEM_PAGE_SIZE", 2)
        create_items(member, 2)

        assert pull_page(member_client)["hasMore"] is False

    def test_item_changed_between_pages_is_sent_again(self, member, member_client, monkeypatch):
        monkeypatch.setattr("sync.selectors.ITEM_PAGE_SIZE", 2)
        item_ids = create_items(member, 3)
        cursor = pull_page(member_client)["cursor"]
        apply_operation(member, build_take_off(item_ids[0]))

        assert list_item_ids(pull_page(member_client, cursor)) == [item_ids[2], item_ids[0]]


@pytest.mark.usefixtures("clock")
class TestItemViews:
    def test_new_count_resends_no_item(self, member, member_client, marketplace_client):
        item_views = build_item_views(create_item(member).id, 12)
        cursor = pull_page(member_client)["cursor"]
        put_item_views(marketplace_client, item_views)

        page = pull_page(member_client, cursor)

        assert (page["itemViews"], page["items"]) == ([item_views], [])

    def test_unchanged_count_is_not_sent_again(self, member, member_client, marketplace_client):
        item_views = build_item_views(create_item(member).id, 12)
        put_item_views(marketplace_client, item_views)
        cursor = pull_page(member_client)["cursor"]
        put_item_views(marketplace_client, item_views)

        assert pull_page(member_client, cursor)["itemViews"] == []

    @pytest.mark.parametrize("now", ["2027-01-11T00:00:00Z", "2027-01-17T23:59:00Z"])
    def test_only_the_last_three_weeks_are_sent(
        self, member, member_client, marketplace_client, time_machine, now
    ):
        time_machine.move_to(now, tick=False)
        item = create_item(member)
        item_views = [build_item_views(item.id, 1, weeks_ago) for weeks_ago in (3, 2, 1, 0)]
        put_item_views(marketplace_client, *item_views)

        assert pull_page(member_client)["itemViews"] == item_views[1:]

    def test_views_of_another_business_are_not_sent(
        self, member, member_client, marketplace_client
    ):
        create_items(member, 5)
        put_item_views(marketplace_client, build_item_views(create_item(MemberFactory()).id, 1))

        assert pull_page(member_client)["itemViews"] == []

    @pytest.mark.parametrize(("item_page_size", "views_page_size"), [(1, 5), (5, 1), (2, 3)])
    def test_paging_sends_each_item_and_count_once(
        self,
        member,
        member_client,
        marketplace_client,
        monkeypatch,
        item_page_size,
        views_page_size,
    ):
        monkeypatch.setattr("sync.selectors.ITEM_PAGE_SIZE", item_page_size)
        monkeypatch.setattr("sync.selectors.ITEM_VIEWS_PAGE_SIZE", views_page_size)
        item_ids, item_views = [], []
        for _ in range(4):
            item_ids += create_items(member, 1)
            item_views += [build_item_views(item_ids[-1], 1, weeks_ago) for weeks_ago in (1, 0)]
            put_item_views(marketplace_client, *item_views)

        pages = pull_all_pages(member_client)

        assert list_item_ids(*pages) == item_ids
        pulled_views = [entry for page in pages for entry in page["itemViews"]]
        assert sorted(pulled_views, key=get_views_key) == sorted(item_views, key=get_views_key)


class TestPickLists:
    @pytest.fixture(autouse=True)
    def brand_list(self, db):
        PickList.objects.all().delete()
        return save_pick_list("car", "brand", "", ["Mazda"])

    def test_first_pull_returns_the_lists(self, member_client):
        assert pull_page(member_client)["pickLists"] == [
            {"category": "car", "field": "brand", "brand": None, "values": ["Mazda"]}
        ]

    def test_change_to_one_list_resends_every_list(self, member_client):
        cursor = pull_page(member_client)["cursor"]
        save_pick_list("car", "model", "Mazda", ["3"])

        assert pull_page(member_client, cursor)["pickLists"] == [
            {"category": "car", "field": "brand", "brand": None, "values": ["Mazda"]},
            {"category": "car", "field": "model", "brand": "Mazda", "values": ["3"]},
        ]

    def test_deleted_list_reaches_the_phone(self, member_client, brand_list):
        cursor = pull_page(member_client)["cursor"]
        delete_pick_list(brand_list)

        assert pull_page(member_client, cursor)["pickLists"] == []


class TestCursor:
    def test_pull_without_changes_is_empty(self, member, member_client):
        create_item(member)
        first_page = pull_page(member_client)

        page = pull_page(member_client, first_page["cursor"])

        assert page == {**first_page, "items": [], "itemViews": [], "pickLists": None}

    def test_pull_without_changes_takes_at_most_3_queries(
        self, member, member_client, django_assert_max_num_queries
    ):
        create_item(member)
        cursor = pull_page(member_client)["cursor"]

        with django_assert_max_num_queries(3):
            pull_page(member_client, cursor)

    def test_every_pull_carries_the_current_business(self, member, member_client):
        cursor = pull_page(member_client)["cursor"]
        update_business(member.business_id, margin_pct=20)

        assert pull_page(member_client, cursor)["business"]["marginPct"] == 20

    @pytest.mark.parametrize(
        "cursor", ["0", "garbage", "\x00", f"{'0' * 32}.{'9' * 30}.0"], ids=ascii
    )
    def test_malformed_cursor_gets_400(self, member_client, cursor):
        response = member_client.get("/sync", {"since": cursor})

        assert get_error(response) == (400, "invalid_cursor")

    @pytest.mark.parametrize(
        "change",
        [{"business_id": uuid4()}, {"revision": 1}, {"pick_list_version": 1_000}],
        ids=["another business", "revision ahead", "pick lists ahead"],
    )
    def test_cursor_that_the_server_did_not_issue_gets_400(self, member_client, change):
        cursor = replace(decode_cursor(pull_page(member_client)["cursor"]), **change)

        response = member_client.get("/sync", {"since": encode_cursor(cursor)})

        assert get_error(response) == (400, "invalid_cursor")
