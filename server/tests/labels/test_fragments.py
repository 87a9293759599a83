import pytest

from curlprint.labels.fragments import read_fragment


@pytest.mark.parametrize(
    ("text", "expected_inci_name"),
    [
        ("Deionized Water (Aqua)", "Aqua"),
        ("Certified Organic Butyrospermum Parkii (Shea) Butter*", "Butyrospermum Parkii Butter"),
        ("butyrospermum parkii shea butter", "Butyrospermum Parkii Butter"),
        ("Butyrospermum Parkii Butter / Shea Butter", "Butyrospermum Parkii Butter"),
        ("Cera Alba/Beeswax/Bijenwas", "Cera Alba"),
        ("Tocopheryl Acetate (Vitamin E)", "Tocopheryl Acetate"),
        ("tocopheryl acetate vitamin e", "Tocopheryl Acetate"),
        ("Cetyl Alcohol (Fatty Alcohol)", "Cetyl Alcohol"),
        ("Cetyl Alcohol (from Coconut Oil, Palm Oil)", "Cetyl Alcohol"),
        ("Decyl Glucoside (Coconut Oil and Sugar)", "Decyl Glucoside"),
        ("Decyl Glucoside (instead of SLS)", "Decyl Glucoside"),
        ("Coconut Cleanser (Sodium Coco-Sulfate)", "Sodium Coco-Sulfate"),
        ("Preservative: Phenoxyethanol", "Phenoxyethanol"),
        ("and Fragrance", "Parfum"),
    ],
)
def test_reads_one_ingredient(text, expected_inci_name, index):
    [item] = read_fragment(text, index)

    assert item.match.entry.inci_name == expected_inci_name


@pytest.mark.parametrize(
    ("text", "expected_names"),
    [
        ("Citric Acid and Fragrance", ["Citric Acid", "Fragrance"]),
        ("Water / Glycerin / Dimethicone", ["Water", "Glycerin", "Dimethicone"]),
        ("Proprietary Blend (Keratin, Zorblax, Honey)", ["Keratin", "Zorblax", "Honey"]),
        ("Fragrance (Limonene, Linalool)", ["Fragrance", "Limonene", "Linalool"]),
        ("Witch Hazel (Alcohol)", ["Witch Hazel (Alcohol)", "Alcohol"]),
        ("Fragrance Glycol Stearate", ["Fragrance", "Glycol Stearate"]),
        ("Coumarin Styrene/Butene Copolymer", ["Coumarin", "Styrene/Butene Copolymer"]),
    ],
)
def test_reads_several_ingredients(text, expected_names, index):
    assert [item.name for item in read_fragment(text, index)] == expected_names


@pytest.mark.parametrize("text", ["Arginine Zorblate", "Zorblax (Sugar)", "lorem ipsum"])
def test_leaves_the_name_unknown(text, index):
    assert [(item.name, item.match) for item in read_fragment(text, index)] == [(text, None)]


@pytest.mark.parametrize("text", ["***", "12", "(F01)", "Certified Organic"])
def test_finds_no_name(text, index):
    assert read_fragment(text, index) == []
