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
        ("Cera Alba/Bijenwas", "Cera Alba"),
        ("Sugar Cane Extract / Extrait de Canne à Sucre", "Saccharum Officinarum Extract"),
        ("Proprietary Blend of Essential Oils", "Essential Oil Blend"),
        ("Natural Scent", "Parfum"),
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
        ("Witch Hazel (with Alcohol)", ["Witch Hazel (with Alcohol)", "Alcohol"]),
        ("Fragrance Glycol Stearate", ["Fragrance", "Glycol Stearate"]),
        ("Coumarin Styrene/Butene Copolymer", ["Coumarin", "Styrene/Butene Copolymer"]),
    ],
)
def test_reads_several_ingredients(text, expected_names, index):
    assert [item.name for item in read_fragment(text, index)] == expected_names


@pytest.mark.parametrize(
    ("text", "expected_function"),
    [
        ("Calcite/Quartz", "mineral"),
        ("Stearyl/Behenyl Alcohol", "fatty-alcohol"),
        ("Glyceryl Oleate/Elaidate", "emulsifier"),
        ("PEG/PPG-10/3 Oleyl Ether Dimethicone", "silicone-soluble"),
        ("Mango Fragrance", "fragrance"),
    ],
)
def test_does_not_read_a_compound_name_as_one_of_its_parts(text, expected_function, index):
    [item] = read_fragment(text, index)

    assert (item.match.kind, item.match.functions[0]) == ("inferred", expected_function)


@pytest.mark.parametrize(
    ("text", "expected_inci_name"),
    [
        ("PEG-4O Hydrogenated Castor Oil", "PEG-40 Hydrogenated Castor Oil"),
        ("PEG-lOO Stearate", "PEG-100 Stearate"),
        ("POLYQUATERNIUM-IO", "Polyquaternium-10"),
        ("Cl 77891", "CI 77891"),
        ("Hydr0lyzed Keratin", "Hydrolyzed Keratin"),
    ],
)
def test_reads_confused_letters_and_digits_as_a_misspelling(text, expected_inci_name, index):
    [item] = read_fragment(text, index)

    assert (item.match.kind, item.match.entry.inci_name) == ("misspelling", expected_inci_name)


@pytest.mark.parametrize("text", ["Arginine Zorblate", "Zorblax (Sugar)", "lorem ipsum"])
def test_leaves_the_name_unknown(text, index):
    assert [(item.name, item.match) for item in read_fragment(text, index)] == [(text, None)]


@pytest.mark.parametrize("text", ["***", "12", "(F01)", "Certified Organic"])
def test_finds_no_name(text, index):
    assert read_fragment(text, index) == []
