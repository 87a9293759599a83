from curlprint.catalog.models import ProductRow
from curlprint.profiles.schemas import AvoidGroup
from curlprint.scoring.models import get_weight_column_name
from curlprint.scoring.rules import SCORING_RULES
from curlprint.scoring.schemas import ScoringRuleId


def test_table_has_one_rule_for_each_id():
    assert [rule.id for rule in SCORING_RULES.rules] == list(ScoringRuleId)


def test_each_rule_has_a_weight_column():
    column_names = {get_weight_column_name(rule) for rule in SCORING_RULES.rules}

    assert column_names <= set(ProductRow.__table__.columns.keys())


def test_table_defines_each_avoid_group():
    assert [rule.group for rule in SCORING_RULES.avoid_groups] == list(AvoidGroup)


async def test_guest_downloads_the_table(guest_client):
    response = await guest_client.get("/scoring/rules")

    assert response.json()["rules"][0] == {
        "id": "high-porosity-butter-or-oil",
        "profileField": "porosity",
        "profileValues": ["high"],
        "functions": ["butter", "oil"],
        "points": 6,
    }
