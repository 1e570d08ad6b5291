import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator

from accounts.models import DeviceToken
from accounts.services.members import remove_member
from accounts.tests.factories import MemberFactory
from accounts.tokens import issue_token, revoke_tokens
from config.asgi import application
from marketplace.services import update_business
from stock.services.pick_lists import save_pick_list
from stock.tests.factories import build_create, create_item, create_items
from stock.tests.helpers import (
    build_item_views,
    push_operations,
    put_item_views,
    return_item,
    sell_item,
    upload_photo,
)

pytestmark = pytest.mark.django_db(transaction=True)

RECEIVE_TIMEOUT_SECONDS = 30


async def receive_type(socket):
    return (await socket.receive_json_from(RECEIVE_TIMEOUT_SECONDS))["type"]


async def receive_close_code(socket):
    return (await socket.receive_output(RECEIVE_TIMEOUT_SECONDS))["code"]


async def run_sync(function, *args, **kwargs):
    return await database_sync_to_async(function)(*args, **kwargs)


@pytest.fixture
async def open_socket():
    sockets = []

    async def connect_socket():
        socket = WebsocketCommunicator(application, "/live")
        await socket.connect(RECEIVE_TIMEOUT_SECONDS)
        sockets.append(socket)
        return socket

    yield connect_socket
    for socket in sockets:
        await socket.disconnect(timeout=RECEIVE_TIMEOUT_SECONDS)


@pytest.fixture
def open_ready_socket(open_socket, member):
    async def authenticate_socket():
        socket = await open_socket()
        await socket.send_json_to({"token": await run_sync(issue_token, member)})
        assert await receive_type(socket) == "ready"
        return socket

    return authenticate_socket


class TestConnection:
    async def test_ping_gets_pong(self, open_ready_socket):
        socket = await open_ready_socket()

        await socket.send_json_to({"type": "ping"})

        assert await receive_type(socket) == "pong"

    @pytest.mark.parametrize(
        "frame",
        [
            {"text_data": '{"token": "wrong"}'},
            {"text_data": '{"token": ["wrong"]}'},
            {"text_data": '{"type": "ping"}'},
            {"text_data": "[]"},
            {"text_data": "{"},
            {"bytes_data": b"\xff"},
        ],
        ids=repr,
    )
    async def test_first_message_without_a_valid_token_closes(self, open_socket, frame):
        socket = await open_socket()

        await socket.send_to(**frame)

        assert await receive_close_code(socket) == 4401

    async def test_missing_first_message_closes_after_the_timeout(self, open_socket, monkeypatch):
        monkeypatch.setattr("sync.consumers.AUTHENTICATION_TIMEOUT_SECONDS", 0)

        socket = await open_socket()

        assert await receive_close_code(socket) == 4408

    async def test_token_of_an_inactive_business_closes(self, open_socket):
        member = await run_sync(MemberFactory, business__pending=True)
        socket = await open_socket()

        await socket.send_json_to({"token": await run_sync(issue_token, member)})

        assert await receive_close_code(socket) == 4403

    async def test_revoked_token_closes(self, open_ready_socket):
        socket = await open_ready_socket()

        await run_sync(revoke_tokens, DeviceToken.objects.all())

        assert await receive_close_code(socket) == 4401

    async def test_removal_of_the_member_closes(self, open_ready_socket, member):
        await run_sync(MemberFactory, business=member.business)
        socket = await open_ready_socket()

        await run_sync(remove_member, member.business_id, member.id)

        assert await receive_close_code(socket) == 4401


class TestNotification:
    async def test_push_is_announced_without_data(self, open_ready_socket, member_client):
        socket = await open_ready_socket()

        await run_sync(push_operations, member_client, build_create())

        assert await socket.receive_json_from(RECEIVE_TIMEOUT_SECONDS) == {"type": "changed"}

    async def test_photo_upload_is_announced(self, open_ready_socket, member, member_client):
        photo = await (await run_sync(create_item, member, "uploading")).photos.aget()
        socket = await open_ready_socket()

        await run_sync(upload_photo, member_client, photo.uuid)

        assert await receive_type(socket) == "changed"

    @pytest.mark.parametrize(
        ("status", "send_request"), [("listed", sell_item), ("sold", return_item)]
    )
    async def test_sale_or_return_is_announced(
        self, open_ready_socket, member, marketplace_client, status, send_request
    ):
        item = await run_sync(create_item, member, status)
        socket = await open_ready_socket()

        await run_sync(send_request, marketplace_client, item)

        assert await receive_type(socket) == "changed"

    async def test_new_views_are_announced(self, open_ready_socket, member, marketplace_client):
        [item_id] = await run_sync(create_items, member, 1)
        socket = await open_ready_socket()

        await run_sync(put_item_views, marketplace_client, build_item_views(item_id, 12))

        assert await receive_type(socket) == "changed"

    @pytest.mark.parametrize("change", [{"status": "suspended"}, {"margin_pct": 20}], ids=repr)
    async def test_business_change_is_announced(self, open_ready_socket, business, change):
        socket = await open_ready_socket()

        await run_sync(update_business, business.id, **change)

        assert await receive_type(socket) == "changed"

    async def test_pick_list_change_is_announced(self, open_ready_socket):
        socket = await open_ready_socket()

        await run_sync(save_pick_list, "car", "brand", "", ["Mazda"])

        assert await receive_type(socket) == "changed"

    async def test_change_of_another_business_is_not_announced(self, open_ready_socket):
        socket = await open_ready_socket()

        await run_sync(create_items, await run_sync(MemberFactory), 1)

        # The revocation follows any announcement through the same channel.
        await run_sync(revoke_tokens, DeviceToken.objects.all())
        assert await receive_close_code(socket) == 4401
