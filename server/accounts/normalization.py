"""Canonical forms of typed input. NFKC maps a Chinese keyboard's full-width characters to ASCII."""

import re
import unicodedata


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def normalize_identifier(text: str) -> str:
    # Category Cf holds the invisible direction marks and joiners that pasted text often carries.
    visible_text = "".join(char for char in text if unicodedata.category(char) != "Cf")
    return collapse_whitespace(unicodedata.normalize("NFKC", visible_text))


def normalize_email(email: str) -> str:
    return normalize_identifier(email).replace("。", ".").lower()


def normalize_registration_no(registration_no: str) -> str:
    return normalize_identifier(registration_no).upper()


def normalize_code(code: str) -> str:
    return re.sub(r"[ -]", "", normalize_identifier(code))
