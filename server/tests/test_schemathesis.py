"""Generated requests get no 500 and no response outside openapi.yaml."""

import pytest
from django.db import transaction
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode

from stock.tests.factories import apply_operation, build_update, create_item, generate_id
from stock.tests.helpers import build_item_views, put_item_views
from tests.contract import OPERATIONS, send_case

SEED = 1
EXAMPLE_COUNT = 40
STORED_VALUE_KEYS = {"email", "code", "itemId", "orderId", "retailPrice", "weekStart"}
ROUTES_WITH_INPUT = [
    route
    for route, operation in OPERATIONS.items()
    if operation.definition.raw.keys() & {"parameters", "requestBody"}
]


def replace_values(value, replacements):
    """Return the JSON `value` with each key of `replacements` replaced, at any depth."""
    if isinstance(value, list):
        return [replace_values(element, replacements) for element in value]
    if isinstance(value, dict):
        return {
            key: replacements.get(key, replace_values(value[key], replacements)) for key in value
        }
    return value


def copy_stored_values(case, valid_case, item):
    """Give `case` the ids, codes and JPEG that no generator could guess."""
    case.path_parameters = valid_case.path_parameters
    if isinstance(valid_case.body, bytes):
        case.body = valid_case.body
    elif isinstance(valid_case.body, dict):
        values = valid_case.body | build_item_views(item.id, count=0)
        replacements = {key: values[key] for key in values.keys() & STORED_VALUE_KEYS}
        case.body = replace_values(case.body, replacements)


@pytest.fixture(autouse=True)
def _store_varied_records(member, marketplace_client, listed_item):
    """Makes the responses of pulls and listings contain each optional part of their schemas."""
    create_item(member, "returned")
    create_item(member, category="bag", carDetails=None, photoIds=[generate_id(), generate_id()])
    apply_operation(member, build_update(listed_item.id, ownPrice=(listed_item.own_price, 1999)))
    put_item_views(marketplace_client, build_item_views(listed_item.id, count=12))
    listed_item.refresh_from_db()


@pytest.fixture
def fuzz_route(route, authorizations, valid_case, listed_item):
    """Sends generated requests, each checked against the schema, and returns their statuses."""
    authorization = authorizations["marketplace" if "/marketplace/" in route else "owner"]

    def send_generated_cases(generation_mode):
        statuses = set()

        @seed(SEED)
        @settings(
            max_examples=EXAMPLE_COUNT,
            database=None,
            deadline=None,
            suppress_health_check=list(HealthCheck),
        )
        @given(OPERATIONS[route].as_strategy(generation_mode), st.booleans())
        def check_case(case, keeps_generated_ids):
            if not keeps_generated_ids:
                copy_stored_values(case, valid_case, listed_item)
            with transaction.atomic():
                statuses.add(send_case(case, authorization).status_code)
                transaction.set_rollback(True)

        check_case()
        return statuses

    return send_generated_cases


@pytest.mark.parametrize("route", OPERATIONS)
def test_valid_requests_conform_and_reach_success(fuzz_route):
    assert min(fuzz_route(GenerationMode.POSITIVE)) < 300


@pytest.mark.parametrize("route", ROUTES_WITH_INPUT)
def test_invalid_requests_conform_and_reach_validation(fuzz_route):
    assert fuzz_route(GenerationMode.NEGATIVE) & {400, 404}
