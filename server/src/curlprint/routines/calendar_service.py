"""Reads and writes a member's wash schedule, wash day overrides and step completions."""

import datetime
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.calendar_dates import reject_future_date
from curlprint.routines.models import StepCompletionRow, WashDayOverrideRow, WashScheduleRow
from curlprint.routines.queries import upsert_row
from curlprint.routines.schemas import (
    StepCompletions,
    WashDayOverride,
    WashSchedule,
    WashScheduleInput,
)


async def list_wash_schedules(session: AsyncSession, user_id: UUID) -> list[WashSchedule]:
    query = select(WashScheduleRow).filter_by(user_id=user_id).order_by(WashScheduleRow.valid_from)
    return [WashSchedule.model_validate(row) for row in await session.scalars(query)]


async def save_wash_schedule(
    session: AsyncSession, user_id: UUID, valid_from: datetime.date, schedule: WashScheduleInput
) -> None:
    await upsert_row(session, WashScheduleRow, user_id, valid_from=valid_from, **dict(schedule))


async def list_overrides(session: AsyncSession, user_id: UUID) -> list[WashDayOverride]:
    query = select(WashDayOverrideRow).filter_by(user_id=user_id).order_by(WashDayOverrideRow.date)
    return [WashDayOverride.model_validate(row) for row in await session.scalars(query)]


async def save_override(session: AsyncSession, user_id: UUID, override: WashDayOverride) -> None:
    await upsert_row(session, WashDayOverrideRow, user_id, **dict(override))


async def delete_override(session: AsyncSession, user_id: UUID, date: datetime.date) -> None:
    await session.execute(delete(WashDayOverrideRow).filter_by(user_id=user_id, date=date))


async def list_completions(session: AsyncSession, user_id: UUID) -> list[StepCompletions]:
    dates = func.array_agg(aggregate_order_by(StepCompletionRow.date, StepCompletionRow.date))
    rows = await session.execute(
        select(StepCompletionRow.step_id, dates.label("dates"))
        .filter_by(user_id=user_id)
        .group_by(StepCompletionRow.step_id)
    )
    return [StepCompletions.model_validate(row) for row in rows]


async def save_completion(
    session: AsyncSession, user_id: UUID, step_id: UUID, date: datetime.date
) -> None:
    reject_future_date(date)
    await upsert_row(session, StepCompletionRow, user_id, step_id=step_id, date=date)


async def delete_completion(
    session: AsyncSession, user_id: UUID, step_id: UUID, date: datetime.date
) -> None:
    await session.execute(
        delete(StepCompletionRow).filter_by(user_id=user_id, step_id=step_id, date=date)
    )
