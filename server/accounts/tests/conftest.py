import pytest
from channels.layers import get_channel_layer
from django.test import override_settings


@pytest.fixture
def request_code(anonymous_client, mailoutbox):
    """Return a function that requests a code for an address and reads it from the mail."""

    def request_code(email):
        response = anonymous_client.post("/auth/code", {"email": email})
        assert response.status_code == 204
        return mailoutbox[-1].subject.split()[0]

    return request_code


@pytest.fixture
def published_messages(monkeypatch):
    """The (group name, message type) pairs that are sent to the channel layer."""
    messages = []

    async def record_message(group_name, message):
        messages.append((group_name, message["type"]))

    monkeypatch.setattr(get_channel_layer(), "group_send", record_message)
    return messages


@pytest.fixture
def smtp_outage(closed_port):
    """A context manager within which mail goes to an SMTP server that is down."""
    return override_settings(
        EMAIL_BACKEND="django.core.mail.backends.smtp.EmailBackend",
        EMAIL_HOST="127.0.0.1",
        EMAIL_PORT=closed_port,
    )
