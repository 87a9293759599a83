"""Invariants of the bundled data. Each assertion lists the INCI names that violate one."""

import re
import tomllib
from collections import Counter

import pytest

from curlprint.dictionary.entries import DATA_DIRECTORY, load_bundled_entries
from curlprint.dictionary.functions import IngredientFunction
from curlprint.labels.index import extract_entry_match_words
from curlprint.labels.match_words import extract_words

ENTRIES = load_bundled_entries()
ENTRIES_BY_INCI_NAME = {entry.inci_name: entry for entry in ENTRIES}
SILICONE_FUNCTIONS = {IngredientFunction.SILICONE_INSOLUBLE, IngredientFunction.SILICONE_SOLUBLE}
LIPID_FUNCTIONS = {
    IngredientFunction.OIL,
    IngredientFunction.BUTTER,
    IngredientFunction.FATTY_ALCOHOL,
}


def find_names_by_function(*functions):
    return {entry.inci_name for entry in ENTRIES if set(functions) & set(entry.functions)}


def find_names_by_pattern(pattern):
    names = {name for name in ENTRIES_BY_INCI_NAME if re.search(pattern, name, re.IGNORECASE)}
    assert names, f"pattern {pattern!r} matches no INCI name"
    return names


def find_names_by_match_word(word):
    return {entry.inci_name for entry in ENTRIES if word in extract_entry_match_words(entry)}


def find_duplicates(values):
    return [value for value, count in Counter(values).items() if count > 1]


def test_has_at_least_2000_entries():
    assert len(ENTRIES) >= 2000


def test_tables_have_only_fields_that_the_loader_reads():
    field_names = {
        field_name
        for path in DATA_DIRECTORY.glob("*.toml")
        for table in tomllib.loads(path.read_text(encoding="utf-8")).values()
        for field_name in table
    }

    assert field_names == {"common_name", "aliases", "keywords", "functions", "explanation"}


def test_names_are_unique_after_normalization():
    keys = [
        "".join(extract_words(name))
        for entry in ENTRIES
        for name in (entry.inci_name, entry.common_name, *entry.aliases)
        if name is not None
    ]

    assert find_duplicates(keys) == []


def test_explanations_are_unique():
    assert find_duplicates(entry.explanation for entry in ENTRIES) == []


def test_explanations_have_one_or_two_sentences():
    pattern = re.compile(r"[A-Z][^.]+\.( [A-Z][^.]+\.)?")

    assert [entry.inci_name for entry in ENTRIES if not pattern.fullmatch(entry.explanation)] == []


def test_every_entry_has_a_function():
    assert [entry.inci_name for entry in ENTRIES if not entry.functions] == []


def test_every_function_has_an_entry():
    assert [
        function for function in IngredientFunction if not find_names_by_function(function)
    ] == []


def test_oils_butters_and_fatty_alcohols_are_emollients():
    emollients = find_names_by_function(IngredientFunction.EMOLLIENT)

    assert find_names_by_function(*LIPID_FUNCTIONS) - emollients == set()


def test_silicones_are_not_emollients():
    emollients = find_names_by_function(IngredientFunction.EMOLLIENT)

    assert find_names_by_function(*SILICONE_FUNCTIONS) & emollients == set()


def test_essential_oils_are_not_carrier_oils():
    fragrances = find_names_by_function(IngredientFunction.FRAGRANCE)

    assert fragrances & find_names_by_function(IngredientFunction.OIL) == set()


def test_peg_derivatives_of_oils_are_only_emulsifiers():
    derivatives = find_names_by_pattern(r"^PEG-\d+ .*(oil|butter|glycerides|lanolin)$")
    other_functions = set(IngredientFunction) - {IngredientFunction.EMULSIFIER}

    assert derivatives & find_names_by_function(*other_functions) == set()


def test_harsh_surfactants_are_exactly_the_alkyl_sulfates_and_strong_sulfonates():
    expected_names = find_names_by_pattern(
        r"(yl|eth(-\d+)?|coco|babassu)[ -]sulfate$|(olefin |sec |dodecylbenzene)sulfonate$"
    )

    assert find_names_by_function(IngredientFunction.SURFACTANT_HARSH) == expected_names


def test_harsh_sulfonates_are_explained_as_not_being_sulfates():
    harsh_surfactants = find_names_by_function(IngredientFunction.SURFACTANT_HARSH)
    sulfonates = find_names_by_pattern("sulfonate$") & harsh_surfactants
    explained_names = {
        entry.inci_name for entry in ENTRIES if "not a sulfate" in entry.explanation.lower()
    }

    assert sulfonates - explained_names == set()


def test_silicone_names_have_a_silicone_function():
    silicones = find_names_by_pattern("methicon|silox|silsesquioxane|silicone")

    assert silicones - find_names_by_function(*SILICONE_FUNCTIONS) == set()


def test_no_silicone_is_both_soluble_and_insoluble():
    soluble_names = find_names_by_function(IngredientFunction.SILICONE_SOLUBLE)

    assert soluble_names & find_names_by_function(IngredientFunction.SILICONE_INSOLUBLE) == set()


def test_proteins_and_peptides_have_the_protein_function():
    proteins = find_names_by_pattern("(protein|peptide|keratin|collagen)(?! amino acids)")

    assert proteins - find_names_by_function(IngredientFunction.PROTEIN) == set()


def test_amino_acids_are_not_proteins():
    amino_acids = find_names_by_function(IngredientFunction.AMINO_ACID)

    assert amino_acids & find_names_by_function(IngredientFunction.PROTEIN) == set()


def test_only_short_chain_alcohols_are_drying():
    assert find_names_by_function(IngredientFunction.DRYING_ALCOHOL) == {
        "Alcohol",
        "Alcohol Denat.",
        "Isopropyl Alcohol",
        "Methyl Alcohol",
        "n-Butyl Alcohol",
        "Propyl Alcohol",
        "t-Butyl Alcohol",
    }


def test_persulfates_and_thioglycolates_are_chemical_treatments():
    treatments = find_names_by_function(IngredientFunction.CHEMICAL_TREATMENT)

    assert find_names_by_pattern("persulfate|thioglycol") - treatments == set()


@pytest.mark.parametrize(
    ("inci_name", "expected_function"),
    [
        ("Benzyl Alcohol", IngredientFunction.PRESERVATIVE),
        ("Behentrimonium Methosulfate", IngredientFunction.CONDITIONING_AGENT),
        ("Magnesium Sulfate", IngredientFunction.MINERAL),
        ("Sodium Hydroxide", IngredientFunction.PH_ADJUSTER),
        ("Calcium Hydroxide", IngredientFunction.PH_ADJUSTER),
        ("Mentha Piperita Oil", IngredientFunction.FRAGRANCE),
        ("Hydrolyzed Quinoa", IngredientFunction.PROTEIN),
        ("Zea Mays Silk Extract", IngredientFunction.BOTANICAL_EXTRACT),
    ],
)
def test_easily_misclassified_ingredient_has_one_function(inci_name, expected_function):
    assert ENTRIES_BY_INCI_NAME[inci_name].functions == (expected_function,)


@pytest.mark.parametrize(
    ("word", "pattern"),
    [
        ("paraben", "paraben"),
        ("isothiazolinone", "isothiazolinone"),
        ("formaldehyde", "DMDM|azolidinyl urea|^quaternium-15$|hydroxymethylglycinate"),
        ("gluten", "wheat|triticum|barley|hordeum|secale"),
        ("nut", "almond|amygdalus|macadamia|juglans|corylus|argan"),
        ("coconut", "cocos nucifera"),
        ("shea", "butyrospermum"),
        ("soy", r"glycine soja|\bsoy"),
    ],
)
def test_group_word_matches_every_member(word, pattern):
    assert find_names_by_pattern(pattern) - find_names_by_match_word(word) == set()


@pytest.mark.parametrize(
    ("word", "pattern"),
    [("nut", "cocos nucifera|butyrospermum|myristica|cyperus"), ("gluten", "avena|oryza|zea mays")],
)
def test_group_word_does_not_match_similar_plants(word, pattern):
    assert find_names_by_pattern(pattern) & find_names_by_match_word(word) == set()
