"""Analyzes a label that is not in the catalog."""

from fastapi import APIRouter
from fastapi.concurrency import run_in_threadpool

from curlprint.auth.dependencies import CurrentUser
from curlprint.database import SessionDependency
from curlprint.ingredients.dependencies import IngredientIndexDependency
from curlprint.labels.schemas import LabelAnalysisRequest, LabelPreview
from curlprint.labels.service import build_label_preview
from curlprint.rate_limits import RateLimit, RateLimiterDependency

LABEL_ANALYSIS_LIMIT = RateLimit("label-analysis", request_count=60, window_seconds=60)

router = APIRouter(prefix="/labels", tags=["labels"])


@router.post("/analysis")
async def create_label_analysis(
    body: LabelAnalysisRequest,
    user: CurrentUser,
    rate_limiter: RateLimiterDependency,
    index: IngredientIndexDependency,
    session: SessionDependency,
) -> LabelPreview:
    """Read an ingredient list and suggest names for its doubtful items. Nothing is stored."""
    # Return the connection to the pool before the analysis.
    await session.commit()
    await rate_limiter.count_request(LABEL_ANALYSIS_LIMIT, user.id)
    return await run_in_threadpool(build_label_preview, body.text, index, body.product_name)
