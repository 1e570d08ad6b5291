import socket
from datetime import UTC, datetime

import pytest
from rest_framework.test import APIClient

from accounts.models import MemberRole
from accounts.tests.factories import BusinessFactory, MemberFactory
from accounts.tests.helpers import create_member_client


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


@pytest.fixture
def clock(time_machine):
    """A frozen clock; advance it with `clock.shift(timedelta)`."""
    time_machine.move_to(datetime(2026, 3, 2, 4, 0, tzinfo=UTC), tick=False)
    return time_machine


@pytest.fixture
def business(db):
    return BusinessFactory()


@pytest.fixture
def member(business):
    """The owner of `business`."""
    return MemberFactory(business=business)


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def member_client(member):
    return create_member_client(member)


@pytest.fixture
def staff_member(member):
    return MemberFactory(business=member.business, role=MemberRole.STAFF)


@pytest.fixture
def staff_client(staff_member):
    return create_member_client(staff_member)


@pytest.fixture
def marketplace_client(db, settings):
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {settings.MARKETPLACE_API_KEY}")
    return client


@pytest.fixture
def closed_port():
    """A loopback port that is bound but refuses connections."""
    with socket.socket() as server:
        server.bind(("127.0.0.1", 0))
        yield server.getsockname()[1]
