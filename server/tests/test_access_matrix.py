"""The status that each kind of caller gets for a valid request on one business's records."""

from typing import NamedTuple

import pytest

from marketplace.services import update_business
from tests.contract import OPERATIONS, send_case


class Statuses(NamedTuple):
    owner: int
    staff: int
    other_business: int
    inactive_owner: int = 403
    anonymous: int = 401
    marketplace: int = 401


def allow_everyone(status):
    return Statuses(*[status] * len(Statuses._fields))


def allow_marketplace(status):
    return allow_everyone(401)._replace(marketplace=status)


STATUSES_BY_ROUTE = {
    "GET /health": allow_everyone(200),
    "POST /auth/code": allow_everyone(204),
    "POST /auth/verify": allow_everyone(200),
    "POST /applications": allow_everyone(201),
    "GET /blobs/{key}": allow_everyone(200),
    "GET /blobs/{key}/thumbnail": allow_everyone(200),
    "GET /business": Statuses(owner=200, staff=200, other_business=200, inactive_owner=200),
    "POST /auth/sign-out": Statuses(owner=204, staff=204, other_business=204, inactive_owner=204),
    "GET /members": Statuses(owner=200, staff=200, other_business=200),
    "POST /members": Statuses(owner=201, staff=403, other_business=201),
    "DELETE /members/{member_id}": Statuses(owner=204, staff=403, other_business=404),
    "POST /members/{member_id}/join": Statuses(owner=200, staff=404, other_business=404),
    "POST /exports": Statuses(owner=202, staff=202, other_business=202),
    "GET /sync": Statuses(owner=200, staff=200, other_business=200),
    "POST /sync": Statuses(owner=200, staff=200, other_business=200),
    "PUT /photos/{id}": Statuses(owner=200, staff=200, other_business=404),
    "GET /marketplace/listings": allow_marketplace(200),
    "GET /marketplace/listings/{id}": allow_marketplace(200),
    "POST /marketplace/items/{id}/sale": allow_marketplace(200),
    "POST /marketplace/items/{id}/return": allow_marketplace(200),
    "PUT /marketplace/views": allow_marketplace(204),
    "PATCH /marketplace/businesses/{id}": allow_marketplace(200),
}
PROTECTED_ROUTES = [route for route, row in STATUSES_BY_ROUTE.items() if row.anonymous == 401]


def test_every_route_has_a_row():
    assert STATUSES_BY_ROUTE.keys() == OPERATIONS.keys()


@pytest.mark.parametrize("caller", ["owner", "staff", "other_business", "anonymous", "marketplace"])
@pytest.mark.parametrize("route", STATUSES_BY_ROUTE)
def test_status_for_caller(valid_case, authorizations, route, caller):
    response = send_case(valid_case, authorizations[caller])

    assert response.status_code == getattr(STATUSES_BY_ROUTE[route], caller)


@pytest.mark.parametrize("status", ["pending", "rejected", "suspended"])
@pytest.mark.parametrize("route", STATUSES_BY_ROUTE)
def test_status_for_inactive_business(valid_case, authorizations, business, route, status):
    update_business(business.id, status=status)

    response = send_case(valid_case, authorizations["owner"])

    assert response.status_code == STATUSES_BY_ROUTE[route].inactive_owner


@pytest.mark.parametrize("authorization", ["Token wrong", "Bearer wrong"])
@pytest.mark.parametrize("route", PROTECTED_ROUTES)
def test_wrong_credential_gets_401(valid_case, authorization):
    assert send_case(valid_case, authorization).status_code == 401


@pytest.mark.parametrize("route", ["GET /business", "GET /members", "GET /sync", "POST /members"])
def test_other_business_sees_none_of_the_records(valid_case, authorizations, listed_item):
    response = send_case(valid_case, authorizations["other_business"])

    assert str(listed_item.id) not in response.text
    assert str(listed_item.business_id) not in response.text
