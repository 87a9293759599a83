"""Serves the rule table to the app."""

from fastapi import APIRouter

from curlprint.scoring.rules import SCORING_RULES
from curlprint.scoring.schemas import ScoringRules

router = APIRouter(prefix="/scoring", tags=["scoring"])


@router.get("/rules")
async def get_scoring_rules() -> ScoringRules:
    return SCORING_RULES
