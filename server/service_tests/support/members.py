"""Signs members up through the API, since the production entry has no test login."""

import secrets
from contextlib import contextmanager
from dataclasses import dataclass
from uuid import uuid4

import httpx

from tests.factories.users import PASSWORD

APP_REQUEST_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Member:
    id: str
    email: str
    client: httpx.Client


def generate_client_address():
    """Return a random address of the IPv6 documentation range, with its own rate limits."""
    return f"2001:db8:{secrets.token_hex(2)}:{secrets.token_hex(2)}::1"


@contextmanager
def sign_up_member(api_url):
    headers = {"X-Forwarded-For": generate_client_address()}
    with httpx.Client(
        base_url=api_url, headers=headers, timeout=APP_REQUEST_TIMEOUT_SECONDS
    ) as client:
        body = {"email": f"{uuid4().hex}@example.com", "password": PASSWORD, "displayName": "Test"}
        response = client.post("/auth/signup", json=body).raise_for_status().json()
        client.headers["Authorization"] = f"Bearer {response['accessToken']}"
        yield Member(response["user"]["id"], body["email"], client)
