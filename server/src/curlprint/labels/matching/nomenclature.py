"""Regular expression fragments for the parts of INCI chemical names.

They match lower-case words joined by single spaces, and are written for `re.VERBOSE`.
"""

CATION = r"""
    (?:(?:di|tri|tetra)?(?:sodium|potassium|ammonium)|magnesium|calcium|zinc|tea|mea|dea|mipa|tipa
      |amp|(?:mono|di|tri)ethanolamine)
"""
NUMBER = r"\d{1,4}[a-z]?"
CARBON_RANGE = r"c\s?\d{1,2}(?:\sc?\d{1,2})?"
ETHOXYLATE = rf"(?:{CARBON_RANGE}\s(?:sec\s)?)?[a-z]{{2,}}eth"
POLYETHER = rf"(?:(?:peg\sppg|ppg\speg|peg|ppg)\s?{NUMBER}(?:\s{NUMBER})?)"

# A word that only qualifies the next one, such as "bis", "cetearyl" or "hydroxypropyltrimonium".
SUBSTITUENT = rf"""
    (?:[a-z]{{2,}}(?:yl|oxy|amido|amino|imonium)|bis|tris|di|tri|pg|amino|{CARBON_RANGE}
      |(?:wheat|shea|rice)(?=\s[a-z]+amidopropyl))
"""
FATTY_STEM = r"""
    (?:laur|myrist|palmit|stear|behen|ole|linole|linolen|ricinole|capr|capryl|coco|oliv|cetear
      |arachid|eruc|undecylen|tallow|palm|soy|babassu|shea\sbutter|avocad|almond|sunflower\s?seed
      |macadami|meadowfoam|castor|lanol|brassic|rapeseed|corn|isononano|ethylhexano|neopentano)
"""
FATTY_ACID_ESTER = rf"""
    (?:(?:mono|di|tri|tetra|penta|hexa|hepta|octa|nona|deca|poly|sesqui|per)?(?:iso|hydroxy)?
       {FATTY_STEM}ate)
"""
FATTY_ALKYL = rf"(?:(?:iso)?(?:{FATTY_STEM}|(?:un|do|tri|tetra|hexa|octa)?dec|cet|cetostear)yl)"
ANION = r"(?:chloride|bromide|methosulfate|ethosulfate|tosylate|saccharinate)"
POLYMER = r"(?:(?:co|cross\s?)polymer(?:\s\d{1,2})?)"

SILICONE = r"""
    (?:[a-z]*(?:meth?icon[a-z]{0,2}|siloxane?s?|silsesquioxane|siloxysilicate)
      |polysilicone\s?\d{1,2}|silicone\squaternium\s\d{1,2})
"""
PROTEIN = r"""
    (?:proteins?|keratin|(?:atelo)?collagen|elastin|gluten|casein|sericin|fibroin|albumen
      |glycoproteins?|(?:poly|oligo)?peptides?)
"""

# Any word but those that would end a neighbouring name after a missing comma.
INNER_WORD = rf"""
    (?:(?!(?:sulfate|sulfonate|(?<!vinyl\s)alcohol|denat|ethanol|parfum|fragrance|aqua|water
            |limonene|linalool|{POLYMER}|{SILICONE}|{PROTEIN})\b)[a-z0-9]++)
"""
