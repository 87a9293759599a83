"""Fixed sample products, each of which shows one state of Product detail."""

import json
from pathlib import Path

from curlprint.catalog.schemas import ProductContent

# The end-to-end tests read the same file.
SHOWCASE_PATH = Path(__file__).parents[3] / "dev" / "sample-products.json"


def load_showcase_products() -> dict[str, ProductContent]:
    records = json.loads(SHOWCASE_PATH.read_text(encoding="utf-8"))
    return {record["key"]: ProductContent.model_validate(record) for record in records}
