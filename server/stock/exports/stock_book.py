"""The stock book as CSV: one row for each item that is not deleted, oldest first."""

import csv
from collections.abc import Callable
from datetime import date, datetime
from io import BytesIO, TextIOWrapper
from typing import Any

from django.db.models import F
from django.utils import timezone

from accounts.models import Business
from stock.exports.cells import escape_text
from stock.models import BoxContent, Category, Condition, ItemStatus
from stock.pricing import convert_to_major_units

ITEM_FIELDS = [
    *("id", "stock_reference", "category", "brand", "model", "materials", "condition", "notes"),
    *("status", "own_price", "retail_price", "created_at", "sold_at", "returned_at"),
]
RELATED_FIELDS = {
    "currency": F("business__currency"),
    "reg_month": F("car_details__reg_month"),
    "coe_expiry": F("car_details__coe_expiry"),
    "mileage_km": F("car_details__mileage_km"),
    "box_contents": F("luxury_details__box_contents"),
}

# Maps each header to the function that builds its cell from the fields above.
COLUMNS: dict[str, Callable[[Any], object]] = {
    "Stock reference": lambda item: escape_text(item["stock_reference"]),
    "Category": lambda item: Category(item["category"]).label,
    "Brand": lambda item: escape_text(item["brand"]),
    "Model": lambda item: escape_text(item["model"]),
    "Status": lambda item: ItemStatus(item["status"]).label,
    "Currency": lambda item: item["currency"],
    "Own price": lambda item: convert_to_major_units(item["own_price"], item["currency"]),
    "Retail price": lambda item: convert_to_major_units(item["retail_price"], item["currency"]),
    "Date added": lambda item: _get_local_date(item["created_at"]),
    "Days in stock": lambda item: _count_days_in_stock(item),
    "Date sold": lambda item: _get_local_date(item["sold_at"]),
    "Date returned": lambda item: _get_local_date(item["returned_at"]),
    "Condition": lambda item: Condition(item["condition"]).label,
    "Materials": lambda item: escape_text(", ".join(item["materials"])),
    "Registration month": lambda item: item["reg_month"],
    "COE expiry": lambda item: item["coe_expiry"],
    "Mileage (km)": lambda item: item["mileage_km"],
    "Box contents": lambda item: _format_box_contents(item["box_contents"] or []),
    "Notes": lambda item: escape_text(item["notes"]),
    "Item ID": lambda item: item["id"],
}


def build_stock_book(business: Business) -> bytes:
    items = (
        business.items.filter(deleted=False)
        .order_by("created_at", "id")
        .values(*ITEM_FIELDS, **RELATED_FIELDS)
    )
    content = BytesIO()
    # Without the byte-order mark of utf-8-sig, Excel reads the file in a legacy code page.
    with TextIOWrapper(content, encoding="utf-8-sig", newline="", write_through=True) as text:
        writer = csv.writer(text)
        writer.writerow(COLUMNS)
        for item in items.iterator():
            writer.writerow(build_cell(item) for build_cell in COLUMNS.values())
        return content.getvalue()


def _get_local_date(moment: datetime | None) -> date | None:
    return timezone.localdate(moment) if moment else None


def _count_days_in_stock(item: dict[str, Any]) -> int:
    end: datetime = item["sold_at"] if item["status"] == ItemStatus.SOLD else timezone.now()
    return int((end - item["created_at"]).days)


def _format_box_contents(box_contents: list[str]) -> str:
    return ", ".join(str(BoxContent(value).label) for value in box_contents)
