"""Reads the demo's data files, which are in dev/demo/ at the root of the repository."""

import tomllib
from io import BytesIO
from pathlib import Path
from typing import Any

from django.conf import settings
from PIL import Image

DEMO_DIRECTORY = Path(settings.BASE_DIR).parent / "dev" / "demo"

Entry = dict[str, Any]


def read_accounts() -> Entry:
    return _read_toml(DEMO_DIRECTORY / "businesses.toml")


def read_stock() -> list[Entry]:
    return [
        {"category": path.stem, **entry}
        for path in sorted(DEMO_DIRECTORY.glob("stock/*.toml"))
        for entry in _read_toml(path)["items"]
    ]


def read_photo_as_jpeg(category: str, photo_name: str) -> bytes:
    output = BytesIO()
    with Image.open(DEMO_DIRECTORY / "photos" / category / f"{photo_name}.webp") as image:
        image.save(output, "JPEG", quality=90)
    return output.getvalue()


def _read_toml(path: Path) -> Entry:
    return tomllib.loads(path.read_text(encoding="utf-8"))
