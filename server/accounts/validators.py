import re

from django.core.exceptions import ValidationError
from django.core.validators import validate_email


def validate_plain_email(email: str) -> None:
    """Also reject quoted, encoded and non-ASCII forms, which mail servers rewrite or refuse."""
    validate_email(email)
    if not email.isascii() or re.search(r'["?\[]', email):
        raise ValidationError(validate_email.message, code=validate_email.code)
