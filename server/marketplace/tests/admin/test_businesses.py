from datetime import timedelta
from decimal import Decimal

import pytest
from django.contrib.admin.models import LogEntry
from django.utils import timezone
from pytest_django.asserts import assertContains, assertNotContains

from accounts.models import OutboxMail
from accounts.tests.factories import BusinessFactory, MemberFactory
from marketplace.admin.formatting import get_admin_url
from marketplace.admin.services import CurrencyFixedError, update_business_details
from marketplace.tests.admin.helpers import (
    get_form_errors,
    get_message,
    list_rows,
    reload_record,
    submit_action,
)
from stock.tests.factories import create_item

LIST_URL = "/admin/accounts/business/"
DETAILS = {
    "name": "Ubi Auto",
    "registration_no": "53000001A",
    "sectors": ["bags"],
    "currency": "JPY",
}


@pytest.fixture
def application(db):
    return MemberFactory(business__pending=True).business


def create_application(days_waiting):
    return BusinessFactory(pending=True, applied_at=timezone.now() - timedelta(days=days_waiting))


def test_list_starts_with_the_oldest_application(admin_client, business):
    newer, older = create_application(days_waiting=1), create_application(days_waiting=5)

    assert list_rows(admin_client, LIST_URL) == [older, newer, business]


@pytest.mark.parametrize("url", ["/admin/", LIST_URL])
class TestApplicationRow:
    def test_shows_days_waiting(self, admin_client, url):
        create_application(days_waiting=4)

        assertContains(admin_client.get(url), "4 days")

    def test_shows_singapore_time(self, admin_client, url):
        BusinessFactory(pending=True, applied_at="2026-03-01T16:30:00Z")

        assertContains(admin_client.get(url), "2 Mar 2026, 00:30")

    @pytest.mark.parametrize("registration_no", ["202612345K", "202612345-K"])
    def test_flags_a_duplicate_registration_no(self, admin_client, url, registration_no):
        BusinessFactory(registration_no="202612345K")
        BusinessFactory(pending=True, registration_no=registration_no)

        assertContains(admin_client.get(url), "Duplicate")

    def test_does_not_flag_a_unique_registration_no(self, admin_client, url, application):
        assertNotContains(admin_client.get(url), "Duplicate")


def test_search_finds_a_business_by_member_email(admin_client, member, application):
    assert list_rows(admin_client, LIST_URL, q=member.email) == [member.business]


@pytest.mark.parametrize(
    ("status", "expected_slugs"),
    [
        ("pending", {"approve", "reject"}),
        ("rejected", {"approve"}),
        ("active", {"change-margin", "suspend"}),
        ("suspended", {"reactivate"}),
    ],
)
def test_page_offers_the_actions_of_the_status(admin_client, status, expected_slugs):
    response = admin_client.get(get_admin_url(BusinessFactory(status=status)))

    slugs = {action["slug"] for action in response.context["actions"]}
    assert slugs == expected_slugs | {"add-member", "edit-details"}


@pytest.mark.parametrize(
    ("status", "slug", "expected_status"),
    [
        ("pending", "approve", "active"),
        ("pending", "reject", "rejected"),
        ("rejected", "approve", "active"),
        ("active", "suspend", "suspended"),
        ("suspended", "reactivate", "active"),
    ],
)
def test_decision_changes_the_status(admin_client, status, slug, expected_status):
    business = BusinessFactory(status=status)

    submit_action(admin_client, business, slug, margin_pct="15")

    assert reload_record(business).status == expected_status


@pytest.mark.parametrize(
    ("typed_margin", "expected"), [("0", "0"), (" 12.5 % ", "12.5"), ("１５％", "15")]
)
def test_approval_stores_the_typed_margin(admin_client, application, typed_margin, expected):
    submit_action(admin_client, application, "approve", margin_pct=typed_margin)

    assert reload_record(application).margin_pct == Decimal(expected)


@pytest.mark.parametrize("typed_margin", ["", "-1", "100.01", "12.345", "12,5", "NaN", "1_5"])
def test_approval_refuses_an_invalid_margin(admin_client, application, typed_margin):
    response = submit_action(admin_client, application, "approve", margin_pct=typed_margin)

    assert response.context["form"].has_error("margin_pct")
    assert reload_record(application).status == "pending"


def test_approval_mails_the_applicant(admin_client, application):
    submit_action(admin_client, application, "approve", margin_pct="15")

    assert OutboxMail.objects.get().recipient == application.members.get().email


def test_approval_is_logged_with_the_operator(admin_client, admin_user, application):
    submit_action(admin_client, application, "approve", margin_pct="100")

    entry = LogEntry.objects.get()
    assert (entry.user, entry.get_edited_object()) == (admin_user, application)
    assert entry.change_message == "Approved with a margin of 100%."


def test_approval_refuses_the_registration_no_of_an_active_business(admin_client, business):
    duplicate = BusinessFactory(pending=True, registration_no=business.registration_no)

    response = submit_action(admin_client, duplicate, "approve", margin_pct="15")

    assert "already has this registration number" in get_form_errors(response)
    assert not LogEntry.objects.exists()


def test_rejection_logs_the_reason(admin_client, application):
    submit_action(admin_client, application, "reject", reason="Registration has lapsed")

    assert LogEntry.objects.get().change_message == "Rejected: Registration has lapsed"


def test_rejection_does_not_undo_an_approval_by_a_colleague(admin_client, business):
    response = submit_action(admin_client, business, "reject")

    assert get_message(response).startswith("Nothing was changed")
    assert reload_record(business).is_active


def test_suspension_takes_items_off_the_shelf(admin_client, member):
    item = create_item(member)

    submit_action(admin_client, member.business, "suspend")

    assert reload_record(item).status == "offShelf"


def test_new_margin_reaches_the_phone(admin_client, business, member_client):
    submit_action(admin_client, business, "change-margin", margin_pct="17.25")

    assert member_client.get("/sync").json()["business"]["marginPct"] == 17.25


def test_edited_details_reach_the_phone(admin_client, business, member_client):
    submit_action(admin_client, business, "edit-details", **DETAILS | {"registration_no": " 53a "})

    synced = member_client.get("/sync").json()["business"]
    assert (synced["name"], synced["registrationNo"]) == ("Ubi Auto", "53A")
    assert (synced["sectors"], synced["currency"]) == (["bags"], "JPY")


def test_edit_refuses_the_registration_no_of_an_active_business(admin_client, business):
    BusinessFactory(registration_no=DETAILS["registration_no"])

    response = submit_action(admin_client, business, "edit-details", **DETAILS)

    assert "already has this registration number" in get_form_errors(response)


def test_edit_keeps_the_currency_of_a_business_with_an_item(admin_client, member):
    create_item(member)

    submit_action(admin_client, member.business, "edit-details", **DETAILS)

    assert reload_record(member.business).currency == "SGD"


def test_service_refuses_a_new_currency_for_a_business_with_an_item(member):
    create_item(member)

    with pytest.raises(CurrencyFixedError):
        update_business_details(member.business_id, **DETAILS)
