"""Derives the group words that custom avoid terms use for names outside the dictionary."""

import re

_KEYWORD_PATTERNS = {
    "paraben": re.compile(r"paraben\b"),
    "isothiazolinone": re.compile(r"isothiazolinone\b"),
    "sulfonate": re.compile(r"sulfonate\b"),
    "silicone": re.compile(r"(?:methicone|methiconol|siloxane|silsesquioxane|silicone)\b"),
    "gluten": re.compile(r"\b(?:wheat|triticum|barley|hordeum|rye|secale)\b"),
    "nut": re.compile(
        r"\b(?:almond|amygdalus|macadamia|walnut|juglans|hazelnut|corylus|cashew|anacardium"
        r"|pistachio|pecan|bertholletia|peanut|arachis)\b"
    ),
}


def infer_keywords(name: str) -> list[str]:
    name = name.lower()
    return [keyword for keyword, pattern in _KEYWORD_PATTERNS.items() if pattern.search(name)]
