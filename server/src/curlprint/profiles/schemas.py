"""The hair profile and its answers."""

from enum import StrEnum
from typing import Annotated

from pydantic import Field

from curlprint.schemas import STORABLE, UNIQUE, ApiModel

MAX_GOAL_COUNT = 3
MAX_CUSTOM_AVOID_COUNT = 50
MAX_AVOID_TERM_LENGTH = 100

AvoidTerm = Annotated[str, Field(min_length=1, max_length=MAX_AVOID_TERM_LENGTH), STORABLE]


class CurlPattern(StrEnum):
    TYPE_2A = "2A"
    TYPE_2B = "2B"
    TYPE_2C = "2C"
    TYPE_3A = "3A"
    TYPE_3B = "3B"
    TYPE_3C = "3C"
    TYPE_4A = "4A"
    TYPE_4B = "4B"
    TYPE_4C = "4C"


class Porosity(StrEnum):
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"


class Density(StrEnum):
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"


class Thickness(StrEnum):
    FINE = "fine"
    MEDIUM = "medium"
    COARSE = "coarse"


class Scalp(StrEnum):
    DRY = "dry"
    BALANCED = "balanced"
    OILY = "oily"


class Goal(StrEnum):
    MOISTURE = "moisture"
    DEFINITION = "definition"
    GROWTH = "growth"
    FRIZZ_CONTROL = "frizz-control"
    VOLUME = "volume"
    REPAIR = "repair"


class AvoidGroup(StrEnum):
    SULFATES = "sulfates"
    SILICONES = "silicones"
    FRAGRANCE = "fragrance"
    PROTEIN = "protein"
    DRYING_ALCOHOLS = "drying-alcohols"


class HairProfile(ApiModel):
    curl_pattern: CurlPattern
    porosity: Porosity
    density: Density
    thickness: Thickness
    scalp: Scalp
    goals: Annotated[list[Goal], Field(min_length=1, max_length=MAX_GOAL_COUNT), UNIQUE]
    avoid: Annotated[list[AvoidGroup], UNIQUE]
    custom_avoid: Annotated[list[AvoidTerm], Field(max_length=MAX_CUSTOM_AVOID_COUNT), UNIQUE]
