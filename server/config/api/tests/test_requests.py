import gzip
import json

import pytest

from accounts.tests.helpers import get_error
from config.api.parsers import MAX_JSON_BYTES

pytestmark = pytest.mark.urls("config.api.tests.urls")

LARGE_BODY = {"text": "a" * 2048}


def post_json(client, body, **headers):
    return client.post("/echo", body, content_type="application/json", headers=headers)


@pytest.mark.parametrize(
    "body",
    [b"{", b"\xff\xfe\xfd", b'{"a": NaN}', b"[" * 100_000, b"1" * 10_000],
    ids=["truncated", "not_utf8", "nan", "deeply_nested", "huge_integer"],
)
def test_malformed_json_returns_400(client, body):
    response = post_json(client, body)

    assert get_error(response) == (400, "malformed_request")


def test_body_at_the_size_limit_is_accepted(client):
    assert post_json(client, b"{}".ljust(MAX_JSON_BYTES)).status_code == 200


def test_body_above_the_size_limit_returns_413(client):
    response = post_json(client, b"{}".ljust(MAX_JSON_BYTES + 1))

    assert get_error(response) == (413, "payload_too_large")


def test_chunked_body_returns_411(client):
    response = client.generic("POST", "/echo", headers={"Transfer-Encoding": "chunked"})

    assert get_error(response) == (411, "length_required")


def test_form_body_returns_415(client):
    response = client.post("/echo", {"name": "value"})

    assert get_error(response) == (415, "unsupported_media_type")


@pytest.mark.parametrize("path", ["/unknown", "/echo/"])
def test_unknown_path_returns_json_404(client, path):
    response = client.get(path)

    assert get_error(response) == (404, "not_found")


def test_unsupported_method_returns_json_405(client):
    response = client.get("/echo")

    assert get_error(response) == (405, "method_not_allowed")


def test_unknown_host_returns_json_400(client, settings):
    settings.ALLOWED_HOSTS = ["lotbook.example"]

    response = client.get("/image")

    assert get_error(response) == (400, "malformed_request")


def test_unhandled_exception_returns_json_500_without_its_message(client):
    client.raise_request_exception = False

    response = client.get("/failure")

    assert get_error(response) == (500, "server_error")
    assert b"internal detail" not in response.content


def test_accept_header_is_ignored(client):
    assert post_json(client, {}, Accept="text/html")["Content-Type"] == "application/json"


def test_response_is_not_cacheable_by_default(client):
    assert post_json(client, {})["Cache-Control"] == "no-store"


def test_cache_control_of_a_view_is_kept(client):
    assert client.get("/image")["Cache-Control"] == "immutable"


def test_large_json_is_gzipped(client):
    response = post_json(client, LARGE_BODY, accept_encoding="gzip, br")

    assert response["Content-Encoding"] == "gzip"
    assert int(response["Content-Length"]) == len(response.content)
    assert json.loads(gzip.decompress(response.content)) == LARGE_BODY


def test_json_is_not_gzipped_without_accept_encoding(client):
    assert post_json(client, LARGE_BODY).json() == LARGE_BODY


def test_image_is_not_gzipped(client):
    assert "Content-Encoding" not in client.get("/image", headers={"Accept-Encoding": "gzip"})
