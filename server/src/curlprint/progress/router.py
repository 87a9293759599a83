"""The signed-in member's progress entries. Every write is idempotent."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from curlprint.auth.dependencies import CurrentUser
from curlprint.database import SessionDependency
from curlprint.progress import service
from curlprint.progress.schemas import ProgressEntry, ProgressEntryChanges, ProgressEntryInput
from curlprint.tasks.dependencies import DELETE_RELEASED_PHOTOS

EntryId = Annotated[UUID, Path(alias="entryId")]

router = APIRouter(prefix="/progress", tags=["progress"])


@router.get("")
async def list_progress_entries(
    user: CurrentUser, session: SessionDependency
) -> list[ProgressEntry]:
    """Return every entry, newest first."""
    return await service.list_entries(session, user)


@router.post("", status_code=201, dependencies=[DELETE_RELEASED_PHOTOS])
async def save_progress_entry(
    body: ProgressEntryInput, user: CurrentUser, session: SessionDependency
) -> ProgressEntry:
    """Create the entry, or overwrite the caller's entry that has the same id."""
    return await service.save_entry(session, user, body)


@router.patch("/{entryId}", dependencies=[DELETE_RELEASED_PHOTOS])
async def update_progress_entry(
    entry_id: EntryId, body: ProgressEntryChanges, user: CurrentUser, session: SessionDependency
) -> ProgressEntry:
    return await service.update_entry(session, user, entry_id, body)


@router.delete("/{entryId}", status_code=204, dependencies=[DELETE_RELEASED_PHOTOS])
async def delete_progress_entry(
    entry_id: EntryId, user: CurrentUser, session: SessionDependency
) -> None:
    """Delete the entry and its photos. An absent entry is not an error."""
    await service.delete_entry(session, user.id, entry_id)
