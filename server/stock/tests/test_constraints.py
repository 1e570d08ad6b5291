"""The database refuses an invalid row even if it bypasses the services."""

from datetime import date

import pytest
from django.db import IntegrityError
from django.utils import timezone

from stock.models import CarDetails, Item, ItemViews, LuxuryDetails, Photo, PickList, StatusEvent
from stock.tests.factories import create_item, generate_id


@pytest.mark.parametrize(
    ("model", "values", "constraint_name"),
    [
        (Item, {"revision": 1}, "item_revision_unique"),
        (Item, {"category": "boat"}, "item_category_valid"),
        (Item, {"condition": "mint"}, "item_condition_valid"),
        (Item, {"status": "reserved"}, "item_status_valid"),
        (Item, {"brand": ""}, "item_brand_and_model_not_blank"),
        (Item, {"materials": ["Silk"] * 11}, "item_material_count_in_range"),
        (Item, {"own_price": 0, "retail_price": 0}, "item_own_price_in_range"),
        (Item, {"own_price": 10**10 + 1, "retail_price": 10**10 + 1}, "item_own_price_in_range"),
        (Item, {"retail_price": 1}, "item_retail_price_in_range"),
        (Item, {"status": "sold"}, "item_sold_has_sold_at"),
        (Item, {"deleted": True}, "item_deleted_off_shelf_never_sold"),
        (CarDetails, {"mileage_km": -5}, "car_mileage_in_range"),
        (CarDetails, {"reg_month": "2021-13"}, "car_reg_month_valid"),
        (CarDetails, {"coe_expiry": date(2021, 8, 31)}, "car_coe_expiry_after_reg_month"),
        (LuxuryDetails, {"box_contents": ["ribbon"]}, "luxury_box_contents_valid"),
        (Photo, {"order": 8}, "photo_order_in_range"),
        (Photo, {"height": 1200}, "photo_square"),
        (Photo, {"uuid": generate_id()}, "photo_uuid_unique"),
        (StatusEvent, {"from_status": "sold"}, "status_event_transition_valid"),
    ],
)
def test_invalid_row_is_refused(member, model, values, constraint_name):
    create_item(member, "uploading")
    create_item(member, "uploading", category="bag")

    with pytest.raises(IntegrityError, match=constraint_name):
        model.objects.update(**values)


def test_second_unreturned_sale_is_refused(member):
    item = create_item(member, "sold")

    with pytest.raises(IntegrityError, match="sale_one_unreturned_per_item"):
        item.sales.create(order_id="order-2", retail_price=1, sold_at=timezone.now())


def test_views_week_that_starts_on_sunday_is_refused(member):
    item = create_item(member, "uploading")

    with pytest.raises(IntegrityError, match="item_views_week_starts_on_monday"):
        ItemViews.objects.create(
            item=item, business=item.business, revision=1, week_start=date(2027, 1, 10), count=1
        )


@pytest.mark.parametrize(("field", "brand"), [("model", ""), ("material", "Mazda")])
def test_pick_list_has_a_brand_only_if_it_lists_models(db, field, brand):
    with pytest.raises(IntegrityError, match="pick_list_brand_on_model_lists_only"):
        PickList.objects.create(category="car", field=field, brand=brand, values=["Value"])
