import re
from dataclasses import dataclass
from uuid import UUID

from sync.errors import InvalidCursorError

CURSOR_PATTERN = re.compile(r"([0-9a-f]{32})\.([0-9]{1,18})\.([0-9]{1,18})")


@dataclass(frozen=True)
class Cursor:
    business_id: UUID
    revision: int
    pick_list_version: int


def encode_cursor(cursor: Cursor) -> str:
    return f"{cursor.business_id.hex}.{cursor.revision}.{cursor.pick_list_version}"


def decode_cursor(text: str) -> Cursor:
    match = CURSOR_PATTERN.fullmatch(text)
    if match is None:
        raise InvalidCursorError
    return Cursor(UUID(match[1]), int(match[2]), int(match[3]))
