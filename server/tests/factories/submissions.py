from uuid import uuid4

from tests.factories.products import generate_barcode


def build_correction_body(**overrides):
    defaults = {"id": str(uuid4()), "revisionId": str(uuid4()), "labelText": "Water, Glycerin"}
    return defaults | overrides


def build_submission_body(**overrides):
    defaults = {
        "barcode": generate_barcode(),
        "name": "Moon Milk",
        "brand": "Test Brand",
        "category": "leave-in",
    }
    return build_correction_body(**defaults | overrides)


def revise_body(body, **changes):
    return body | {"revisionId": str(uuid4())} | changes


async def submit_product(client, **overrides):
    response = await client.post("/products", json=build_submission_body(**overrides))
    return response.raise_for_status().json()


async def submit_correction(client, product, **overrides):
    body = build_correction_body(**overrides)
    response = await client.post(f"/products/{product.id}/corrections", json=body)
    return response.raise_for_status().json()


async def send_editor_request(client, submission, action, body):
    path = f"/editor/submissions/{submission['id']}/{action}"
    return await client.post(path, json={"revisionId": submission["revisionId"]} | body)


async def approve_submission(client, submission, *, publish_front_photo=True):
    body = {"publishFrontPhoto": publish_front_photo}
    return await send_editor_request(client, submission, "approve", body)


async def reject_submission(client, submission, reason="The photo is blurred."):
    return await send_editor_request(client, submission, "reject", {"reason": reason})


async def edit_submission(client, submission, *, label_text="Water, Honey", details=None):
    body = {"labelText": label_text, "details": details}
    return await send_editor_request(client, submission, "edit", body)


def build_details(submission, **changes):
    return submission["product"] | {"claims": [], "priceTier": None} | changes


async def list_submissions(client):
    return (await client.get("/submissions")).raise_for_status().json()


async def fetch_product(client, submission):
    return await client.get(f"/products/{submission['product']['id']}")


def get_ingredient_names(label):
    return [item["name"] for item in label["ingredients"]]


def get_error(response):
    return response.status_code, response.json()["code"]
