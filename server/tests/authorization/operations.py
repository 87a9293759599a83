"""Builds a valid request for each operation of the OpenAPI file, naming the owner's records."""

import json
from pathlib import Path
from types import SimpleNamespace
from uuid import uuid4

from tests.factories.media import build_upload, upload_photo
from tests.factories.products import create_product
from tests.factories.profiles import build_profile_body
from tests.factories.progress import build_entry_body, create_entry
from tests.factories.reviews import build_review_body, create_review
from tests.factories.routines import (
    build_archived_step_body,
    build_schedule_body,
    build_step_body,
    create_routine,
    create_routine_history,
)
from tests.factories.submissions import build_correction_body, build_submission_body
from tests.factories.users import PASSWORD

PRIVATE_TEXT = "private-marker"
RECORD_DATE = "2026-03-01"
OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_bytes())
ROUTES_BY_OPERATION = {
    operation["operationId"]: SimpleNamespace(method=method, path=path)
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
}
READ_OPERATIONS = {name for name, route in ROUTES_BY_OPERATION.items() if route.method == "get"}
WRITE_OPERATIONS = set(ROUTES_BY_OPERATION) - READ_OPERATIONS
INGREDIENT_BODY = {
    "inciName": "Test Extract",
    "commonName": None,
    "aliases": [],
    "functions": ["humectant"],
    "keywords": [],
    "explanation": "Draws in water.",
}


async def create_owner_records(session, owner, owner_client, editor_client):
    product = await create_product(session)
    photo_id = await upload_photo(owner_client, "progress")
    step = build_step_body(text=PRIVATE_TEXT)
    submission_body = build_submission_body(name=PRIVATE_TEXT)
    ingredient_id = uuid4()
    await editor_client.put(f"/editor/ingredients/{ingredient_id}", json=INGREDIENT_BODY)
    await owner_client.put("/me/profile", json=build_profile_body(customAvoid=[PRIVATE_TEXT]))
    await owner_client.put(f"/favorites/{product.id}", json={"note": PRIVATE_TEXT})
    await owner_client.put(f"/completions/{step['id']}/{RECORD_DATE}")
    await create_routine_history(owner_client)
    return SimpleNamespace(
        owner=owner,
        product=product,
        photo_id=photo_id,
        step=step,
        ingredient_id=ingredient_id,
        routine_id=await create_routine(owner_client, steps=[step]),
        entry=await create_entry(owner_client, photoIds=[photo_id], note=PRIVATE_TEXT),
        review=await create_review(owner_client, product),
        submission_body=submission_body,
        submission=(await owner_client.post("/products", json=submission_body)).json(),
    )


async def send_operation(client, operation_id, records):
    route = ROUTES_BY_OPERATION[operation_id]
    path = route.path.format_map(build_path_parameters(operation_id, records))
    if operation_id in ("upload_media", "read_label_photo"):
        return await client.post(path, **build_upload(photo_id=records.photo_id))
    query = {"term": "shea", "productId": str(records.product.id)}
    body = build_bodies(records).get(operation_id)
    return await client.request(route.method, path, params=query, json=body)


def build_path_parameters(operation_id, records):
    pending_product_id = records.submission["product"]["id"]
    return {
        "productId": pending_product_id if operation_id == "get_product" else records.product.id,
        "code": records.submission_body["barcode"],
        "mediaId": records.photo_id,
        "entryId": records.entry["id"],
        "routineId": records.routine_id,
        "stepId": records.step["id"],
        "validFrom": RECORD_DATE,
        "date": RECORD_DATE,
        "submissionId": records.submission["id"],
        "ingredientId": records.ingredient_id,
        "reviewId": records.review["id"],
        "memberId": records.owner.id,
    }


def build_bodies(records):
    email = records.owner.email
    submission = records.submission_body
    revision = {"revisionId": submission["revisionId"]}
    return {
        "sign_up": {"email": f"{uuid4()}@example.com", "password": PASSWORD, "displayName": "New"},
        "sign_in": {"email": email, "password": PASSWORD},
        # An access token does not stand in for a refresh token or a reset code.
        "refresh_tokens": {"refreshToken": "invalid"},
        "sign_out": {"refreshToken": "invalid"},
        "reset_password": {"email": email, "code": "000000", "newPassword": PASSWORD},
        "request_reset_code": {"email": email},
        "change_password": {"currentPassword": PASSWORD, "newPassword": PASSWORD},
        "update_account": {"displayName": "Renamed"},
        "delete_account": {"confirmation": "DELETE", "deleteReviews": True},
        "save_profile": build_profile_body(),
        "create_label_analysis": {"text": "Water"},
        "save_progress_entry": build_entry_body(id=records.entry["id"]),
        "update_progress_entry": {"note": "Changed"},
        "save_routine": {
            "name": "Changed",
            "today": RECORD_DATE,
            "steps": [build_step_body(id=records.step["id"])],
        },
        "save_archived_step": build_archived_step_body(id=records.step["id"]),
        "save_wash_schedule": build_schedule_body(isPaused=True),
        "save_wash_day_override": {"isWashDay": False},
        "submit_product": submission | {"name": "Changed"},
        "submit_correction": build_correction_body(labelText="Water, Honey, Panthenol"),
        "edit_submission": revision | {"labelText": "Water, Honey", "details": None},
        "approve_submission": revision | {"publishFrontPhoto": False},
        "reject_submission": revision | {"reason": "The photo is blurred."},
        "save_ingredient": INGREDIENT_BODY,
        "save_review": build_review_body(records.product, id=records.review["id"], stars=1),
        "update_review": {"stars": 1},
        "report_review": {"reason": "spam"},
    }
