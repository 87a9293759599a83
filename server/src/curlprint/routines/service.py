"""Reads and writes a member's routines and the archived versions of their steps."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.auth.models import UserRow
from curlprint.catalog.references import ProductReference, load_product_references
from curlprint.errors import ApiError, ErrorCode
from curlprint.routines.models import ArchivedStepRow, RoutineRow, RoutineStepRow, StepColumns
from curlprint.routines.schemas import (
    MAX_ROUTINE_COUNT,
    ArchivedStep,
    ArchivedStepInput,
    Routine,
    RoutineInput,
    RoutineStep,
    RoutineStepInput,
)
from curlprint.routines.step_history import replace_step_versions


async def list_routines(session: AsyncSession, user: UserRow) -> list[Routine]:
    query = select(RoutineRow).filter_by(user_id=user.id).order_by(RoutineRow.created_at)
    rows = (await session.scalars(query)).all()
    step_rows = [step_row for row in rows for step_row in row.steps]
    products_by_row = await _load_step_products(session, user, step_rows)

    def build_step(step_row: RoutineStepRow) -> RoutineStep:
        step = RoutineStepInput.model_validate(step_row)
        return RoutineStep(**dict(step), product=products_by_row[step_row])

    return [
        Routine(
            id=row.id,
            name=row.name,
            created_at=row.created_at,
            steps=[build_step(step_row) for step_row in row.steps],
        )
        for row in rows
    ]


async def save_routine(
    session: AsyncSession, user_id: UUID, routine_id: UUID, routine: RoutineInput
) -> list[RoutineStepInput]:
    """Create the routine with `routine_id`, or replace its name and steps. Return its steps."""
    await _check_routine_limit(session, user_id, routine_id)
    key = {"user_id": user_id, "id": routine_id}
    stored_routine = await session.get(RoutineRow, key) or RoutineRow()
    steps = await replace_step_versions(session, stored_routine, routine)
    step_rows = [
        RoutineStepRow(user_id=user_id, routine_id=routine_id, order=index, **dict(step))
        for index, step in enumerate(steps)
    ]
    await session.merge(RoutineRow(**key, name=routine.name, steps=step_rows))
    return steps


async def delete_routine(session: AsyncSession, user_id: UUID, routine_id: UUID) -> None:
    await session.execute(delete(RoutineRow).filter_by(user_id=user_id, id=routine_id))


async def list_archived_steps(session: AsyncSession, user: UserRow) -> list[ArchivedStep]:
    query = select(ArchivedStepRow).filter_by(user_id=user.id).order_by(ArchivedStepRow.valid_from)
    rows = (await session.scalars(query)).all()
    products_by_row = await _load_step_products(session, user, rows)
    return [
        ArchivedStep(**dict(ArchivedStepInput.model_validate(row)), product=products_by_row[row])
        for row in rows
    ]


async def _check_routine_limit(session: AsyncSession, user_id: UUID, routine_id: UUID) -> None:
    result = await session.execute(
        select(func.count()).where(RoutineRow.user_id == user_id, RoutineRow.id != routine_id)
    )
    if result.scalar_one() >= MAX_ROUTINE_COUNT:
        raise ApiError(
            ErrorCode.TOO_MANY_ROUTINES, f"A member can have at most {MAX_ROUTINE_COUNT} routines"
        )


async def _load_step_products(
    session: AsyncSession, user: UserRow, step_rows: Sequence[StepColumns]
) -> dict[StepColumns, ProductReference | None]:
    product_ids = {row.product_id for row in step_rows if row.product_id}
    products = await load_product_references(session, user, product_ids)
    return {row: products.get(row.product_id) if row.product_id else None for row in step_rows}
