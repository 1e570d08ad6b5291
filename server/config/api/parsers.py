import json
from collections.abc import Mapping
from typing import IO, Any

from rest_framework.parsers import BaseParser
from rest_framework.utils.json import strict_constant

from config.api.errors import MalformedRequestError, PayloadTooLargeError

MAX_JSON_BYTES = 1024 * 1024


def read_limited_body(stream: IO[bytes], max_bytes: int) -> bytes:
    """Read a parser's `stream`, which DATA_UPLOAD_MAX_MEMORY_SIZE does not bound."""
    body = stream.read(max_bytes + 1)
    if len(body) > max_bytes:
        raise PayloadTooLargeError(f"The request body exceeds {max_bytes} bytes.")
    return body


class JsonParser(BaseParser):
    media_type = "application/json"

    def parse(
        self,
        stream: IO[bytes],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        body = read_limited_body(stream, MAX_JSON_BYTES)
        try:
            # Not orjson, which rejects the whole body for a lone surrogate in one operation.
            return json.loads(body, parse_constant=strict_constant)
        except ValueError as error:
            raise MalformedRequestError(f"The request body is not valid JSON: {error}") from error
