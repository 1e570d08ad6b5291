from django.db.models import Func, TextField, Value
from django.db.models.expressions import Combinable
from django.db.models.functions import Lower

# Spaces, hyphens and the combining accents that NFKD splits from their letters.
IGNORED_CHARACTER_PATTERN = r"[\u0300-\u036f -]"


def fold_text(expression: Combinable | str) -> Lower:
    """Remove case, accents and spacing in the database, so "Hermès K-28" becomes "hermesk28".

    Item.search_text stores the result, so a change here needs a migration.
    """
    decomposed_text = Func(expression, Value("NFKD"), function="pg_catalog.normalize")
    return Lower(
        Func(
            decomposed_text,
            Value(IGNORED_CHARACTER_PATTERN),
            Value(""),
            Value("g"),
            function="regexp_replace",
            output_field=TextField(),
        )
    )
