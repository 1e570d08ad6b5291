import pytest

from accounts.models import Business
from accounts.tests.factories import MemberFactory
from stock.models import Item
from stock.tests.factories import (
    CAR_DETAILS,
    apply_operation,
    build_relist,
    build_take_off,
    build_update,
    create_item,
    create_items,
    generate_id,
)
from stock.tests.helpers import get_document, get_last_event_id, sell_item, upload_photo

FEED_URL = "/marketplace/listings"


def list_feed_ids(client, url=FEED_URL):
    listing_ids = []
    while url:
        page = client.get(url).json()
        listing_ids += [listing["id"] for listing in page["results"]]
        url = page["next"]
    return listing_ids


def list_ids(*items):
    return [str(item.id) for item in items]


@pytest.fixture
def small_pages(monkeypatch):
    monkeypatch.setattr("marketplace.selectors.LISTING_PAGE_SIZE", 2)


def test_listing_holds_only_public_fields_and_uploaded_photos(member, marketplace_client):
    item = create_item(
        member, stockReference="SJK1234A", notes="Dent", photoIds=[generate_id(), generate_id()]
    )

    page = marketplace_client.get(FEED_URL).json()

    assert page["results"] == [
        {
            "id": str(item.id),
            "businessName": member.business.name,
            "category": "car",
            "brand": "Mazda",
            "model": "3",
            "materials": [],
            "condition": "good",
            "retailPrice": 11_500_000,
            "currency": "SGD",
            "carDetails": CAR_DETAILS,
            "luxuryDetails": None,
            "photoUrls": [f"http://testserver/blobs/{item.photos.first().blob_key}"],
            "listedAt": get_document(item)["listedAt"],
        }
    ]


def test_single_listing_equals_its_feed_entry(member, marketplace_client):
    item = create_item(member)

    listing = marketplace_client.get(f"{FEED_URL}/{item.id}").json()

    assert [listing] == marketplace_client.get(FEED_URL).json()["results"]


@pytest.mark.parametrize("state", ["uploading", "offShelf", "sold", "returned", "deleted"])
def test_item_that_is_not_for_sale_is_hidden(member, marketplace_client, state):
    item = create_item(member, state)

    assert list_feed_ids(marketplace_client) == []
    assert marketplace_client.get(f"{FEED_URL}/{item.id}").status_code == 404


def test_take_off_hides_an_item_that_the_feed_has_served(member, marketplace_client):
    item = create_item(member)
    assert list_feed_ids(marketplace_client) == list_ids(item)

    apply_operation(member, build_take_off(item.id))

    assert list_feed_ids(marketplace_client) == []


def test_item_of_an_inactive_business_is_hidden(member, marketplace_client):
    create_item(member)
    Business.objects.update(status="suspended")

    assert list_feed_ids(marketplace_client) == []


def test_uploading_only_the_second_photo_shows_nothing(member, member_client, marketplace_client):
    photo_ids = [generate_id(), generate_id()]
    create_item(member, "uploading", photoIds=photo_ids)

    upload_photo(member_client, photo_ids[1])

    assert list_feed_ids(marketplace_client) == []


def test_new_cover_photo_hides_the_item_until_it_is_uploaded(member, marketplace_client):
    photo_ids = [generate_id()]
    item = create_item(member, photoIds=photo_ids)

    apply_operation(
        member, build_update(item.id, photoIds=(photo_ids, [generate_id(), *photo_ids]))
    )

    assert list_feed_ids(marketplace_client) == []


def test_latest_listing_comes_first_across_businesses(member, marketplace_client, small_pages):
    relisted_item = create_item(member, "offShelf")
    older_item, newer_item = create_item(MemberFactory()), create_item(MemberFactory())

    apply_operation(member, build_relist(relisted_item.id, get_last_event_id(relisted_item)))

    assert list_feed_ids(marketplace_client) == list_ids(relisted_item, newer_item, older_item)


def test_category_filter_holds_on_every_page(member, marketplace_client, small_pages):
    create_item(member)
    bags = [create_item(member, category="bag") for _ in range(3)]

    listing_ids = list_feed_ids(marketplace_client, f"{FEED_URL}?category=bag")

    assert listing_ids == list_ids(*reversed(bags))


def test_empty_category_filters_nothing(member, marketplace_client):
    item = create_item(member)

    assert list_feed_ids(marketplace_client, f"{FEED_URL}?category=") == list_ids(item)


@pytest.mark.parametrize(("item_count", "has_next_page"), [(50, False), (51, True)])
def test_page_of_50_listings_takes_one_query(
    member, marketplace_client, django_assert_num_queries, item_count, has_next_page
):
    create_items(member, item_count)
    Item.objects.update(is_cover_uploaded=True)

    with django_assert_num_queries(1):
        page = marketplace_client.get(FEED_URL).json()

    assert (len(page["results"]), page["next"] is not None) == (50, has_next_page)


def test_items_listed_at_the_same_time_each_appear_once(
    member, marketplace_client, small_pages, time_machine
):
    time_machine.move_to("2027-01-01T00:00:00.123456Z", tick=False)
    items = [create_item(member) for _ in range(5)]

    assert list_feed_ids(marketplace_client) == sorted(list_ids(*items), reverse=True)


def test_sale_between_pages_skips_no_listing(member, marketplace_client, small_pages):
    oldest_item, middle_item, _ = (create_item(member) for _ in range(3))
    next_url = marketplace_client.get(FEED_URL).json()["next"]

    sell_item(marketplace_client, middle_item)

    assert list_feed_ids(marketplace_client, next_url) == list_ids(oldest_item)


@pytest.mark.parametrize(
    "query", [{"category": "boat"}, {"after": "garbage"}, {"after": "2027-01-01T00:00:00Z_1"}]
)
def test_invalid_query_gets_400(marketplace_client, query):
    response = marketplace_client.get(FEED_URL, query)

    assert (response.status_code, response.json()["errors"].keys()) == (400, query.keys())
