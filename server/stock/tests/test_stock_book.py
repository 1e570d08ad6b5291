import codecs
import csv
from datetime import timedelta
from io import StringIO

import pytest

from accounts.tests.factories import MemberFactory
from stock.exports.cells import escape_text
from stock.exports.stock_book import build_stock_book
from stock.tests.factories import create_item, create_items


def read_stock_book(business):
    return list(csv.DictReader(StringIO(build_stock_book(business).decode("utf-8-sig"))))


def test_empty_stock_book_is_a_byte_order_mark_and_a_header(business):
    [header] = build_stock_book(business).splitlines()

    assert header.startswith(codecs.BOM_UTF8 + b"Stock reference,Category,")


def test_row_describes_a_car(member, time_machine):
    time_machine.move_to("2026-03-12T04:00:00Z")
    item = create_item(
        member,
        createdAt="2026-03-01T16:30:00Z",
        materials=["Leather seats", "Wood trim"],
        stockReference="SJK 1234 A",
    )

    assert read_stock_book(member.business) == [
        {
            "Stock reference": "SJK 1234 A",
            "Category": "Car",
            "Brand": "Mazda",
            "Model": "3",
            "Status": "Listed",
            "Currency": "SGD",
            "Own price": "100000.00",
            "Retail price": "115000.00",
            "Date added": "2026-03-02",
            "Days in stock": "10",
            "Date sold": "",
            "Date returned": "",
            "Condition": "Good",
            "Materials": "Leather seats, Wood trim",
            "Registration month": "2021-08",
            "COE expiry": "2031-08-14",
            "Mileage (km)": "41000",
            "Box contents": "",
            "Notes": "",
            "Item ID": str(item.id),
        }
    ]


def test_box_contents_use_their_labels(member):
    details = {"boxContents": ["box", "dustBag"]}
    create_item(member, category="bag", carDetails=None, luxuryDetails=details)

    [row] = read_stock_book(member.business)

    assert row["Box contents"] == "Box, Dust bag"


def test_days_in_stock_of_a_sold_item_end_at_the_sale(member, time_machine):
    time_machine.move_to("2026-03-06T04:00:00Z")
    create_item(member, "sold", createdAt="2026-03-01T00:00:00Z")
    time_machine.shift(timedelta(days=30))

    [row] = read_stock_book(member.business)

    assert (row["Date sold"], row["Days in stock"]) == ("2026-03-06", "5")


@pytest.mark.parametrize(
    ("currency", "own_price", "expected"),
    [("SGD", 1999, "19.99"), ("SGD", 10_000_000_000, "100000000.00"), ("JPY", 1000, "1000")],
)
def test_price_is_a_plain_number_in_major_units(db, currency, own_price, expected):
    member = MemberFactory(business__currency=currency)
    create_item(member, "uploading", ownPrice=own_price)

    [row] = read_stock_book(member.business)

    assert row["Own price"] == expected


@pytest.mark.parametrize("notes", ["九成新，附收据", 'A "quote", a comma\nand a second line'])
def test_notes_are_read_back_unchanged(member, notes):
    create_item(member, "uploading", notes=notes)

    [row] = read_stock_book(member.business)

    assert row["Notes"] == notes


@pytest.mark.parametrize(
    ("column", "fields"),
    [
        ("Stock reference", {"stockReference": "=1+1"}),
        ("Brand", {"brand": "=1+1"}),
        ("Model", {"model": "=1+1"}),
        ("Materials", {"materials": ["=1+1"]}),
        ("Notes", {"notes": "=1+1"}),
    ],
)
def test_column_of_typed_text_is_escaped(member, column, fields):
    create_item(member, "uploading", **fields)

    [row] = read_stock_book(member.business)

    assert row[column] == "'=1+1"


def test_deleted_item_is_omitted(member):
    create_item(member, "deleted")

    assert read_stock_book(member.business) == []


def test_item_of_another_business_is_omitted(business):
    create_item(MemberFactory())

    assert read_stock_book(business) == []


def test_stock_book_is_read_in_one_query(member, django_assert_num_queries):
    create_items(member, 20)

    with django_assert_num_queries(1):
        build_stock_book(member.business)


@pytest.mark.parametrize("text", ["=A1", "+65 6000", "-2+3", "@SUM(A1)", "\t=A1", "＝A1"])
def test_formula_is_escaped(text):
    assert escape_text(text) == f"'{text}"


@pytest.mark.parametrize(
    "text",
    ["00123", "1E5", "123456789012", "9-3", "4/4", "1.50", "10:30", "9 AM", "SEPT2", "5%", "true"],
)
def test_text_that_excel_converts_is_escaped(text):
    assert escape_text(text) == f"'{text}"


@pytest.mark.parametrize(
    "text", ["", "3", "126610", "320i", "E200", "500e", "B-1042", "2.55 Reissue", "March", "凯莉"]
)
def test_other_text_is_not_escaped(text):
    assert escape_text(text) == text
