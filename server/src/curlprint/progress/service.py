"""Reads and writes a member's progress entries."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.auth.models import UserRow
from curlprint.calendar_dates import reject_future_date
from curlprint.catalog.references import load_product_references
from curlprint.errors import ApiError, ErrorCode
from curlprint.media.attachments import PhotoRecord, release_record_photos, set_record_photos
from curlprint.media.schemas import MediaPurpose
from curlprint.progress.models import ProgressEntryRow
from curlprint.progress.schemas import ProgressEntry, ProgressEntryChanges, ProgressEntryInput
from curlprint.record_limits import check_record_limit
from curlprint.schemas import apply_changes


async def list_entries(session: AsyncSession, user: UserRow) -> list[ProgressEntry]:
    rows = await session.scalars(
        select(ProgressEntryRow)
        .filter_by(user_id=user.id)
        .order_by(ProgressEntryRow.date.desc(), ProgressEntryRow.created_at.desc())
    )
    return await _build_entries(session, user, rows.all())


async def save_entry(
    session: AsyncSession, user: UserRow, entry: ProgressEntryInput
) -> ProgressEntry:
    """Create the entry with `entry.id`, or overwrite it."""
    reject_future_date(entry.date)
    values = entry.model_dump(by_alias=False)
    row = await session.scalar(
        insert(ProgressEntryRow)
        .values(user_id=user.id, **values)
        .on_conflict_do_update(
            index_elements=[ProgressEntryRow.id],
            set_=values,
            where=ProgressEntryRow.user_id == user.id,
        )
        .returning(ProgressEntryRow)
        .execution_options(populate_existing=True)
    )
    if row is None:
        raise _build_not_found_error(entry.id)
    await check_record_limit(session, ProgressEntryRow, user.id)
    photo_record = PhotoRecord(user.id, MediaPurpose.PROGRESS, entry.id)
    row.photo_ids = await set_record_photos(session, photo_record, entry.photo_ids)
    [saved_entry] = await _build_entries(session, user, [row])
    return saved_entry


async def update_entry(
    session: AsyncSession, user: UserRow, entry_id: UUID, changes: ProgressEntryChanges
) -> ProgressEntry:
    row = await session.scalar(
        select(ProgressEntryRow).filter_by(id=entry_id, user_id=user.id).with_for_update()
    )
    if row is None:
        raise _build_not_found_error(entry_id)
    entry = apply_changes(
        ProgressEntryInput.model_validate(row), changes, nullable_field="length_cm"
    )
    return await save_entry(session, user, entry)


async def delete_entry(session: AsyncSession, user_id: UUID, entry_id: UUID) -> None:
    await session.execute(delete(ProgressEntryRow).filter_by(id=entry_id, user_id=user_id))
    await release_record_photos(session, PhotoRecord(user_id, MediaPurpose.PROGRESS, entry_id))


def _build_not_found_error(entry_id: UUID) -> ApiError:
    return ApiError(ErrorCode.NOT_FOUND, f"The caller has no progress entry with the id {entry_id}")


async def _build_entries(
    session: AsyncSession, user: UserRow, rows: Sequence[ProgressEntryRow]
) -> list[ProgressEntry]:
    product_ids = {product_id for row in rows for product_id in row.product_ids}
    products_by_id = await load_product_references(session, user, product_ids)
    return [
        ProgressEntry(
            **dict(ProgressEntryInput.model_validate(row)),
            created_at=row.created_at,
            products=[
                products_by_id[product_id]
                for product_id in row.product_ids
                if product_id in products_by_id
            ],
        )
        for row in rows
    ]
