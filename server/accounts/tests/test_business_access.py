from decimal import Decimal

import pytest

from accounts.tests.factories import MemberFactory
from accounts.tests.helpers import create_member_client, get_error

pytestmark = pytest.mark.django_db

INACTIVE_STATUSES = ["pending", "rejected", "suspended"]


def test_authenticated_read_of_the_business_takes_one_query(
    member_client, django_assert_num_queries
):
    with django_assert_num_queries(1):
        member_client.get("/business")


def test_margin_is_a_json_number():
    client = create_member_client(MemberFactory(business__margin_pct=Decimal("12.35")))

    assert b'"marginPct":12.35,' in client.get("/business").content


@pytest.mark.parametrize("status", INACTIVE_STATUSES)
def test_inactive_business_can_read_its_status(status):
    client = create_member_client(MemberFactory(business__status=status))

    assert client.get("/business").json()["status"] == status


@pytest.mark.parametrize("status", INACTIVE_STATUSES)
def test_inactive_business_can_sign_out(status):
    client = create_member_client(MemberFactory(business__status=status))

    assert client.post("/auth/sign-out").status_code == 204


@pytest.mark.parametrize("status", INACTIVE_STATUSES)
def test_inactive_business_is_refused_by_default(status):
    client = create_member_client(MemberFactory(business__status=status))

    assert get_error(client.get("/members")) == (403, "business_inactive")
