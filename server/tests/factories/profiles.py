from curlprint.profiles.schemas import HairProfile
from curlprint.profiles.service import save_profile


def build_profile_body(**overrides):
    """Return the JSON of a profile that meets no scoring rule unless `overrides` say so."""
    return {
        "curlPattern": "3A",
        "porosity": "medium",
        "density": "medium",
        "thickness": "medium",
        "scalp": "balanced",
        "goals": ["growth"],
        "avoid": [],
        "customAvoid": [],
    } | overrides


async def create_profile(session, user, **overrides):
    profile = HairProfile.model_validate(build_profile_body(**overrides))
    await save_profile(session, user.id, profile)
    await session.commit()
    return profile
