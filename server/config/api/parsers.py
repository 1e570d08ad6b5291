import json
from collections.abc import Mapping
from typing import IO, Any

from rest_framework.parsers import BaseParser
from rest_framework.request import Request
from rest_framework.utils.json import strict_constant

from config.api.errors import MalformedRequestError, PayloadTooLargeError

MAX_JSON_BYTES = 1024 * 1024


def read_limited_body(request: Request, max_bytes: int) -> bytes:
    """Read `request.stream`, which DATA_UPLOAD_MAX_MEMORY_SIZE does not bound."""
    if request.stream is None:
        return b""
    byte_count = int(request.META["CONTENT_LENGTH"])
    if byte_count > max_bytes:
        raise PayloadTooLargeError(f"The body must be at most {max_bytes} bytes, got {byte_count}.")
    return bytes(request.stream.read(max_bytes))


class JsonParser(BaseParser):
    media_type = "application/json"

    def parse(
        self,
        stream: IO[bytes],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        assert parser_context is not None, "Request always passes parser_context"
        body = read_limited_body(parser_context["request"], MAX_JSON_BYTES)
        try:
            # Not orjson, which rejects the whole body for a lone surrogate in one operation.
            return json.loads(body, parse_constant=strict_constant)
        except ValueError as error:
            raise MalformedRequestError(f"The request body is not valid JSON: {error}") from error
