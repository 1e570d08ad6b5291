"""Item search that ignores case, accents, spacing and word order, with no database extension."""

import re
import unicodedata
from string import ascii_lowercase

from django.db.models import Q, QuerySet

from accounts.models import Business
from accounts.normalization import normalize_identifier
from stock.limits import MAX_SHORT_TEXT_LENGTH
from stock.models import Item, Sale
from stock.serializers.fields import parse_uuid

ACCENTED_LATIN_LETTERS = [chr(code_point) for code_point in range(0xC0, 0x180)]
OPTIONAL_SEPARATOR = "[ -]?"


def search_items(items: QuerySet[Item], query: str) -> QuerySet[Item]:
    """Match an item id, else an order id, else every word of `query`."""
    query = normalize_identifier(query)
    if not query:
        return items
    if item_id := parse_uuid(query):
        return items.filter(id=item_id)
    if sales := Sale.objects.filter(order_id__iexact=query):
        return items.filter(id__in=[sale.item_id for sale in sales])
    for word in _fold_text(query)[:MAX_SHORT_TEXT_LENGTH].split():
        pattern = _build_pattern(word)
        items = items.filter(
            Q(brand__iregex=pattern)
            | Q(model__iregex=pattern)
            | Q(stock_reference__iregex=pattern)
            | Q(business__in=Business.objects.filter(name__iregex=pattern))
        )
    return items


def _fold_text(text: str) -> str:
    decomposed_text = unicodedata.normalize("NFKD", text).lower()
    return unicodedata.normalize("NFC", re.sub("(?<=[a-z])[\u0300-\u036f]+", "", decomposed_text))


def _build_pattern(word: str) -> str:
    return OPTIONAL_SEPARATOR.join(map(_build_character_pattern, word.replace("-", "")))


def _build_character_pattern(character: str) -> str:
    if character not in ascii_lowercase:
        return re.escape(character)
    variants = [letter for letter in ACCENTED_LATIN_LETTERS if _fold_text(letter) == character]
    return f"[{character}{''.join(variants)}]"
