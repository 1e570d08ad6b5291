import asyncio

import pytest
from channels.layers import get_channel_layer
from django.db import transaction

from accounts.revisions import notify_business_changed

pytestmark = pytest.mark.django_db(transaction=True)


def test_rolled_back_change_is_not_published(business, published_messages):
    with transaction.atomic():
        notify_business_changed(business.id)
        transaction.set_rollback(True)

    assert published_messages == []


def test_request_succeeds_when_redis_refuses_connections(member_client, settings, closed_port):
    settings.CHANNEL_LAYERS = {
        "default": {
            "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
            "CONFIG": {"hosts": [f"redis://127.0.0.1:{closed_port}"]},
        }
    }

    assert member_client.post("/auth/sign-out").status_code == 204


def test_request_succeeds_when_redis_never_answers(member_client, monkeypatch):
    monkeypatch.setattr(get_channel_layer(), "group_send", lambda *args: asyncio.Event().wait())

    assert member_client.post("/auth/sign-out").status_code == 204
