"""Fills the editor's queue, and the sample member's submissions."""

import secrets
from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.auth.models import UserRow
from curlprint.auth.schemas import SignUpRequest
from curlprint.auth.service import register_user
from curlprint.catalog.schemas import ProductCategory
from curlprint.catalog.service import get_product_by_barcode
from curlprint.media.schemas import MediaPurpose
from curlprint.submissions.editor_service import reject_submission
from curlprint.submissions.models import SubmissionRow
from curlprint.submissions.schemas import ProductSubmissionInput, SubmissionInput
from curlprint.submissions.service import submit_correction, submit_product
from dev.label_panel.rendering import render_panel
from dev.label_panel.style import PanelStyle, Typeface
from dev.label_panel.text import PACK_TEXTS
from dev.sample_catalog.showcase import load_showcase_products
from dev.seed.bottle_photo import draw_bottle_photo
from dev.seed.photos import store_photo


class SampleProduct(NamedTuple):
    barcode: str
    brand: str
    name: str
    category: ProductCategory
    bottle_color: str
    days_ago: int
    label_text: str
    panel_blur: float = 0


MEMBER_PRODUCT = SampleProduct(
    barcode="2990000009012",
    brand="Juniper Loom",
    name="Okra Slip Detangler",
    category=ProductCategory.LEAVE_IN,
    bottle_color="#3f7a5c",
    days_ago=1,
    label_text="Water, Aloe Barbadensis Leaf Juice, Glycerin, Behentrimonium Methosulfate, "
    "Cetyl Alcohol, Okra Extract, Panthenol, Citric Acid, Sodium Benzoate",
)
REJECTED_PRODUCT = SampleProduct(
    barcode="2990000009029",
    brand="Saffron Tide",
    name="Golden Hour Hair Oil",
    category=ProductCategory.OIL,
    bottle_color="#c58a1d",
    days_ago=6,
    label_text="Sunflower Seed Oil, Castor Oil, Jojoba Oil, Tocopherol, Fragrance",
    panel_blur=9,
)
REJECT_REASON = "We couldn’t read the ingredients photo. Please retake it up close, in good light."
CONTRIBUTOR_PRODUCTS = (
    SampleProduct(
        barcode="2990000009036",
        brand="Velvet Fig",
        name="Fig & Flax Curl Jelly",
        category=ProductCategory.GEL,
        bottle_color="#6b3f86",
        days_ago=3,
        label_text="Water, Flaxseed Extract, Glycerin, PVP, Figlustre Complex, Panthenol, "
        "Xanthan Gum, Citric Acid, Phenoxyethanl, Fragrance",
    ),
    SampleProduct(
        barcode="2990000009043",
        brand="Copper Wren",
        name="Cloud Nine Cleansing Cream",
        category=ProductCategory.COWASH,
        bottle_color="#b9573a",
        days_ago=0,
        label_text="Water, Cetearyl Alcohol, Behentrimonium Chloride, Shea Butter, Avocado Oil, "
        "Cocamidopropyl Betaine, Peppermint Oil, Lactic Acid, Benzyl Alcohol",
    ),
)


async def seed_submissions(session: AsyncSession, member: UserRow) -> None:
    sign_up = SignUpRequest(
        email="contributor@example.com",
        password=secrets.token_hex(),
        display_name="sample_contributor",
    )
    contributor = await register_user(session, sign_up)
    for sample in CONTRIBUTOR_PRODUCTS:
        await _submit_sample_product(session, contributor, sample)
    await _submit_sample_correction(session, contributor)

    await _submit_sample_product(session, member, MEMBER_PRODUCT)
    submission = await _submit_sample_product(session, member, REJECTED_PRODUCT)
    await reject_submission(session, submission, REJECT_REASON)


async def _submit_sample_product(
    session: AsyncSession, user: UserRow, sample: SampleProduct
) -> SubmissionRow:
    front_photo = draw_bottle_photo(sample.brand, sample.name, sample.bottle_color)
    ids = {
        "id": uuid4(),
        "revision_id": uuid4(),
        "front_photo_id": await store_photo(session, user, MediaPurpose.SUBMISSION, front_photo),
        "panel_photo_id": await _store_panel(session, user, sample.label_text, sample.panel_blur),
    }
    request = ProductSubmissionInput.model_validate(sample._asdict() | ids)
    await submit_product(session, user, request)
    submission = await session.get_one(SubmissionRow, request.id)
    submission.submitted_at = datetime.now(UTC) - timedelta(days=sample.days_ago)
    return submission


async def _submit_sample_correction(session: AsyncSession, user: UserRow) -> None:
    content = load_showcase_products()["siliconeConditioner"]
    product = await get_product_by_barcode(session, str(content.barcode), user)
    label_text = content.label_text.replace(
        "Dimethicone, Amodimethicone", "Argan Oil, Hydrolyzed Rice Protein"
    )
    request = SubmissionInput(
        id=uuid4(),
        revision_id=uuid4(),
        label_text=label_text,
        panel_photo_id=await _store_panel(session, user, label_text, blur=0),
    )
    await submit_correction(session, user, product.id, request)


async def _store_panel(session: AsyncSession, user: UserRow, label_text: str, blur: float) -> UUID:
    style = PanelStyle(Typeface.SANS, font_size=54, tilt=1.5, blur=blur)
    jpeg = render_panel(PACK_TEXTS[2].surround_list(label_text), style)
    return await store_photo(session, user, MediaPurpose.SUBMISSION, jpeg)
