"""Every router of the API."""

from curlprint.accounts.password_router import router as password_router
from curlprint.accounts.router import router as accounts_router
from curlprint.auth.router import router as auth_router
from curlprint.catalog.router import router as catalog_router
from curlprint.events.router import router as events_router
from curlprint.favorites.router import router as favorites_router
from curlprint.health.router import router as health_router
from curlprint.ingredients.editor_router import router as ingredient_editor_router
from curlprint.ingredients.router import router as ingredients_router
from curlprint.labels.router import router as labels_router
from curlprint.media.router import router as media_router
from curlprint.ocr.router import router as ocr_router
from curlprint.profiles.router import router as profiles_router
from curlprint.progress.router import router as progress_router
from curlprint.recommendations.router import router as recommendations_router
from curlprint.reviews.editor_router import router as review_editor_router
from curlprint.reviews.feedback_router import router as review_feedback_router
from curlprint.reviews.router import router as reviews_router
from curlprint.routines.calendar_router import router as routine_calendar_router
from curlprint.routines.router import router as routines_router
from curlprint.scoring.router import router as scoring_router
from curlprint.submissions.editor_router import router as submission_editor_router
from curlprint.submissions.router import router as submissions_router

ROUTERS = (
    health_router,
    # Accounts.
    auth_router,
    password_router,
    accounts_router,
    profiles_router,
    # The catalog and label analysis.
    catalog_router,
    scoring_router,
    ingredients_router,
    labels_router,
    ocr_router,
    # A member's records.
    favorites_router,
    routines_router,
    routine_calendar_router,
    progress_router,
    media_router,
    # The community.
    reviews_router,
    review_feedback_router,
    submissions_router,
    events_router,
    # Editors.
    submission_editor_router,
    review_editor_router,
    ingredient_editor_router,
    recommendations_router,
)
