"""The reads and locks that the member's and the editor's services share."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defaultload

from curlprint.catalog.models import ProductRow
from curlprint.catalog.schemas import ProductStatus
from curlprint.errors import ApiError, ErrorCode
from curlprint.submissions.models import SubmissionRow
from curlprint.submissions.schemas import SubmittedProduct

IS_PENDING = SubmissionRow.status == ProductStatus.PENDING

SELECT_SUBMISSION_LIST = select(SubmissionRow).options(
    defaultload(SubmissionRow.product).load_only(
        *(getattr(ProductRow, name) for name in SubmittedProduct.model_fields)
    )
)


class SubmissionNotFoundError(ApiError):
    def __init__(self, submission_id: UUID) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"Submission {submission_id} was not found")


async def lock_submission(session: AsyncSession, submission_id: UUID) -> SubmissionRow | None:
    """Lock the submission's product and then the submission, as a cascading delete does."""
    await session.execute(
        select(ProductRow.id)
        .join(SubmissionRow)
        .where(SubmissionRow.id == submission_id)
        .with_for_update(of=ProductRow, key_share=True)
    )
    return await session.get(SubmissionRow, submission_id, with_for_update={"of": SubmissionRow})


async def count_pending_submissions(session: AsyncSession, condition: ColumnElement[bool]) -> int:
    return (await session.execute(select(func.count()).where(IS_PENDING, condition))).scalar_one()
