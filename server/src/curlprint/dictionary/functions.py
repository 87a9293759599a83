"""The roles that an ingredient can have in a formula."""

from enum import StrEnum


class IngredientFunction(StrEnum):
    # Functions that scoring rules or avoid groups refer to.
    HUMECTANT = "humectant"
    EMOLLIENT = "emollient"
    PROTEIN = "protein"
    SURFACTANT_HARSH = "surfactant-harsh"
    SILICONE_INSOLUBLE = "silicone-insoluble"
    SILICONE_SOLUBLE = "silicone-soluble"
    DRYING_ALCOHOL = "drying-alcohol"
    FATTY_ALCOHOL = "fatty-alcohol"
    FRAGRANCE = "fragrance"
    BUTTER = "butter"
    OIL = "oil"

    # Functions that earn no points.
    SURFACTANT_MILD = "surfactant-mild"
    PRESERVATIVE = "preservative"
    SOLVENT = "solvent"
    CONDITIONING_AGENT = "conditioning-agent"
    FILM_FORMER = "film-former"
    THICKENER = "thickener"
    EMULSIFIER = "emulsifier"
    WAX = "wax"
    PH_ADJUSTER = "ph-adjuster"
    CHELATOR = "chelator"
    ANTIOXIDANT = "antioxidant"
    BOTANICAL_EXTRACT = "botanical-extract"
    AMINO_ACID = "amino-acid"
    CERAMIDE = "ceramide"
    BOND_BUILDER = "bond-builder"
    VITAMIN = "vitamin"
    MINERAL = "mineral"
    ABSORBENT = "absorbent"
    OPACIFIER = "opacifier"
    STABILIZER = "stabilizer"
    SCALP_ACTIVE = "scalp-active"
    COLORANT = "colorant"
    UV_FILTER = "uv-filter"
    PROPELLANT = "propellant"
    # An oxidative dye precursor, persulfate or thioglycolate. Its product gets no score.
    CHEMICAL_TREATMENT = "chemical-treatment"
