from curlprint.reviews.models import DeletedHiddenReviewRow
from tests.factories.media import upload_photo
from tests.factories.products import create_product
from tests.factories.profiles import create_profile
from tests.factories.progress import create_entry
from tests.factories.reviews import create_review_records
from tests.factories.routines import create_routine_history
from tests.factories.submissions import submit_product


async def create_member_records(session, user, client):
    """Give `user`, for whom `client` is signed in, a row in every table that can hold one."""
    await create_profile(session, user)
    await create_entry(client, photoIds=[await upload_photo(client)])
    await create_routine_history(client)
    await client.post("/auth/password-reset", json={"email": user.email})

    product = await create_product(session)
    await client.put(f"/favorites/{product.id}")
    await submit_product(client)
    await create_review_records(session, client)
    session.add(DeletedHiddenReviewRow(user_id=user.id, product_id=product.id))
    await session.commit()
