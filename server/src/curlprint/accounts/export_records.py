"""Selects every record of a member for their data export."""

from typing import Any
from uuid import UUID

from sqlalchemy import Executable, select
from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.auth.models import AuthSessionRow, UserRow
from curlprint.catalog.models import ProductRow
from curlprint.catalog.schemas import ProductContent
from curlprint.database import Base
from curlprint.favorites.models import FavoriteRow
from curlprint.media.models import MediaRow, MediaStatus
from curlprint.profiles.models import HairProfileRow
from curlprint.progress.models import ProgressEntryRow
from curlprint.reviews.models import (
    DeletedHiddenReviewRow,
    HelpfulVoteRow,
    MemberBlockRow,
    ReviewReportRow,
    ReviewRow,
)
from curlprint.routines.models import (
    ArchivedStepRow,
    RoutineRow,
    RoutineStepRow,
    StepCompletionRow,
    WashDayOverrideRow,
    WashScheduleRow,
)
from curlprint.submissions.models import SubmissionRow

RecordsByTable = dict[str, list[dict[str, Any]]]


async def load_member_records(session: AsyncSession, user_id: UUID) -> RecordsByTable:
    return {
        table_name: [dict(row) for row in (await session.execute(query)).mappings()]
        for table_name, query in _build_queries_by_table(user_id).items()
    }


async def load_member_photos(session: AsyncSession, user_id: UUID) -> list[MediaRow]:
    query = select(MediaRow).filter_by(user_id=user_id, status=MediaStatus.STORED)
    return list(await session.scalars(query))


def _build_queries_by_table(user_id: UUID) -> dict[str, Executable]:
    fully_exported_classes: tuple[type[Base], ...] = (
        HairProfileRow,
        ProgressEntryRow,
        MediaRow,
        SubmissionRow,
        DeletedHiddenReviewRow,
        HelpfulVoteRow,
        ReviewReportRow,
        MemberBlockRow,
        RoutineRow,
        RoutineStepRow,
        ArchivedStepRow,
        StepCompletionRow,
        WashScheduleRow,
        WashDayOverrideRow,
    )
    return {
        "users": select(
            UserRow.id, UserRow.email, UserRow.display_name, UserRow.is_editor, UserRow.created_at
        ).filter_by(id=user_id),
        "auth_sessions": select(AuthSessionRow.refreshed_at).filter_by(user_id=user_id),
        "favorites": select(FavoriteRow.__table__, ProductRow.brand, ProductRow.name)
        .join_from(FavoriteRow, ProductRow)
        .where(FavoriteRow.user_id == user_id),
        "reviews": select(ReviewRow.__table__, ProductRow.brand, ProductRow.name)
        .join_from(ReviewRow, ProductRow)
        .where(ReviewRow.user_id == user_id),
        "products": select(
            *(getattr(ProductRow, name) for name in ProductContent.model_fields),
            ProductRow.id,
            ProductRow.status,
            ProductRow.created_at,
        ).filter_by(submitted_by=user_id),
        **{
            row_class.__tablename__: select(row_class.__table__).filter_by(user_id=user_id)
            for row_class in fully_exported_classes
        },
    }
