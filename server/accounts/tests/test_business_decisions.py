from datetime import timedelta
from decimal import Decimal

import pytest
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from accounts.errors import DuplicateRegistrationError
from accounts.live import get_business_group_name
from accounts.models import Business, MemberRole, OutboxMail
from accounts.services.businesses import apply_business_decision
from accounts.tests.factories import BusinessFactory, MemberFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def pending_business():
    return MemberFactory(business__pending=True).business


def test_approval_stores_status_margin_and_time(pending_business, clock):
    apply_business_decision(pending_business, status="active", margin_pct=Decimal("12.5"))

    stored = Business.objects.values_list("status", "margin_pct", "activated_at").get()
    assert stored == ("active", Decimal("12.5"), timezone.now())


def test_approval_accepts_a_zero_margin(pending_business):
    apply_business_decision(pending_business, status="active", margin_pct=Decimal(0))

    assert Business.objects.get().is_active


def test_approval_requires_a_margin(pending_business):
    with pytest.raises(ValidationError) as error:
        apply_business_decision(pending_business, status="active")

    assert error.value.get_codes() == {"marginPct": ["required"]}


def test_margin_alone_does_not_approve(pending_business):
    apply_business_decision(pending_business, margin_pct=Decimal(10))

    assert Business.objects.values_list("status", "margin_pct").get() == ("pending", 10)


@pytest.mark.parametrize("other_status", ["active", "suspended"])
def test_approval_refuses_an_approved_registration_number(pending_business, other_status):
    BusinessFactory(registration_no=pending_business.registration_no, status=other_status)

    with pytest.raises(DuplicateRegistrationError):
        apply_business_decision(pending_business, status="active", margin_pct=Decimal(15))


@pytest.mark.parametrize("registration_no", ["202612345-K", "2026 12345 K", "2026/12345.K"])
def test_approval_ignores_separators_in_a_duplicate_registration_number(registration_no):
    BusinessFactory(registration_no="202612345K")
    duplicate = BusinessFactory(pending=True, registration_no=registration_no)

    with pytest.raises(DuplicateRegistrationError):
        apply_business_decision(duplicate, status="active", margin_pct=Decimal(15))


@pytest.mark.parametrize("other_status", ["pending", "rejected"])
def test_approval_ignores_unapproved_duplicates(pending_business, other_status):
    BusinessFactory(registration_no=pending_business.registration_no, status=other_status)

    apply_business_decision(pending_business, status="active", margin_pct=Decimal(15))

    assert Business.objects.get(status="active") == pending_business


def test_reactivation_keeps_the_first_activation_time():
    activated_at = timezone.now() - timedelta(days=30)
    business = BusinessFactory(status="suspended", activated_at=activated_at)

    apply_business_decision(business, status="active")

    assert Business.objects.get().activated_at == activated_at


@pytest.mark.parametrize(
    ("initial_fields", "status", "expected_subject"),
    [
        ({"pending": True}, "active", "Your Lotbook account is active"),
        ({"pending": True}, "rejected", "Your Lotbook application was not approved"),
        ({"status": "active"}, "suspended", "Your Lotbook account is suspended"),
        ({"status": "suspended"}, "active", "Your Lotbook account is active again"),
        ({"status": "rejected"}, "pending", "Your Lotbook account is being reviewed"),
    ],
)
def test_status_change_is_mailed_to_owners_only(initial_fields, status, expected_subject):
    business = BusinessFactory(**initial_fields)
    owner = MemberFactory(business=business)
    MemberFactory(business=business, role=MemberRole.STAFF)

    apply_business_decision(business, status=status, margin_pct=Decimal(15))

    mail = OutboxMail.objects.get()
    assert (mail.recipient, mail.subject) == (owner.email, expected_subject)


@pytest.mark.parametrize(("margin_pct", "expected"), [("10.00", "10%"), ("12.50", "12.5%")])
def test_approval_mail_states_the_margin(pending_business, margin_pct, expected):
    apply_business_decision(pending_business, status="active", margin_pct=Decimal(margin_pct))

    assert f"a margin of {expected}." in OutboxMail.objects.get().body


def test_repeated_status_sends_no_mail(member):
    apply_business_decision(member.business, status="active")

    assert not OutboxMail.objects.exists()


def test_margin_change_notifies_live_connections(
    business, published_messages, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        apply_business_decision(business, margin_pct=Decimal(20))

    assert published_messages == [(get_business_group_name(business.id), "business.changed")]
