"""Family rules for chemical names that the dictionary lacks.

A pattern must account for every word of a name, so that it cannot absorb a neighbouring name after
a missing comma. The first matching rule applies. A leading lookahead, such as `(?=.*polymer)`,
rejects most names before the slow part of a pattern runs.
"""

import re

from curlprint.dictionary.functions import IngredientFunction as Function
from curlprint.labels.matching.items import Match
from curlprint.labels.matching.nomenclature import (
    ANION,
    CARBON_RANGE,
    CATION,
    ETHOXYLATE,
    FATTY_ACID_ESTER,
    FATTY_ALKYL,
    FATTY_STEM,
    INNER_WORD,
    NUMBER,
    POLYETHER,
    POLYMER,
    PROTEIN,
    SILICONE,
    SUBSTITUENT,
)
from curlprint.labels.text.prose import PROSE_WORDS

# "No" also occurs in names such as "Red No. 4".
_EXCLUDED_WORDS = PROSE_WORDS - {"no"}
_SOLUBLE_GROUP = rf"(?:{POLYETHER}|(?:polyglyceryl|polyglycerin)\s{NUMBER}|copolyol)"
_SILICONE_NAME = rf"""
    (?:{CATION}\s)?
    (?:(?:{SUBSTITUENT}(?:\sether)?|{_SOLUBLE_GROUP}|{ETHOXYLATE}\s{NUMBER}\spg)\s){{0,6}}
    {SILICONE}
    (?:(?:\s(?:{SUBSTITUENT}|{_SOLUBLE_GROUP})){{0,3}}
       \s(?:{_SOLUBLE_GROUP}|{POLYMER}|{ANION}|{FATTY_ACID_ESTER}|ether|esters?|beeswax
           |(?:phosph|succin|thiosulf|acet|benzo|phthal|silyl|adip|lact|polyacryl)ate))?
"""
_PROTEIN_NAME = rf"""
    (?:(?:{CATION}|quaternium\s{NUMBER}|ethyl\sester\sof)\s){{0,2}} (?:{SUBSTITUENT}\s){{0,3}}
    (?: (?:hydrol[iy][sz]ed\s (?:{INNER_WORD}\s){{0,5}})? {PROTEIN}
      | hydrol[iy][sz]ed\s (?:silk|(?:chenopodium\s)?quinoa|oats?|soy(?:bean)?|wheat) (?:\sseed)?
      | (?:(?:{INNER_WORD}\s){{1,3}}(?:seed|kernel|germ|bran|gluten)|{INNER_WORD})
            \s(?:protein|(?:poly)?peptide)s?
      | (?:(?:[sr]h|sr|copper|manganese)\s)? [a-z]+peptide (?:\s{NUMBER})?
            (?:(?:\s{SUBSTITUENT})?
               \s(?:sp|(?:benzyl)?amide|(?:di)?acetate|dimer|ester|hcl)){{0,2}})
    (?:\spg\spropyl\s[a-z]*silane[a-z]+|\shydrolysate|\sextract)?
"""


def _define_rule(
    pattern: str, description: str, *functions: Function
) -> tuple[re.Pattern[str], Match]:
    return re.compile(pattern, re.VERBOSE), Match.from_family(description, *functions)


_RULES = (
    _define_rule(
        rf"""(?:{CATION}\s){{0,2}}
        (?:{FATTY_ALKYL}|{FATTY_STEM}|laurel|ethylhexyl|cocomonoglyceride|{CARBON_RANGE}\salkyl
          |{ETHOXYLATE}(?:\s{NUMBER})?)
        \s?(?:ether\s?)?sulfates? (?:\sde\ssodium)?""",
        "a sulfate cleanser, which lathers well and can leave curls dry",
        Function.SURFACTANT_HARSH,
    ),
    _define_rule(
        rf"""(?:{CATION}\s)? (?:{CARBON_RANGE}\s)?
        (?:(?:alpha\s)?olefin|(?:do|tri)?decyl\s?benzene|alkyl\s?benzene) \s?sulfonate""",
        "a sulfonate cleanser, which is not a sulfate but cleans as strongly",
        Function.SURFACTANT_HARSH,
    ),
    _define_rule(
        rf"(?=.*\b{_SOLUBLE_GROUP}){_SILICONE_NAME}",
        "a water-soluble silicone, which adds slip and rinses out easily",
        Function.SILICONE_SOLUBLE,
    ),
    _define_rule(
        rf"""{_SILICONE_NAME} | silicone(?:\soil)?
        | (?=.*polymer) (?=.*\b{SILICONE}\b) (?:(?:{INNER_WORD}|{SILICONE})\s){{1,9}} {POLYMER}""",
        "a silicone, which smooths hair and can build up",
        Function.SILICONE_INSOLUBLE,
    ),
    _define_rule(
        rf"""{_PROTEIN_NAME}
        | (?=.*polymer)
          (?:{INNER_WORD}\s){{1,6}} {PROTEIN}\s (?:{INNER_WORD}\s){{0,3}} {POLYMER}""",
        "a protein or peptide, which clings to hair and makes it feel stronger",
        Function.PROTEIN,
    ),
    _define_rule(
        rf"""(?:(?:{CATION}|{SUBSTITUENT}|ethanolamine)\s)? (?:persulfate|thioglycolate|thiolactate)
        | (?:(?:{SUBSTITUENT}|\d|[mnop]|chloro)\s){{0,7}}
          (?:[a-z]*(?:phenylenediamines?|aminophenol)|toluene\s\d\s\d\sdiamine)
          (?:\s(?:sulfate|hcl))?""",
        "an agent of permanent color, bleach or a perm, which changes hair chemically",
        Function.CHEMICAL_TREATMENT,
    ),
    _define_rule(
        r"(?:sda?\salcohol|alcohol\ssda?)(?:\s\d{1,2}(?:\s?[a-h])?(?:\s\d)?)?",
        "a denatured alcohol, which evaporates fast and can dry hair",
        Function.DRYING_ALCOHOL,
    ),
    _define_rule(
        rf"(?:hydrogenated\s)?(?:{FATTY_ALKYL}|{FATTY_STEM}|{CARBON_RANGE})\salcoh?ols?",
        "a fatty alcohol, which softens hair and does not dry it",
        Function.FATTY_ALCOHOL,
        Function.EMOLLIENT,
    ),
    _define_rule(
        rf"poly\s?quat(?:ernium)?(?:\s?{NUMBER})?",
        "a conditioning polymer, which coats hair and reduces static",
        Function.CONDITIONING_AGENT,
        Function.FILM_FORMER,
    ),
    _define_rule(
        rf"""quaternium\s?{NUMBER} | [a-z]+amidopropyl\sdimethylamine(?:\slactate)?
        | (?:{CATION}\s)? (?:(?:{SUBSTITUENT}|{POLYETHER}|guar|starch|cassia|coco)\s){{0,3}}
          [a-z]*(?:imonium|ylmonium|alkonium)
          (?:\s{ANION}(?:\sphosphate)? | \shydroxypropyl\s(?:{INNER_WORD}\s){{1,2}}starch)?""",
        "a conditioning agent, which clings to hair and eases detangling",
        Function.CONDITIONING_AGENT,
    ),
    _define_rule(
        rf"""(?:(?:{SUBSTITUENT}|coco)\s){{1,2}} (?:betaine|(?:hydroxy)?sultaine|glucamide)
        | (?:{FATTY_ALKYL}\s){{1,2}} glucoside | [a-z]+amine\soxide
        | (?:iso)?{FATTY_STEM}amide\s(?:[dm]ea|[dm]ipa)
        | {CATION}\s [a-z]+oyl\s (?:{INNER_WORD}\s|{PROTEIN}\s)? amino\sacids
        | {CATION}\s (?:{INNER_WORD}\s){{1,3}} [a-z]*glucosides?\s {POLYMER}
        | {CATION}\s [a-z]+ampho(?:di)?(?:acetate|propionate)
        | {CATION}\s (?:(?:{SUBSTITUENT}|{POLYETHER}|{ETHOXYLATE}(?:\s{NUMBER})?|mea|mipa)\s){{1,3}}
          (?:isethionate|taurate|glutamate|glycinate|sarcosinate|alaninate|sulfosuccinate
            |carboxylate)""",
        "a mild cleanser",
        Function.SURFACTANT_MILD,
    ),
    _define_rule(
        rf"""(?:(?:{POLYETHER}|{CATION}(?=.*phosphate))\s)? {ETHOXYLATE}\s?{NUMBER}
            (?:\s(?:phosphate|carboxylic\sacid|{FATTY_ACID_ESTER}))?
        | polysorbate\s?{NUMBER}
        | (?:(?:{POLYETHER}|(?:polyglyceryl|sorbeth)\s?{NUMBER})\s){{1,2}}
          (?:{INNER_WORD}\s){{0,3}}?
          (?:{FATTY_ACID_ESTER}(?:\s{FATTY_ACID_ESTER})?|oil|butter|esters?|ether|lanolin
            |[a-z]*(?:glycerides|sterols?|wax))
        | (?=.*esters)
          (?:{INNER_WORD}\s){{1,4}} (?:{POLYETHER}|(?:polyglyceryl|glycereth)\s{NUMBER})\s esters
        | (?:sorbitan|sucrose|glyceryl)\s{FATTY_ACID_ESTER}""",
        "an emulsifier, which keeps oil and water mixed",
        Function.EMULSIFIER,
    ),
    _define_rule(
        POLYETHER, "a glycol polymer, which dissolves other ingredients", Function.SOLVENT
    ),
    _define_rule(
        rf"""(?!ascorbyl|retinyl|tocopheryl)
        (?:[a-z]{{3,}}yl|{CARBON_RANGE}\salkyl|[a-z]+\sglycol) (?:\s{FATTY_ACID_ESTER}){{1,3}}
        | {CARBON_RANGE}\s(?:iso)?(?:alkanes?|paraffin)
        | (?:iso)?(?:un|do|tri|tetra|penta|hexa|hepta|octa)dec[ae]ne""",
        "an emollient, which softens hair and adds slip",
        Function.EMOLLIENT,
    ),
    _define_rule(
        rf"""(?=.*polymer) (?:{INNER_WORD}\s){{1,11}} {POLYMER}
        | poly(?:urethane|acrylate|ester|[ai]mide)\s{NUMBER}""",
        "a polymer, which thickens a formula or leaves a light film on hair",
        Function.FILM_FORMER,
    ),
    _define_rule(
        rf"(?:{SUBSTITUENT}\s){{0,2}} (?:{INNER_WORD}|{PROTEIN}) \samino\sacids",
        "amino acids, the small building blocks of protein",
        Function.AMINO_ACID,
    ),
    _define_rule(
        r"ceramide\s(?:[a-z]{1,3}|\d)",
        "a ceramide, a lipid like those that hold the cuticle together",
        Function.CERAMIDE,
    ),
    _define_rule(
        rf"(?:{CATION}\s)?[a-z]+yl\s?paraben", "a paraben preservative", Function.PRESERVATIVE
    ),
    _define_rule(
        rf"""(?=.*ferment) (?:{INNER_WORD}\s){{1,9}}
        ferment (?:\s(?:filtrate|lysate|extract)){{0,3}}""",
        "a fermented extract, usually added in a small amount",
        Function.BOTANICAL_EXTRACT,
    ),
    _define_rule(
        r"""c\s?[il1]\s?(?:no\s)?\d{5}(?:\s\d)?
        | (?:ext\s)?
          (?:(?:f\s?)?d\s(?:and\s)?c\s|(?:hc|basic|acid|disperse|direct|pigment|solvent)\s)?
          (?:red|blue|yellow|green|orange|violet|brown|black) \s?(?:no\s?)?\d{1,3}
          (?:\s(?:alumini?um\s)?lake)?""",
        "a colorant",
        Function.COLORANT,
    ),
)


def infer_chemical_family(words: list[str]) -> Match | None:
    if not _EXCLUDED_WORDS.isdisjoint(words):
        return None
    name = " ".join(words)
    for pattern, match in _RULES:
        if pattern.fullmatch(name):
            return match
    return None
