from typing import Any

from rest_framework.serializers import Serializer


def validate_data(serializer_class: type[Serializer[Any]], data: Any) -> dict[str, Any]:
    """Return the validated form of `data`, or raise the ValidationError that becomes a 400."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
