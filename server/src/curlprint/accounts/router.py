"""The signed-in member's account."""

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from curlprint.accounts import deletion
from curlprint.accounts.export_archive import stream_export_archive
from curlprint.accounts.export_records import load_member_photos, load_member_records
from curlprint.accounts.schemas import DeleteAccountRequest, UpdateAccountRequest
from curlprint.auth.dependencies import CurrentUser
from curlprint.auth.schemas import User
from curlprint.database import SessionDependency
from curlprint.rate_limits import RateLimit, RateLimiterDependency
from curlprint.services import ServicesDependency
from curlprint.tasks.dependencies import DELETE_RELEASED_PHOTOS, enqueue_after_response
from curlprint.tasks.queue import TaskName

EXPORT_LIMIT = RateLimit("export", request_count=5, window_seconds=3600)

router = APIRouter(prefix="/me", tags=["account"])


@router.get("")
async def get_account(user: CurrentUser) -> User:
    return User.model_validate(user)


@router.patch("")
async def update_account(body: UpdateAccountRequest, user: CurrentUser) -> User:
    user.display_name = body.display_name
    return User.model_validate(user)


@router.get(
    "/export",
    response_class=StreamingResponse,
    responses={200: {"content": {"application/zip": {}}}},
)
async def export_account(
    user: CurrentUser,
    session: SessionDependency,
    services: ServicesDependency,
    rate_limiter: RateLimiterDependency,
) -> StreamingResponse:
    """Download a ZIP with a JSON file for each kind of record, and the member's photos."""
    await rate_limiter.count_request(EXPORT_LIMIT, user.id)
    records_by_table = await load_member_records(session, user.id)
    photos = await load_member_photos(session, user.id)
    return StreamingResponse(
        stream_export_archive(records_by_table, photos, services.media_storage),
        media_type="application/zip",
        headers={"Content-Disposition": 'attachment; filename="curlprint-data.zip"'},
    )


@router.delete(
    "",
    status_code=204,
    dependencies=[DELETE_RELEASED_PHOTOS, enqueue_after_response(TaskName.SEND_QUEUED_MAIL)],
)
async def delete_account(
    body: DeleteAccountRequest, user: CurrentUser, session: SessionDependency
) -> None:
    await deletion.delete_account(session, user, delete_reviews=body.delete_reviews)
