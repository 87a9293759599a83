"""Request and response models of the routine routes. Every date is a local calendar date."""

import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, field_validator, model_validator

from curlprint.catalog.references import ProductReference
from curlprint.schemas import MAX_NAME_LENGTH, STORABLE, UNIQUE, ApiModel, Name

MAX_ROUTINE_COUNT = 50
MAX_STEP_COUNT = 50
MAX_INTERVAL_DAYS = 90

Weekday = Annotated[int, Field(ge=0, le=6, description="0 is Sunday.")]
IntervalDays = Annotated[int, Field(ge=1, le=MAX_INTERVAL_DAYS)]


class StepAction(StrEnum):
    CLEANSE = "cleanse"
    CONDITION = "condition"
    TREAT = "treat"
    LEAVE_IN = "leave-in"
    STYLE = "style"
    SEAL = "seal"


class StepFrequency(StrEnum):
    DAILY = "daily"
    WASH_DAY = "wash-day"
    WEEKLY = "weekly"
    CUSTOM = "custom"


class RoutineStepInput(ApiModel):
    id: UUID = Field(description="Generated on the device. Every version of a step has the same.")
    product_id: UUID | None
    text: Annotated[str, Field(max_length=MAX_NAME_LENGTH), STORABLE]
    action: StepAction
    frequency: StepFrequency
    weekday: Weekday | None
    every_n_days: IntervalDays | None
    start_date: datetime.date | None
    valid_from: datetime.date = Field(description="The first date of this version of the step.")

    @model_validator(mode="after")
    def check_required_fields(self) -> Self:
        if self.product_id is None and not self.text:
            raise ValueError("a step requires productId or text")
        if self.frequency is StepFrequency.WEEKLY and self.weekday is None:
            raise ValueError("a weekly step requires weekday")
        if self.frequency is StepFrequency.CUSTOM and not (self.every_n_days and self.start_date):
            raise ValueError("a custom step requires everyNDays and startDate")
        return self


class RoutineStep(RoutineStepInput):
    product: ProductReference | None = Field(
        description="Null without `productId`, or if the member cannot see that product."
    )


class RoutineInput(ApiModel):
    name: Name
    steps: list[RoutineStepInput] = Field(
        max_length=MAX_STEP_COUNT, description="The current version of each step, in order."
    )
    today: datetime.date = Field(description="The device's date when it sends the request.")
    step_edit_dates: dict[UUID, datetime.date] = Field(
        default_factory=dict,
        description=(
            "By step id, the date of the device's first unsent addition, change or removal. Any "
            "other difference from the stored steps applies from `today`."
        ),
    )

    @field_validator("steps")
    @classmethod
    def check_unique_ids(cls, steps: list[RoutineStepInput]) -> list[RoutineStepInput]:
        if len({step.id for step in steps}) < len(steps):
            raise ValueError("each step must have a different id")
        return steps


class Routine(ApiModel):
    id: UUID
    name: str
    steps: list[RoutineStep]
    created_at: datetime.datetime


class RoutineList(ApiModel):
    items: list[Routine] = Field(max_length=MAX_ROUTINE_COUNT, description="Oldest first.")


class ArchivedStepInput(RoutineStepInput):
    """A version of a step that a change or a deletion has ended."""

    valid_to: datetime.date = Field(description="The first date on which it no longer applies.")
    routine_id: UUID
    routine_name: Name
    order: int = Field(ge=0, lt=MAX_STEP_COUNT, description="Its last index in the routine.")

    @model_validator(mode="after")
    def check_validity_period(self) -> Self:
        if self.valid_to <= self.valid_from:
            raise ValueError(f"validTo must be > {self.valid_from}, got {self.valid_to}")
        return self


class ArchivedStep(ArchivedStepInput, RoutineStep):
    pass


class StepCompletions(ApiModel):
    step_id: UUID
    dates: list[datetime.date] = Field(description="Ascending.")


class WashScheduleInput(ApiModel):
    """Wash days fall on `weekdays`, or every `everyNDays` from `startDate`, or never."""

    weekdays: Annotated[list[Weekday], Field(max_length=7), UNIQUE]
    every_n_days: IntervalDays | None
    start_date: datetime.date | None
    is_paused: bool = Field(description="No step of any routine is due.")

    @model_validator(mode="after")
    def check_recurrence(self) -> Self:
        if (self.every_n_days is None) != (self.start_date is None):
            raise ValueError("everyNDays and startDate must be given together")
        if self.every_n_days and self.weekdays:
            raise ValueError("weekdays must be empty when everyNDays is given")
        return self


class WashSchedule(WashScheduleInput):
    valid_from: datetime.date = Field(description="It applies until the next version's date.")


class WashDayOverrideInput(ApiModel):
    is_wash_day: bool


class WashDayOverride(WashDayOverrideInput):
    date: datetime.date
