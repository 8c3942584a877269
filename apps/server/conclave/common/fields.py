import base64
from typing import Any

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from conclave.common.text import count_graphemes, normalise_code, normalise_email, normalise_name

# The longest emoji sequences have 10 code points; stacked combining marks are unbounded.
MAX_CODE_POINTS_PER_GRAPHEME = 10


@extend_schema_field(OpenApiTypes.BYTE)
class Base64Field(serializers.Field):
    """Bytes as padded standard base64. `length` and `max_length` count decoded bytes."""

    default_error_messages = {
        "invalid": "Must be a base64 string.",
        "length": "Must be exactly {length} bytes, got {actual_length}.",
        "max_length": "Must be at most {max_length} bytes, got {actual_length}.",
    }

    def __init__(
        self, *, length: int | None = None, max_length: int | None = None, **kwargs: Any
    ) -> None:
        super().__init__(**kwargs)
        self.length = length
        self.max_length = max_length

    def to_internal_value(self, data: Any) -> bytes:
        try:
            value = base64.b64decode(data, validate=True)
        except (TypeError, ValueError):
            self.fail("invalid")
        if self.length is not None and len(value) != self.length:
            self.fail("length", length=self.length, actual_length=len(value))
        if self.max_length is not None and len(value) > self.max_length:
            self.fail("max_length", max_length=self.max_length, actual_length=len(value))
        return value

    def to_representation(self, value: bytes | memoryview) -> str:
        return base64.b64encode(value).decode()


class NameField(serializers.CharField):
    """A single-line name in any script. Store it in a `TextField`: the limit is in graphemes."""

    def __init__(self, *, max_graphemes: int, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.max_graphemes = max_graphemes

    def to_internal_value(self, data: Any) -> str:
        name = normalise_name(super().to_internal_value(data))
        if not name and not self.allow_blank:
            self.fail("blank")
        max_code_points = self.max_graphemes * MAX_CODE_POINTS_PER_GRAPHEME
        if len(name) > max_code_points or count_graphemes(name) > self.max_graphemes:
            self.fail("max_length", max_length=self.max_graphemes)
        return name


class EmailField(serializers.EmailField):
    """An e-mail address in any letter case, returned in lower case."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return normalise_email(super().to_internal_value(data))


class CodeField(serializers.CharField):
    """A code with any letter case, spaces or dashes, returned as `normalise_code` returns it."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=64, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return normalise_code(super().to_internal_value(data))
