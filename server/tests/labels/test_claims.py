import pytest

from curlprint.labels.analysis import analyze_label

FIVE_NEUTRAL_NAMES = "Water, Mica, Citric Acid, Sodium Benzoate, Disodium EDTA"


@pytest.fixture
def check_claim(index):
    return lambda claim, text: analyze_label(text, index, claims=[claim]).claim_checks[0]


@pytest.mark.parametrize(
    ("claim", "expected_kind"),
    [
        ("Deeply Moisturising", "moisture"),
        ("hydration", "moisture"),
        ("Strengthening", "repair"),
        ("Strong hold", "definition"),
        ("Frizz-free", "frizz-control"),
        ("Light-weight", "volume"),
        ("Detangler", "detangling"),
        ("Infused with organic argan oil", "named-ingredient"),
        ("Vegan", "other"),
        ("Made with love", "other"),
        ("No mineral oil", "other"),
        ("No synthetic fragrance", "other"),
    ],
)
def test_classifies_the_claim(claim, expected_kind, check_claim):
    assert check_claim(claim, FIVE_NEUTRAL_NAMES).kind == expected_kind


@pytest.mark.parametrize(
    ("claim", "name", "expected_status", "expected_reason"),
    [
        ("moisturizing", "Glycerin", "supported", "in-first-five"),
        ("moisturizing", "Talc", "unsupported", "absent"),
        ("anti-frizz", "Dimethicone", "supported", "in-first-five"),
        ("volumizing", "Shea Butter", "unverifiable", "heavy-in-first-five"),
        ("volumizing", "Zorblax", "supported", "no-heavy-in-first-five"),
    ],
)
def test_judges_by_the_first_ingredient(claim, name, expected_status, expected_reason, check_claim):
    check = check_claim(claim, f"{name}, {FIVE_NEUTRAL_NAMES}")

    assert (check.status, check.reason) == (expected_status, expected_reason)


@pytest.mark.parametrize(
    ("claim", "name", "expected_status", "expected_reason"),
    [
        ("moisturizing", "Glycerin", "unsupported", "only-after-first-five"),
        ("repairing", "Hydrolyzed Keratin", "supported", "present"),
        ("repairing", "Ceramide NP", "partly-supported", "protein-alternative"),
        ("repairing", "Talc", "unsupported", "absent"),
        ("curl defining", "PVP", "supported", "present"),
        ("anti-frizz", "Dimethicone", "partly-supported", "only-after-first-five"),
        ("anti-frizz", "Talc", "unsupported", "absent"),
        ("volumizing", "Shea Butter", "supported", "no-heavy-in-first-five"),
        ("detangling", "Behentrimonium Chloride", "supported", "present"),
        ("sulfate-free", "Behentrimonium Methosulfate", "supported", "group-absent"),
        ("sulfate-free", "Sodium C14-16 Olefin Sulfonate", "supported", "sulfonate-present"),
        ("alcohol-free", "Cetyl Alcohol", "supported", "fatty-alcohol-present"),
        ("fragrance-free", "may contain Limonene", "unverifiable", "may-contain"),
        ("with shea butter", "Talc", "unsupported", "absent"),
        ("with argan", "Argania Spinosa Kernel Oil", "supported", "present"),
        ("with vitamin E", "Tocopheryl Acetate", "supported", "present"),
        ("with protein", "Hydrolyzed Keratin", "supported", "present"),
        ("with castor oil", "PEG-40 Hydrogenated Castor Oil", "unsupported", "absent"),
        ("with coconut", "Cocamidopropyl Betaine", "unsupported", "absent"),
        ("vegan", "Talc", "unverifiable", "not-checkable"),
    ],
)
def test_judges_by_the_sixth_ingredient(claim, name, expected_status, expected_reason, check_claim):
    check = check_claim(claim, f"{FIVE_NEUTRAL_NAMES}, {name}")

    assert (check.status, check.reason) == (expected_status, expected_reason)


@pytest.mark.parametrize(
    ("claim", "name", "expected_group"),
    [
        ("Sulphate Free", "Sodium Laureth Sulfate", "sulfates"),
        ("No silicones", "PEG-12 Dimethicone", "silicones"),
        ("Without perfume", "Limonene", "fragrance"),
        ("protein-free", "Hydrolyzed Silk", "protein"),
        ("Free from parabens", "Methylparaben", "parabens"),
        ("0% alcohol", "Alcohol Denat.", "drying-alcohols"),
        ("Sulfate, silicone & paraben free", "Dimethicone", "silicones"),
    ],
)
def test_a_group_member_contradicts_a_free_of_claim(claim, name, expected_group, check_claim):
    check = check_claim(claim, f"Water, {name}")

    assert (check.reason, check.free_of_group) == ("contradicted", expected_group)


@pytest.mark.parametrize(
    "claim", ["moisturizing", "repairing", "curl defining", "anti-frizz", "detangling"]
)
def test_an_unknown_name_leaves_a_performance_claim_unsupported(claim, check_claim):
    check = check_claim(claim, f"Zorblax, {FIVE_NEUTRAL_NAMES}")

    assert (check.status, check.reason) == ("unsupported", "absent")


@pytest.mark.parametrize("claim", ["sulfate-free", "with shea butter"])
def test_an_unknown_name_makes_a_claim_about_contents_unverifiable(claim, check_claim):
    check = check_claim(claim, f"{FIVE_NEUTRAL_NAMES}, Zorblax")

    assert (check.status, check.reason) == ("unverifiable", "unknown-ingredients")


def test_an_unknown_name_does_not_change_the_goal_checks(index):
    analysis = analyze_label(f"Zorblax, {FIVE_NEUTRAL_NAMES}", index)

    assert analysis.goal_checks == analyze_label(FIVE_NEUTRAL_NAMES, index).goal_checks


def test_evidence_gives_the_printed_name_and_position(check_claim):
    check = check_claim("with shea butter", f"{FIVE_NEUTRAL_NAMES}, Butyrospermum Parkii Butter")

    assert [(item.name, item.position) for item in check.evidence] == [
        ("Butyrospermum Parkii Butter", 6)
    ]


def test_an_incomplete_label_verifies_nothing(check_claim):
    check = check_claim("sulfate-free", "Water")

    assert (check.status, check.reason) == ("unverifiable", "incomplete-label")


def test_checks_the_goals_without_any_claim(index):
    checks = analyze_label("Water, Hydrolyzed Keratin, Shea Butter", index).goal_checks

    assert {check.kind: check.status for check in checks} == {
        "repair": "supported",
        "frizz-control": "supported",
        "volume": "unverifiable",
    }
