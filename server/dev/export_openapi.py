"""Writes server/openapi.json. Needs no database."""

import json
from pathlib import Path

from dev.main import create_dev_app

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(create_dev_app().openapi(), indent=2) + "\n")
