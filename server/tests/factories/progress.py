from uuid import uuid4


def build_entry_body(**overrides):
    return {
        "id": str(uuid4()),
        "date": "2026-03-01",
        "photoIds": [],
        "moisture": 3,
        "definition": 4,
        "frizz": 2,
        "lengthCm": None,
        "note": "",
        "productIds": [],
    } | overrides


async def create_entry(client, **overrides):
    response = await client.post("/progress", json=build_entry_body(**overrides))
    return response.raise_for_status().json()
