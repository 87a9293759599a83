from uuid import uuid4

from curlprint.reviews.own_reviews import save_review
from curlprint.reviews.schemas import ReviewInput
from tests.factories.media import upload_photo
from tests.factories.products import create_product
from tests.factories.users import create_user

HAIR_TYPE = {"curlPattern": "4C", "porosity": "high"}


def build_review_body(product, **overrides):
    return {
        "id": str(uuid4()),
        "productId": str(product.id),
        "stars": 4,
        "text": "Soft for days.",
        "photoIds": [],
        "wouldRebuy": True,
        "hairType": None,
    } | overrides


async def create_review(client, product, **overrides):
    response = await client.post("/reviews", json=build_review_body(product, **overrides))
    return response.raise_for_status().json()


async def send_vote(client, review):
    return await client.put(f"/reviews/{review['id']}/helpful")


async def send_report(client, review, reason="spam"):
    return await client.put(f"/reviews/{review['id']}/report", json={"reason": reason})


async def send_decision(editor_client, review, decision):
    return await editor_client.post(f"/editor/reviews/{review['id']}/{decision}")


async def list_reviews(client, product, **params):
    response = await client.get("/reviews", params={"productId": str(product.id), **params})
    return response.raise_for_status().json()["items"]


async def list_reported_reviews(editor_client):
    return (await editor_client.get("/editor/reviews")).raise_for_status().json()["items"]


async def get_product_rating(client, product):
    """Return the product's stored `(reviewCount, ratingAvg)`."""
    body = (await client.get(f"/products/{product.id}")).json()
    return body["reviewCount"], body["ratingAvg"]


async def create_review_records(session, client):
    """Give the member of `client` a review with a photo, a vote, a report and a block."""
    product = await create_product(session)
    await create_review(client, product, photoIds=[await upload_photo(client, "review")])

    author = await create_user(session, display_name="Other Author")
    body = build_review_body(product)
    await save_review(session, author, ReviewInput.model_validate(body))
    await session.commit()
    await send_vote(client, body)
    await send_report(client, body)
    await client.put(f"/me/blocked-members/{author.id}")


async def get_own_review(client):
    [review] = (await client.get("/me/reviews")).json()
    return review
