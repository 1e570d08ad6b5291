"""Form fields that accept values as operators type or paste them."""

import re
from collections.abc import Callable
from typing import Any

from django import forms

from accounts.models import MAX_MARGIN_PCT
from accounts.normalization import collapse_whitespace, normalize_identifier
from stock.limits import MAX_SHORT_TEXT_LENGTH

# Django alone would read "1_5" as 15, and the count "1.000" as 1.
MARGIN_PATTERN = re.compile(r"-?[\d.]*")
COUNT_PATTERN = re.compile(r"-?(\d*|\d{1,3}([, ]\d{3})+)")


class NormalizedTextField(forms.CharField):
    def __init__(self, normalize_text: Callable[[str], str], **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.normalize_text = normalize_text

    def to_python(self, value: Any) -> str:
        return self.normalize_text(value or "")


class MarginField(forms.DecimalField):
    widget = forms.TextInput({"inputmode": "decimal", "autofocus": True})

    def __init__(self) -> None:
        super().__init__(
            label="Margin (%)",
            help_text="With 15%, an own price of 100,000 gives a retail price of 115,000.",
            min_value=0,
            max_value=MAX_MARGIN_PCT,
            decimal_places=2,
            error_messages={"invalid": "Enter a number such as 15 or 12.5."},
        )

    def to_python(self, value: Any) -> Any:
        text = normalize_identifier(value or "").removesuffix("%").strip()
        if not MARGIN_PATTERN.fullmatch(text):
            raise forms.ValidationError(self.error_messages["invalid"])
        return super().to_python(text)


class CountField(forms.IntegerField):
    widget = forms.TextInput({"inputmode": "numeric"})

    def to_python(self, value: Any) -> int | None:
        text = normalize_identifier(value or "")
        if not COUNT_PATTERN.fullmatch(text):
            raise forms.ValidationError(self.error_messages["invalid"])
        return super().to_python(re.sub("[, ]", "", text))


class LinesField(forms.Field):
    """One value a line. Drops blank lines, and values that repeat in any letter case."""

    widget = forms.Textarea({"rows": 20})

    def prepare_value(self, value: list[str] | str | None) -> str | None:
        return "\n".join(value) if isinstance(value, list) else value

    def to_python(self, value: Any) -> list[str]:
        lines_by_key: dict[str, str] = {}
        for line in filter(None, map(collapse_whitespace, (value or "").splitlines())):
            lines_by_key.setdefault(line.casefold(), line)
        return list(lines_by_key.values())

    def validate(self, value: list[str]) -> None:
        super().validate(value)
        line_field = forms.CharField(
            max_length=MAX_SHORT_TEXT_LENGTH,
            error_messages={"max_length": "“%(value).30s…” is over %(limit_value)d characters."},
        )
        for line in value:
            line_field.clean(line)
