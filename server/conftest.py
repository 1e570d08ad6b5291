import socket

import pytest
from rest_framework.test import APIClient

from accounts.tests.factories import BusinessFactory, MemberFactory
from accounts.tests.helpers import create_member_client


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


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
