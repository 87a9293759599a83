import pytest

from curlprint.labels.match_words import extract_words
from curlprint.labels.matching.botanical_families import infer_botanical_family
from curlprint.labels.matching.chemical_families import infer_chemical_family


@pytest.mark.parametrize(
    ("name", "expected_function"),
    [
        ("Magnesium Laureth-8 Sulfate", "surfactant-harsh"),
        ("Sodium Laurel Sulfate", "surfactant-harsh"),
        ("Sodium Decylbenzenesulfonate", "surfactant-harsh"),
        ("TEA-C12-15 Alkyl Sulfate", "surfactant-harsh"),
        ("Sodium C14-18 Olefin Sulfonate", "surfactant-harsh"),
        ("Bis-Cetearyl Amodimethicone", "silicone-insoluble"),
        ("Polysilicone-29", "silicone-insoluble"),
        ("Acrylates/Dimethicone Copolymer", "silicone-insoluble"),
        ("PEG/PPG-20/23 Dimethicone", "silicone-soluble"),
        ("Dimethicone PEG-8 Meadowfoamate", "silicone-soluble"),
        ("Hydrolyzed Adansonia Digitata Seed Protein", "protein"),
        ("Potassium Cocoyl Hydrolysed Collagen", "protein"),
        ("Ethyl Ester of Hydrolyzed Silk", "protein"),
        ("DEA-Oleth-10 Phosphate", "emulsifier"),
        ("Acetyl Tetrapeptide-11", "protein"),
        ("Lauroyl Keratin Amino Acids", "amino-acid"),
        ("Sodium Cocoyl Oat Amino Acids", "surfactant-mild"),
        ("Olivamidopropyl Betaine", "surfactant-mild"),
        ("2-Chloro-p-Phenylenediamine Sulfate", "chemical-treatment"),
        ("SD Alcohol 38-F", "drying-alcohol"),
        ("C20-40 Alcohols", "fatty-alcohol"),
        ("Polyquaternium-113", "conditioning-agent"),
        ("Soytrimonium Methosulfate", "conditioning-agent"),
        ("PEG-25 Hydrogenated Castor Oil", "emulsifier"),
        ("Marula Oil PEG-8 Esters", "emulsifier"),
        ("PEG-55", "solvent"),
        ("Erucyl Oleate", "emollient"),
        ("Pentadecene", "emollient"),
        ("Manganese Tripeptide-9", "protein"),
        ("Tripeptide Aminobutyroyl Benzylamide Acetate", "protein"),
        ("Potassium Coco PG-Dimonium Chloride Phosphate", "conditioning-agent"),
        ("Steardimonium Hydroxypropyl Rice Starch", "conditioning-agent"),
        ("Sodium Maleate Decylglucoside Crosspolymer", "surfactant-mild"),
        ("Styrene/Butene Copolymer", "film-former"),
        ("Ceramide EOS", "ceramide"),
        ("Potassium Butylparaben", "preservative"),
        ("Lactobacillus/Pollen Ferment Filtrate", "botanical-extract"),
        ("C.I. 21108", "colorant"),
        ("FD&C Red No. 3 Aluminum Lake", "colorant"),
    ],
)
def test_infers_the_chemical_family(name, expected_function):
    assert infer_chemical_family(extract_words(name)).functions[0] == expected_function


@pytest.mark.parametrize(
    "name",
    [
        "Zinc Sulfate",
        "Sodium Cholesteryl Sulfate",
        "Sodium Polystyrene Sulfonate",
        "Silicon Carbide",
        "Furfuryl Alcohol",
        "Cinnamyl Acetate",
        "Sodium Laureth Sulfate Styrene Copolymer",
        "enriched with protein",
    ],
)
def test_infers_no_chemical_family(name):
    assert infer_chemical_family(extract_words(name)) is None


def test_the_explanation_says_that_the_match_was_inferred():
    assert infer_chemical_family(["peg", "55"]).explanation.startswith("Inferred from its name")


@pytest.mark.parametrize(
    ("name", "expected_functions"),
    [
        ("Silphium Perfoliatum Seed Oil", ("oil", "emollient")),
        ("Vateria Indica Seed Butter", ("butter", "emollient")),
        ("Thuja Koraiensis Leaf Oil", ("fragrance",)),
        ("Carum Ajowan Seed Oil", ("fragrance",)),
        ("Myrica Pubescens Fruit Wax", ("wax",)),
        ("Ambrosia Trifida Extract", ("botanical-extract",)),
        ("Rosemary", ("botanical-extract",)),
    ],
)
def test_infers_the_botanical_family(name, expected_functions, index):
    assert infer_botanical_family(extract_words(name), index.plants).functions == expected_functions


@pytest.mark.parametrize(
    "name",
    [
        "snake oil",
        "magic powder",
        "rinse with rose water",
        "Ambrosia Trifida Oil",
        "Dimethicone Hoya Carnosa Leaf Extract",
        "Olive Oil Nettle Extract",
    ],
)
def test_infers_no_botanical_family(name, index):
    assert infer_botanical_family(extract_words(name), index.plants) is None
