from typing import Any

from rest_framework.serializers import BaseSerializer


def validate_input(serializer_class: type[BaseSerializer], data: Any) -> dict[str, Any]:
    """Returns the validated form of `data`, or raises `ValidationError`."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data
