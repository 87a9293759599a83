import asyncio
import json
import subprocess
from pathlib import Path
from random import Random

from sqlalchemy import case, select

from curlprint.catalog.models import ProductRow
from curlprint.profiles.schemas import AvoidGroup, CurlPattern, Goal, HairProfile, Porosity, Scalp
from curlprint.scoring.expressions import build_avoided_condition, build_score
from curlprint.scoring.rules import SCORING_RULES
from dev.sample_catalog.seed import seed_sample_catalog
from tests.factories.profiles import build_profile_body

REPOSITORY_ROOT = Path(__file__).parents[3]
PROFILE_COUNT = 80
CUSTOM_TERMS = [
    "coconut",
    "Jojoba oil",
    "OIL, argan",
    "coconut butter",
    "hydrolyzed wheat proteins",
    "parabens",
    "oat",
    "Açaí",
    "cupuac\u0327u butter",
    "glycérin",
    "sulphates",
    "PEG-40",
    "mica",
    "nuts",
    "ＡＬＯＥ",
    "масло ши",
    "it's & (not) | here:*",
    "%",
]


def generate_profile_body(random):
    return build_profile_body(
        curlPattern=random.choice(list(CurlPattern)),
        porosity=random.choice(list(Porosity)),
        scalp=random.choice(list(Scalp)),
        goals=random.sample(list(Goal), random.randint(1, 3)),
        avoid=random.sample(list(AvoidGroup), random.randint(0, 2)),
        customAvoid=random.sample(CUSTOM_TERMS, random.randint(0, 3)),
    )


def calculate_typescript_scores(profile_bodies, labels):
    rules = SCORING_RULES.model_dump(mode="json")
    output = subprocess.check_output(
        ["node", "--import", "tsx", "test/printScores.ts"],
        input=json.dumps({"rules": rules, "profiles": profile_bodies, "labels": labels}).encode(),
        cwd=REPOSITORY_ROOT,
    )
    return [
        [(result["score"], result["isAvoided"]) for result in results]
        for results in json.loads(output)
    ]


async def calculate_sql_scores(session, profile_body):
    profile = HairProfile.model_validate(profile_body)
    statement = select(
        case((ProductRow.is_scorable, build_score(ProductRow, profile))),
        build_avoided_condition(ProductRow, profile),
    )
    return [tuple(row) for row in await session.execute(statement.order_by(ProductRow.id))]


async def test_sql_and_typescript_agree_on_every_sample_product(session):
    await seed_sample_catalog(session)
    labels = list(await session.scalars(select(ProductRow.scoring_label).order_by(ProductRow.id)))
    random = Random(1)
    profile_bodies = [generate_profile_body(random) for _ in range(PROFILE_COUNT)]

    typescript_scores = await asyncio.to_thread(calculate_typescript_scores, profile_bodies, labels)

    for profile_body, expected in zip(profile_bodies, typescript_scores, strict=True):
        assert await calculate_sql_scores(session, profile_body) == expected, profile_body
