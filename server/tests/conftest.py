import pytest

from accounts.tests.factories import MemberFactory
from accounts.tokens import issue_token
from stock.tests.factories import create_item
from tests.contract import OPERATIONS
from tests.valid_requests import build_valid_request


@pytest.fixture
def authorizations(member, settings):
    """The Authorization header of each kind of caller."""
    return {
        "anonymous": None,
        "owner": f"Token {issue_token(member)}",
        "staff": f"Token {issue_token(MemberFactory(business=member.business, role='staff'))}",
        "other_business": f"Token {issue_token(MemberFactory())}",
        "marketplace": f"Bearer {settings.MARKETPLACE_API_KEY}",
    }


@pytest.fixture
def listed_item(member):
    return create_item(member)


@pytest.fixture
def valid_case(route, member, listed_item):
    return OPERATIONS[route].Case(**build_valid_request(route, member, listed_item))
