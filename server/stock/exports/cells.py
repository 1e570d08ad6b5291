"""Keeps text as text when a spreadsheet opens the CSV. Quoting a cell does not achieve that."""

import re
import unicodedata

FORMULA_PREFIXES = ("=", "+", "-", "@")
BOOLEANS = ("TRUE", "FALSE")

# Excel shows these as typed. It switches to scientific notation at 12 digits.
PLAIN_INTEGER = re.compile(r"0|[1-9][0-9]{0,10}")
# The letters that can be part of a number, a time or a date: 1E5, 9 AM, MAR-1.
VALUE_WORDS = re.compile(
    r"(?<=[0-9])E(?=[-+]?[0-9])"
    r"|(?<=[0-9]) [AP]M?$"
    r"|(JAN|FEB|MAR|APR|MAY|JUN|JUL|AUG|SEPT?|OCT|NOV|DEC)(R?UARY|CH|IL|E|Y|UST|EMBER|OBER)?"
)
DIGITS_AND_SEPARATORS = re.compile(r"(?=.*[0-9])[-+0-9 .,:/%$¥£€()]+")


def escape_text(text: str) -> str:
    """Prefix an apostrophe if a spreadsheet would evaluate `text` or convert it to another type."""
    # Excel in East Asian locales reads full-width signs and digits like ASCII ones.
    normalized_text = unicodedata.normalize("NFKC", text).strip().upper()
    if normalized_text.startswith(FORMULA_PREFIXES) or _is_converted(normalized_text):
        return f"'{text}"
    return text


def _is_converted(text: str) -> bool:
    if PLAIN_INTEGER.fullmatch(text):
        return False
    return text in BOOLEANS or bool(DIGITS_AND_SEPARATORS.fullmatch(VALUE_WORDS.sub("", text)))
