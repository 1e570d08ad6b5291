from django.urls.converters import UUIDConverter


class CaseInsensitiveUUIDConverter(UUIDConverter):
    """Matches what request bodies accept. Django's `uuid` converter matches only lower case."""

    regex = "[0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{4}-[0-9a-fA-F]{12}"
