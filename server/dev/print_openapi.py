"""Prints the API's OpenAPI document. Needs no database."""

import json

from dev.main import create_dev_app

if __name__ == "__main__":
    print(json.dumps(create_dev_app().openapi(), indent=2))
