"""The signed-in member's wash days and completed steps. Every write is idempotent."""

import datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from curlprint.auth.dependencies import CurrentUser
from curlprint.database import SessionDependency
from curlprint.routines import calendar_service
from curlprint.routines.schemas import (
    StepCompletions,
    WashDayOverride,
    WashDayOverrideInput,
    WashSchedule,
    WashScheduleInput,
)

StepId = Annotated[UUID, Path(alias="stepId")]
ValidFrom = Annotated[datetime.date, Path(alias="validFrom")]

router = APIRouter(tags=["routines"])


@router.get("/wash-schedules")
async def list_wash_schedules(user: CurrentUser, session: SessionDependency) -> list[WashSchedule]:
    """Return every version of the schedule, oldest first."""
    return await calendar_service.list_wash_schedules(session, user.id)


@router.put("/wash-schedules/{validFrom}", status_code=204)
async def save_wash_schedule(
    valid_from: ValidFrom, body: WashScheduleInput, user: CurrentUser, session: SessionDependency
) -> None:
    """Start a version of the schedule on `validFrom`, or overwrite the one that starts then."""
    await calendar_service.save_wash_schedule(session, user.id, valid_from, body)


@router.get("/wash-day-overrides")
async def list_wash_day_overrides(
    user: CurrentUser, session: SessionDependency
) -> list[WashDayOverride]:
    return await calendar_service.list_overrides(session, user.id)


@router.put("/wash-day-overrides/{date}", status_code=204)
async def save_wash_day_override(
    date: datetime.date, body: WashDayOverrideInput, user: CurrentUser, session: SessionDependency
) -> None:
    """Add or skip one wash day, whatever the schedule says."""
    override = WashDayOverride(date=date, is_wash_day=body.is_wash_day)
    await calendar_service.save_override(session, user.id, override)


@router.delete("/wash-day-overrides/{date}", status_code=204)
async def delete_wash_day_override(
    date: datetime.date, user: CurrentUser, session: SessionDependency
) -> None:
    await calendar_service.delete_override(session, user.id, date)


@router.get("/completions")
async def list_completions(user: CurrentUser, session: SessionDependency) -> list[StepCompletions]:
    """Return the dates on which each step was completed, deleted steps included."""
    return await calendar_service.list_completions(session, user.id)


@router.put("/completions/{stepId}/{date}", status_code=204)
async def save_completion(
    step_id: StepId, date: datetime.date, user: CurrentUser, session: SessionDependency
) -> None:
    await calendar_service.save_completion(session, user.id, step_id, date)


@router.delete("/completions/{stepId}/{date}", status_code=204)
async def delete_completion(
    step_id: StepId, date: datetime.date, user: CurrentUser, session: SessionDependency
) -> None:
    await calendar_service.delete_completion(session, user.id, step_id, date)
