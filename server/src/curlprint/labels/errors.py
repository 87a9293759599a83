"""The error for a label past the parser's limits."""

from curlprint.errors import ApiError


class LabelLimitError(ApiError):
    """The label exceeds `MAX_LABEL_LENGTH` or `MAX_INGREDIENT_COUNT`."""
