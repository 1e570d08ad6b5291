import pytest

from accounts.live import get_token_group_name
from accounts.models import DeviceToken
from accounts.tests.helpers import create_member_client, get_error
from accounts.tokens import issue_token

pytestmark = pytest.mark.django_db


def test_token_key_is_not_stored(member):
    token_key = issue_token(member)

    assert token_key not in str(DeviceToken.objects.values().get())


@pytest.mark.parametrize(
    "header", ["", "Token", "Token wrong", "Token é", "Token {key} extra", "Bearer {key}", "{key}"]
)
def test_invalid_authorization_header_returns_401(member, anonymous_client, header):
    headers = {"Authorization": header.format(key=issue_token(member))}

    response = anonymous_client.get("/business", headers=headers)

    assert get_error(response) == (401, "not_authenticated")
    assert response["WWW-Authenticate"] == "Token"


def test_sign_out_revokes_only_the_calling_device(member, member_client):
    other_device_client = create_member_client(member)

    member_client.post("/auth/sign-out")

    assert member_client.get("/business").status_code == 401
    assert other_device_client.get("/business").status_code == 200


def test_sign_out_closes_the_live_connection(
    member, member_client, published_messages, django_capture_on_commit_callbacks
):
    group_name = get_token_group_name(member.tokens.get().id)

    with django_capture_on_commit_callbacks(execute=True):
        member_client.post("/auth/sign-out")

    assert published_messages == [(group_name, "token.revoked")]
