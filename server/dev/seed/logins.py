"""Creates the accounts of dev/test-logins.json."""

import json
from dataclasses import dataclass
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from curlprint.auth.models import UserRow
from curlprint.auth.schemas import SignUpRequest
from curlprint.auth.service import register_user
from curlprint.profiles.schemas import HairProfile
from curlprint.profiles.service import save_profile

LOGINS_PATH = Path(__file__).parents[3] / "dev" / "test-logins.json"

SAMPLE_PROFILE = HairProfile.model_validate(
    {
        "curlPattern": "4C",
        "porosity": "high",
        "density": "high",
        "thickness": "medium",
        "scalp": "dry",
        "goals": ["moisture", "definition", "growth"],
        "avoid": ["sulfates"],
        "customAvoid": [],
    }
)


@dataclass(frozen=True)
class SeededUsers:
    member: UserRow
    editor: UserRow


async def seed_logins(session: AsyncSession) -> SeededUsers:
    users = {
        role: await register_user(session, SignUpRequest.model_validate(login))
        for role, login in json.loads(LOGINS_PATH.read_bytes()).items()
    }
    users["editor"].is_editor = True
    for role in ("member", "editor"):
        await save_profile(session, users[role].id, SAMPLE_PROFILE)
    return SeededUsers(member=users["member"], editor=users["editor"])
