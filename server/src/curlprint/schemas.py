"""The base class and text types of every request and response model."""

import re
from collections.abc import Hashable
from typing import Annotated, TypeVar

from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

MAX_NAME_LENGTH = 200
MAX_NOTE_LENGTH = 2000
MAX_QUERY_LENGTH = 200
MAX_PAGE_SIZE = 100
MAX_PAGE_OFFSET = 1_000_000

# PostgreSQL text cannot hold NUL, and UTF-8 cannot encode an unpaired surrogate.
_UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")


def remove_unstorable_characters(value: object) -> object:
    return _UNSTORABLE_CHARACTERS.sub("", value) if isinstance(value, str) else value


def remove_duplicates(values: list[Hashable]) -> list[Hashable]:
    return list(dict.fromkeys(values))


UNIQUE = AfterValidator(remove_duplicates)
"""Annotation for a list input that keeps only the first occurrence of each value."""

STORABLE = BeforeValidator(remove_unstorable_characters)
"""Annotation for every free-text input. List it after the length constraints."""

Name = Annotated[str, Field(min_length=1, max_length=MAX_NAME_LENGTH), STORABLE]
Note = Annotated[str, Field(max_length=MAX_NOTE_LENGTH), STORABLE]
SearchText = Annotated[str, Field(max_length=MAX_QUERY_LENGTH), STORABLE]


class ApiModel(BaseModel):
    """A model with snake_case attributes and camelCase JSON fields."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        str_strip_whitespace=True,
        allow_inf_nan=False,
    )


ModelT = TypeVar("ModelT", bound=ApiModel)


def apply_changes(record: ModelT, changes: ApiModel, *, nullable_field: str) -> ModelT:
    """Return `record` with the fields that `changes` sets. Only `nullable_field` takes None."""
    values = {
        name: value
        for name, value in changes
        if name in changes.model_fields_set and (value is not None or name == nullable_field)
    }
    return record.model_copy(update=values)


class PageQuery(ApiModel):
    """Query parameters of a paged list. Declare as `Annotated[PageQuery, Query()]`."""

    limit: int = Field(default=20, ge=1, le=MAX_PAGE_SIZE)
    offset: int = Field(default=0, ge=0, le=MAX_PAGE_OFFSET)

    def get_next_offset(self, row_count: int) -> int | None:
        """Return the next page's offset, given the `row_count` of a query for `limit + 1` rows."""
        return self.offset + self.limit if row_count > self.limit else None
