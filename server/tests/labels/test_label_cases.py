"""Whole labels with their model-labelled ingredient counts and avoid groups."""

import pytest

from curlprint.labels.analysis import analyze_label

AVOID_GROUP_BY_FUNCTION = {
    "surfactant-harsh": "sulfates",
    "silicone-insoluble": "silicones",
    "silicone-soluble": "silicones",
    "fragrance": "fragrance",
    "protein": "protein",
    "drying-alcohol": "drying-alcohols",
}
CASES = {
    "plain_list": ("Water, Cetearyl Alcohol, Glycerin, Dimethicone", 4, ["silicones"]),
    "methosulfate": ("Water, Behentrimonium Methosulfate, Cetearyl Alcohol", 3, []),
    "peg_silicone": ("Water, PEG-12 Dimethicone, PEG/PPG-18/18 Dimethicone", 3, ["silicones"]),
    "british_spelling": ("Aqua, Sodium Laureth Sulphate, Glycerine", 3, ["sulfates"]),
    "slash_synonyms": ("Aqua/Water/Eau, Cera Alba/Beeswax, Caprylic/Capric Triglyceride", 3, []),
    "unlisted_silicone": ("Water, Bis-Cetearyl Amodimethicone, Polysilicone-15", 3, ["silicones"]),
    "denatured_alcohol": ("Alcohol Denat., Aqua, SD Alcohol 40-B", 3, ["drying-alcohols"]),
    "magnesium_sulfate": ("Water, Magnesium Sulfate, Glycerin", 3, []),
    "hydrolyzed_protein": ("Water, Hydrolyzed Wheat Protein, Hydrolyzed Keratin", 3, ["protein"]),
    "unclosed_parenthesis": ("Water (Aqua, Dimethicone, Glycerin", 3, ["silicones"]),
    "locant_comma": ("Water, 1,2-Hexanediol, 2-Oleamido-1,3-Octadecanediol", 3, []),
    "locant_comma_preservative": ("Water, 2-Bromo-2-Nitropropane-1,3-Diol", 2, []),
    "parenthesized_commas": ("Water (Aqua, Eau), Glycerin, Cetyl Alcohol", 3, []),
    "bullet_separator": (
        "AQUA • CETEARYL ALCOHOL • DIMETHICONE • SODIUM LAURETH SULFATE",
        4,
        ["silicones", "sulfates"],
    ),
    "long_bullet_list": (
        "AQUA / WATER • SODIUM LAURETH SULFATE • COCO-BETAINE • DIMETHICONE • GLYCOL "
        "DISTEARATE • SODIUM CHLORIDE • SODIUM BENZOATE • SALICYLIC ACID • CITRIC ACID • "
        "1,2-HEXANEDIOL • GLYCERIN",
        11,
        ["silicones", "sulfates"],
    ),
    "newline_separator": ("Water\nCetyl Alcohol\nDimethicone\nGlycerin", 4, ["silicones"]),
    "period_separator": (
        "Aqua. Cetearyl Alcohol. Alcohol Denat. Amodimethicone.",
        4,
        ["drying-alcohols", "silicones"],
    ),
    "semicolon_separator": ("Water; Stearyl Alcohol; Dimethicone", 3, ["silicones"]),
    "blend_conjunction": ("Water, Cetearyl Alcohol (and) Sodium Lauryl Sulfate", 3, ["sulfates"]),
    "line_break_hyphen": (
        "Water, Sodium Laureth Sul-\nfate, Cete-\naryl Alcohol, PEG-\n40 Hydrogenated Castor Oil",
        4,
        ["sulfates"],
    ),
    "heading_prefix": (
        "Conditioner ingredients: Water, Cetyl Alcohol, Dimethicone",
        3,
        ["silicones"],
    ),
    "trailing_url": ("Water, Glycerin, Dimethicone. www.example.com", 3, ["silicones"]),
    "free_from_claim": ("Water, Glycerin, Citric Acid. No sulfates, no silicones.", 3, []),
    "asterisk_footnote": (
        "Water, Organic Butyrospermum Parkii (Shea) Butter*, Glycerin. *Certified Organic"
        " and Fair Trade",
        3,
        [],
    ),
    "may_contain": ("Water, Glycerin. May contain [+/-]: CI 77491, CI 77891", 2, []),
    "inorganic_sulfate": ("Water, Cocamidopropyl Betaine, Sodium Sulfate", 3, []),
    "substring_cone": ("Water, Echinacea Purpurea (Coneflower) Extract", 2, []),
    "substring_cone_hops": ("Water, Humulus Lupulus (Hops) Cone Extract", 2, []),
    "substring_propanol": ("Water, Carbomer, Aminomethyl Propanol", 3, []),
    "non_drying_alcohols": ("Water, Benzyl Alcohol, Phenethyl Alcohol, Polyvinyl Alcohol", 4, []),
    "bare_alcohol": ("Aqua, Alcohol, Glycerin", 3, ["drying-alcohols"]),
    "protein_without_keyword": ("Water, Hydrolyzed Quinoa, Glycerin", 3, ["protein"]),
    "unlisted_protein": ("Water, Hydrolyzed Adansonia Digitata Seed Protein", 2, ["protein"]),
    "fragrance": ("Water, Fragrance (Parfum), Linalool, Limonene", 4, ["fragrance"]),
    "locant_after_number": ("Water, 1,2-Hexanediol, Polyquaternium-7,1,2-Octanediol", 4, []),
    "percentage": (
        "Aqua • Panthenol 0.5% • Alcohol Denat. • Dimethicone",
        4,
        ["drying-alcohols", "silicones"],
    ),
    "slash_translations": (
        "Aqua/Water/Eau, Parfum/Fragrance, Caprylic/Capric Triglyceride",
        3,
        ["fragrance"],
    ),
    "inci_heading": ("Ingredients (INCI): Alcohol Denat., Aqua", 2, ["drying-alcohols"]),
    "missing_comma": ("Aqua, Sodium Laureth Sulfate Sodium Chloride, Glycerin", 4, ["sulfates"]),
    "wrapped_line": ("Water, Cetearyl\nAlcohol, Behentrimonium\nChloride, Glycerin", 4, []),
    "common_names": ("Purified Water, Shea Butter, Coconut Oil, Aloe Vera Juice, Honey", 5, []),
}


@pytest.mark.parametrize(("text", "expected_count", "expected_groups"), CASES.values(), ids=CASES)
def test_finds_every_ingredient_and_avoid_group(text, expected_count, expected_groups, index):
    items = analyze_label(text, index).ingredients

    functions = {function for item in items for function in item.functions}
    groups = {group for function, group in AVOID_GROUP_BY_FUNCTION.items() if function in functions}
    assert (len(items), sorted(groups)) == (expected_count, expected_groups)
