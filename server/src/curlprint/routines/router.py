"""The signed-in member's routines. Every write is idempotent."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from curlprint.auth.dependencies import CurrentUser
from curlprint.database import SessionDependency
from curlprint.routines import service, step_history
from curlprint.routines.schemas import (
    ArchivedStep,
    ArchivedStepInput,
    RoutineInput,
    RoutineList,
    RoutineStepInput,
)

RoutineId = Annotated[UUID, Path(alias="routineId")]

router = APIRouter(tags=["routines"])


@router.get("/routines")
async def list_routines(user: CurrentUser, session: SessionDependency) -> RoutineList:
    return RoutineList(items=await service.list_routines(session, user))


@router.put("/routines/{routineId}")
async def save_routine(
    routine_id: RoutineId, body: RoutineInput, user: CurrentUser, session: SessionDependency
) -> list[RoutineStepInput]:
    """Create or replace the routine, and archive the step versions that end. Return its steps."""
    return await service.save_routine(session, user.id, routine_id, body)


@router.delete("/routines/{routineId}", status_code=204)
async def delete_routine(
    routine_id: RoutineId, user: CurrentUser, session: SessionDependency
) -> None:
    """Delete the routine. Its archived steps and its completions remain."""
    await service.delete_routine(session, user.id, routine_id)


@router.get("/archived-steps")
async def list_archived_steps(user: CurrentUser, session: SessionDependency) -> list[ArchivedStep]:
    return await service.list_archived_steps(session, user)


@router.post("/archived-steps", status_code=204)
async def save_archived_step(
    body: ArchivedStepInput, user: CurrentUser, session: SessionDependency
) -> None:
    """Record a version that ended on the device. A version that is already archived is kept."""
    await step_history.save_archived_step(session, user.id, body)
