"""Concurrent requests on real threads, each with its own database connection."""

from collections import Counter
from decimal import Decimal
from functools import partial

import pytest
from django.db import transaction
from rest_framework.test import APIClient

from accounts.errors import DuplicateRegistrationError
from accounts.models import Business, DeviceToken
from accounts.revisions import allocate_revisions, lock_business
from accounts.services.businesses import apply_business_decision
from accounts.tests.factories import BusinessFactory, MemberFactory
from accounts.tests.helpers import create_member_client, run_concurrently, verify_code

pytestmark = pytest.mark.django_db(transaction=True)

THREAD_COUNT = 12
EMAIL = "new@dealer.example"


def count_statuses(*send_request_functions):
    responses = run_concurrently(*send_request_functions)
    return Counter(response.status_code for response in responses)


def count_statuses_of_concurrent_posts(path, body):
    return count_statuses(*[partial(APIClient().post, path, body) for _ in range(THREAD_COUNT)])


def test_only_five_wrong_codes_are_checked():
    statuses = count_statuses_of_concurrent_posts("/auth/verify", {"email": EMAIL, "code": "wrong"})

    assert statuses == {401: 5, 429: THREAD_COUNT - 5}


def test_only_five_codes_are_mailed(mailoutbox):
    statuses = count_statuses_of_concurrent_posts("/auth/code", {"email": EMAIL})

    assert statuses == {204: 5, 429: THREAD_COUNT - 5}
    assert len(mailoutbox) == 5


def test_last_mailed_code_is_the_valid_one(member, mailoutbox):
    count_statuses_of_concurrent_posts("/auth/code", {"email": member.email})

    assert verify_code(member.email, mailoutbox[-1].subject.split()[0]).status_code == 200


def test_ip_address_limit_is_exact(settings):
    settings.SIGN_IN_REQUESTS_PER_MINUTE = 3

    assert count_statuses_of_concurrent_posts("/auth/code", {}) == {400: 3, 429: THREAD_COUNT - 3}


def test_one_code_issues_one_token(member, request_code):
    body = {"email": member.email, "code": request_code(member.email)}

    statuses = count_statuses_of_concurrent_posts("/auth/verify", body)

    assert statuses[200] == DeviceToken.objects.count() == 1


def test_repeated_application_creates_one_business(request_code):
    body = {
        "email": EMAIL,
        "code": request_code(EMAIL),
        "name": "Ubi Motors",
        "registrationNo": "202612345K",
        "sectors": ["usedCars"],
    }

    statuses = count_statuses_of_concurrent_posts("/applications", body)

    assert statuses[201] == Business.objects.count() == 1


def test_two_businesses_cannot_add_one_address():
    clients = [create_member_client(owner) for owner in MemberFactory.create_batch(2)]

    statuses = count_statuses(
        *[partial(client.post, "/members", {"email": EMAIL}) for client in clients]
    )

    assert statuses == {201: 1, 409: 1}


def test_two_owners_cannot_both_leave(business):
    owners = MemberFactory.create_batch(2, business=business)

    statuses = count_statuses(
        *[partial(create_member_client(owner).delete, f"/members/{owner.id}") for owner in owners]
    )

    assert statuses == {204: 1, 409: 1}


def test_two_owners_cannot_remove_each_other(business):
    first_owner, second_owner = MemberFactory.create_batch(2, business=business)

    statuses = count_statuses(
        partial(create_member_client(first_owner).delete, f"/members/{second_owner.id}"),
        partial(create_member_client(second_owner).delete, f"/members/{first_owner.id}"),
    )

    assert statuses == {204: 1, 401: 1}


def test_sign_in_during_removal_leaves_no_token(member_client, staff_member, request_code):
    code = request_code(staff_member.email)

    run_concurrently(
        partial(verify_code, staff_member.email, code),
        partial(member_client.delete, f"/members/{staff_member.id}"),
    )

    assert not DeviceToken.objects.filter(member_id=staff_member.id).exists()


def test_one_of_two_duplicate_applications_is_approved():
    businesses = BusinessFactory.create_batch(2, pending=True, registration_no="202612345K")

    @transaction.atomic
    def approve_business(business_id):
        apply_business_decision(lock_business(business_id), status="active", margin_pct=Decimal(15))

    with pytest.raises(DuplicateRegistrationError):
        run_concurrently(*[partial(approve_business, business.id) for business in businesses])

    assert Business.objects.filter(status="active").count() == 1


def test_revision_ranges_do_not_overlap(business):
    @transaction.atomic
    def allocate_two_revisions():
        return list(allocate_revisions(lock_business(business.id), count=2))

    revision_ranges = run_concurrently(*[allocate_two_revisions] * 4)

    assert sorted(revision_ranges) == [[1, 2], [3, 4], [5, 6], [7, 8]]
