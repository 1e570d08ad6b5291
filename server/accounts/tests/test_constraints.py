from decimal import Decimal

import pytest
from django.db import IntegrityError

from accounts.tests.factories import BusinessFactory, MemberFactory

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("factory", "fields", "constraint_name"),
    [
        (BusinessFactory, {"name": ""}, "business_name_not_blank"),
        (BusinessFactory, {"registration_no": ""}, "business_registration_no_normalized"),
        (BusinessFactory, {"registration_no": "2026k"}, "business_registration_no_normalized"),
        (BusinessFactory, {"sectors": []}, "business_sectors_valid"),
        (BusinessFactory, {"sectors": ["boats"]}, "business_sectors_valid"),
        (BusinessFactory, {"status": "closed"}, "business_status_valid"),
        (BusinessFactory, {"margin_pct": Decimal("-0.01")}, "business_margin_in_range"),
        (BusinessFactory, {"margin_pct": Decimal("100.01")}, "business_margin_in_range"),
        (BusinessFactory, {"margin_pct": None}, "business_active_has_margin"),
        (BusinessFactory, {"currency": "sgd"}, "business_currency_valid"),
        (MemberFactory, {"email": "Sales@dealer.example"}, "member_email_normalized"),
        (MemberFactory, {"role": "manager"}, "member_role_valid"),
    ],
)
def test_database_refuses_invalid_row(factory, fields, constraint_name):
    with pytest.raises(IntegrityError, match=constraint_name):
        factory(**fields)


def test_database_refuses_one_address_in_two_businesses(member):
    with pytest.raises(IntegrityError, match="accounts_member_email_key"):
        MemberFactory(email=member.email)
