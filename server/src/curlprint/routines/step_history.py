"""Ends and starts step versions, so that a write changes no day before the edit that caused it."""

import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.routines.models import ArchivedStepRow, RoutineRow, RoutineStepRow
from curlprint.routines.queries import upsert_row
from curlprint.routines.schemas import ArchivedStepInput, RoutineInput, RoutineStepInput


async def replace_step_versions(
    session: AsyncSession, stored_routine: RoutineRow, routine: RoutineInput
) -> list[RoutineStepInput]:
    """Archive the stored versions that `routine` ends, and return its steps as they are stored."""
    kept_steps_by_id: dict[UUID, RoutineStepInput] = {}
    for row in stored_routine.steps:
        stored_step = RoutineStepInput.model_validate(row)
        if _is_unchanged(stored_step, routine):
            kept_steps_by_id[row.id] = stored_step
        else:
            await _archive_step(session, row, stored_routine.name, _get_edit_date(routine, row.id))
    return [
        kept_steps_by_id.get(step.id) or _start_version(step, _get_edit_date(routine, step.id))
        for step in routine.steps
    ]


async def save_archived_step(session: AsyncSession, user_id: UUID, step: ArchivedStepInput) -> None:
    """Store `step` unless that version has already ended, perhaps on another device."""
    key = {"user_id": user_id, "id": step.id, "valid_from": step.valid_from}
    if await session.get(ArchivedStepRow, key) is None:
        await upsert_row(session, ArchivedStepRow, user_id, **dict(step))


def _get_edit_date(routine: RoutineInput, step_id: UUID) -> datetime.date:
    # A difference that the device did not make comes from its outdated copy of the routine.
    return routine.step_edit_dates.get(step_id, routine.today)


def _is_unchanged(stored_step: RoutineStepInput, routine: RoutineInput) -> bool:
    content = stored_step.model_dump(exclude={"valid_from"})
    return stored_step.id not in routine.step_edit_dates and any(
        step.id == stored_step.id and step.model_dump(exclude={"valid_from"}) == content
        for step in routine.steps
    )


def _start_version(step: RoutineStepInput, edit_date: datetime.date) -> RoutineStepInput:
    return step.model_copy(update={"valid_from": max(step.valid_from, edit_date)})


async def _archive_step(
    session: AsyncSession, row: RoutineStepRow, routine_name: str, valid_to: datetime.date
) -> None:
    if valid_to <= row.valid_from:
        return
    await upsert_row(
        session,
        ArchivedStepRow,
        row.user_id,
        **dict(RoutineStepInput.model_validate(row)),
        valid_to=valid_to,
        routine_id=row.routine_id,
        routine_name=routine_name,
        order=row.order,
    )
