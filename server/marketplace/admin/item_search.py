"""Item search that ignores case, accents, spacing and word order."""

from django.db.models import Q, QuerySet, Value
from django.db.models.functions import StrIndex
from django.db.models.lookups import GreaterThan

from accounts.models import Business
from accounts.normalization import normalize_identifier
from stock.limits import MAX_SHORT_TEXT_LENGTH
from stock.models import Item, Sale
from stock.search_text import fold_text
from stock.serializers.fields import parse_uuid

TRIGRAM_LENGTH = 3


def search_items(items: QuerySet[Item], query: str) -> QuerySet[Item]:
    """Match an item id, else an order id, else every word of `query`."""
    query = normalize_identifier(query)
    if not query:
        return items
    if item_id := parse_uuid(query):
        return items.filter(id=item_id)
    if sales := Sale.objects.filter(order_id__iexact=query):
        return items.filter(id__in=[sale.item_id for sale in sales])
    for word in sorted(set(query[:MAX_SHORT_TEXT_LENGTH].split())):
        items = items.filter(_build_word_condition(word))
    return items


def _build_word_condition(word: str) -> Q:
    folded_word = fold_text(Value(word))
    business_ids = (
        Business.objects.alias(folded_name=fold_text("name"))
        .filter(folded_name__contains=folded_word)
        .values_list("id", flat=True)
    )
    if len(word) < TRIGRAM_LENGTH:
        # For LIKE without a trigram, PostgreSQL reads the whole index as well as the whole table.
        has_word = GreaterThan(StrIndex("search_text", folded_word), 0)
        return Q(has_word) | Q(business_id__in=business_ids)
    # The ids are read first: a subquery inside an OR would make PostgreSQL scan every item.
    return Q(search_text__contains=folded_word) | Q(business_id__in=list(business_ids))
