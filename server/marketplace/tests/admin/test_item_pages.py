import pytest
from django.db import connection
from pytest_django.asserts import assertContains, assertNotContains

from accounts.tests.factories import MemberFactory
from marketplace.admin.formatting import get_admin_url
from marketplace.admin.item_search import search_items
from marketplace.admin.items import CappedPaginator
from marketplace.tests.admin.helpers import get_action_url, list_rows
from stock.models import Item
from stock.tests.factories import apply_operation, build_update, create_item, create_items

LIST_URL = "/admin/stock/item/"
BAG_FIELDS = {"category": "bag", "brand": "Hermès", "model": "Kelly 28 凯莉", "carDetails": None}


@pytest.fixture
def car(member):
    return create_item(member, ownPrice=1999)


@pytest.fixture
def sold_bag(db):
    member = MemberFactory(business__name="Katong Exchange")
    return create_item(member, "sold", stockReference="SJK 1234 A", **BAG_FIELDS)


def test_list_shows_the_cover_thumbnail(admin_client, car):
    assertContains(admin_client.get(LIST_URL), f"/blobs/{car.photos.get().blob_key}/thumbnail")


def test_list_shows_prices_in_major_units(admin_client, car):
    response = admin_client.get(LIST_URL)

    assertContains(response, "SGD 19.99")
    assertContains(response, "SGD 22.99")


@pytest.mark.parametrize(
    "query",
    [
        "kelly hermes",
        "HERMÈS",
        "凯莉",
        "sjk1234a",
        "SJK-1234",
        "katong kelly",
        "KÁTONG-exchange",
        "kelly 28",
        "MÈ",
        "ORDER-1",
        "ｏｒｄｅｒ－１",
    ],
)
def test_search_finds_the_item(admin_client, car, sold_bag, query):
    assert list_rows(admin_client, LIST_URL, q=query) == [sold_bag]


def test_search_finds_an_item_by_id(admin_client, car, sold_bag):
    assert list_rows(admin_client, LIST_URL, q=f" {car.id} ") == [car]


@pytest.mark.parametrize("query", ["kelly mazda", "kelly 29"])
def test_search_requires_every_word(admin_client, car, sold_bag, query):
    assert list_rows(admin_client, LIST_URL, q=query) == []


def test_search_word_does_not_span_two_fields(admin_client, sold_bag):
    assert list_rows(admin_client, LIST_URL, q="meskel") == []


def test_search_finds_an_edited_item(admin_client, member, car):
    apply_operation(member, build_update(car.id, stockReference=("", "SLA 88 Z")))

    assert list_rows(admin_client, LIST_URL, q="sla88z") == [car]


@pytest.mark.parametrize("query", ["kelly", "katong"])
def test_search_can_use_the_trigram_index(sold_bag, query):
    with connection.cursor() as cursor:
        cursor.execute("SET LOCAL enable_seqscan = off")

    assert "item_search" in search_items(Item.objects.all(), query).explain()


@pytest.mark.parametrize("query", [".*", "(", "\\", "[a-z]", "%", "%%%", "___", "x" * 2000])
def test_search_treats_the_query_as_text(admin_client, car, query):
    assert list_rows(admin_client, LIST_URL, q=query) == []


@pytest.mark.parametrize("query", [{"status__exact": "sold"}, {"category__exact": "bag"}])
def test_filter_narrows_the_list(admin_client, car, sold_bag, query):
    assert list_rows(admin_client, LIST_URL, **query) == [sold_bag]


def test_search_form_keeps_the_current_filter(admin_client):
    response = admin_client.get(LIST_URL, {"status__exact": "sold"})

    assertContains(response, '<input type="hidden" name="status__exact" value="sold">', html=True)


def test_list_can_be_limited_to_one_business(admin_client, car, sold_bag):
    assert list_rows(admin_client, LIST_URL, business=car.business_id) == [car]


def test_list_says_when_it_is_capped(admin_client, member, monkeypatch):
    monkeypatch.setattr(CappedPaginator, "max_count", 2)
    create_items(member, 3)

    assertContains(admin_client.get(LIST_URL), "Only the first 2 items")


def test_page_shows_a_price_change(admin_client, member, car):
    apply_operation(member, build_update(car.id, ownPrice=(1999, 150_000)))

    assertContains(admin_client.get(get_admin_url(car)), "from SGD 19.99 to SGD 1,500")


def test_page_omits_the_private_notes(admin_client, member):
    item = create_item(member, notes="Bought for 70,000")

    assertNotContains(admin_client.get(get_admin_url(item)), "Bought for")


@pytest.mark.parametrize("lookup", ["notes__contains", "document__contains"])
def test_list_cannot_be_filtered_by_the_private_notes(admin_client, lookup):
    assert admin_client.get(LIST_URL, {lookup: "Bought for"}).status_code == 400


def test_dealer_text_is_escaped(admin_client):
    markup = "<img src=x>"
    member = MemberFactory(business__name=markup)
    item = create_item(member, brand=markup, materials=[markup], stockReference=markup)

    for url in [LIST_URL, get_admin_url(item), get_action_url(item, "record-sale")]:
        assertNotContains(admin_client.get(url), markup)
