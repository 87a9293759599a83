"""Generates the column values of sample reviewers and their reviews."""

import tomllib
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import cache
from pathlib import Path
from random import Random
from typing import Any
from uuid import UUID, uuid4

from curlprint.catalog.schemas import ProductCategory
from curlprint.profiles.schemas import CurlPattern, Porosity
from curlprint.reviews.schemas import MAX_STARS, MIN_STARS

SENTENCES_PATH = Path(__file__).with_name("review_sentences.toml")
HANDLE_WORDS = ("twistout", "washday", "bonnet", "diffuser", "slip", "ringlet", "puff", "plop")
SENTIMENT_BY_STARS = {1: "negative", 2: "negative", 3: "mixed", 4: "positive", 5: "positive"}
HAIR_TYPE_PROBABILITY = 0.85
MAX_REVIEW_AGE_DAYS = 400

ColumnValues = dict[str, Any]


@dataclass(frozen=True)
class Reviewer:
    id: UUID
    handle: str
    curl_pattern: CurlPattern | None = None
    porosity: Porosity | None = None


@dataclass(frozen=True)
class ReviewedProduct:
    id: UUID
    category: ProductCategory
    review_count: int
    mean_stars: float


def generate_reviewer(random: Random, number: int) -> Reviewer:
    handle = f"sample_{random.choice(HANDLE_WORDS)}_{number}"
    if random.random() > HAIR_TYPE_PROBABILITY:
        return Reviewer(uuid4(), handle)
    return Reviewer(
        uuid4(), handle, random.choice(list(CurlPattern)), random.choice(list(Porosity))
    )


def generate_review(random: Random, product: ReviewedProduct, author: Reviewer) -> ColumnValues:
    stars = min(max(round(random.gauss(product.mean_stars, 0.9)), MIN_STARS), MAX_STARS)
    sentiment = SENTIMENT_BY_STARS[stars]
    created_at = datetime.now(UTC) - timedelta(days=random.uniform(1, MAX_REVIEW_AGE_DAYS))
    return {
        "id": uuid4(),
        "product_id": product.id,
        "user_id": author.id,
        "stars": stars,
        "text": _generate_text(random, sentiment, product.category),
        "photo_ids": [],
        "would_rebuy": sentiment == "positive",
        "curl_pattern": author.curl_pattern,
        "porosity": author.porosity,
        "created_at": created_at,
        "updated_at": created_at,
    }


def _generate_text(random: Random, sentiment: str, category: ProductCategory) -> str:
    sentences = _load_sentences()[sentiment]
    openings = random.sample(sentences["openings"], random.choice((0, 1, 1)))
    details = random.sample(sentences["details"][category], random.choice((1, 1, 2)))
    closings = random.sample(sentences["closings"], random.choice((0, 1, 1, 2)))
    return " ".join([*openings, *details, *closings])


@cache
def _load_sentences() -> dict[str, Any]:
    return tomllib.loads(SENTENCES_PATH.read_text(encoding="utf-8"))
