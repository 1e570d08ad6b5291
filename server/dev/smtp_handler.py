from argparse import ArgumentParser
from pathlib import Path
from typing import Self

from aiosmtpd.smtp import SMTP, Envelope, Session

MESSAGE_SEPARATOR = b"\n" + b"-" * 79 + b"\n"


class FileHandler:
    """An aiosmtpd handler that writes the format of Django's file-based mail backend."""

    def __init__(self, output_path: Path) -> None:
        self.output_path = output_path

    @classmethod
    def from_cli(cls, parser: ArgumentParser, output_path: str) -> Self:
        return cls(Path(output_path))

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        with self.output_path.open("ab") as output_file:
            output_file.write(content.replace(b"\r\n", b"\n") + MESSAGE_SEPARATOR)
        return "250 OK"
