"""A member's routines and their history. Each primary key starts with, and so indexes, user_id."""

import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Integer, func
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from curlprint.database import Base
from curlprint.routines.schemas import StepAction, StepFrequency


class MemberOwnedRow(Base):
    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )


class StepColumns:
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # Not a foreign key: an offline edit must be accepted even if its product is gone.
    product_id: Mapped[UUID | None]
    text: Mapped[str]
    action: Mapped[StepAction]
    frequency: Mapped[StepFrequency]
    weekday: Mapped[int | None]
    every_n_days: Mapped[int | None]
    start_date: Mapped[datetime.date | None]


class RoutineStepRow(StepColumns, Base):
    __tablename__ = "routine_steps"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "routine_id"], ["routines.user_id", "routines.id"], ondelete="CASCADE"
        ),
    )

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    routine_id: Mapped[UUID] = mapped_column(primary_key=True)
    order: Mapped[int]
    valid_from: Mapped[datetime.date]


class RoutineRow(MemberOwnedRow):
    __tablename__ = "routines"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    created_at: Mapped[datetime.datetime] = mapped_column(server_default=func.clock_timestamp())
    steps: Mapped[list[RoutineStepRow]] = relationship(
        order_by=RoutineStepRow.order, cascade="all, delete-orphan", lazy="selectin"
    )


class ArchivedStepRow(StepColumns, MemberOwnedRow):
    """Outlives its routine, so routine_id is not a foreign key."""

    __tablename__ = "archived_steps"

    valid_from: Mapped[datetime.date] = mapped_column(primary_key=True)
    valid_to: Mapped[datetime.date]
    routine_id: Mapped[UUID]
    routine_name: Mapped[str]
    order: Mapped[int]


class StepCompletionRow(MemberOwnedRow):
    """Outlives its step, so step_id is not a foreign key."""

    __tablename__ = "step_completions"

    step_id: Mapped[UUID] = mapped_column(primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True)


class WashScheduleRow(MemberOwnedRow):
    __tablename__ = "wash_schedules"

    valid_from: Mapped[datetime.date] = mapped_column(primary_key=True)
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    every_n_days: Mapped[int | None]
    start_date: Mapped[datetime.date | None]
    is_paused: Mapped[bool]


class WashDayOverrideRow(MemberOwnedRow):
    __tablename__ = "wash_day_overrides"

    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    is_wash_day: Mapped[bool]
