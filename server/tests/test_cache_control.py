from tests.factories.media import upload_photo
from tests.factories.products import create_product
from tests.factories.reviews import create_review


async def test_member_data_is_not_cacheable(member_client):
    assert (await member_client.get("/me")).headers["Cache-Control"] == "no-store"


async def test_public_photo_redirect_is_cacheable(session, member_client, guest_client):
    photo_id = await upload_photo(member_client, "review")
    await create_review(member_client, await create_product(session), photoIds=[photo_id])

    response = await guest_client.get(f"/media/{photo_id}/public")

    assert response.headers["Cache-Control"] == "public, max-age=300"
