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
    (?:[a-z]{{2,}}(?:yl|oxy|amido|amino|imonium)|bis|tris|di|tri|pg|amino|{CARBON_RANGE})
"""
FATTY_STEM = r"""
    (?:laur|myrist|palmit|stear|behen|ole|linole|linolen|ricinole|capr|capryl|coco|oliv|cet|cetear
      |arachid|eruc|undecylen|tallow|palm|soy|babassu|shea\sbutter|avocad|almond|sunflower\s?seed
      |macadami|meadowfoam|castor|lanol|brassic|rapeseed|nonano|octano|hexano|heptano|pentano
      |decano|pelargon)
"""
FATTY_ACID_ESTER = rf"(?:[a-z]*{FATTY_STEM}ate)"
FATTY_ALKYL = rf"(?:(?:iso)?(?:{FATTY_STEM}|(?:un|do|tri|tetra|hexa|octa)?dec|cetostear)yl)"
ANION = r"(?:chloride|bromide|methosulfate|ethosulfate|tosylate|saccharinate)"
POLYMER = r"(?:(?:co|cross\s?)polymer(?:\s\d{1,2})?)"

SILICONE = r"""
    (?:[a-z]*(?:methicone|methiconol|siloxanes?|silsesquioxane|siloxysilicate)
      |polysilicone\s?\d{1,2}|silicone\squaternium\s\d{1,2})
"""
PROTEIN = r"""
    (?:proteins?|keratin|collagen|elastin|gluten|casein|sericin|fibroin|albumen|glycoproteins?
      |(?:poly|oligo)?peptides?)
"""
