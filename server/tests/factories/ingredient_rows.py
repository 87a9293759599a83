from curlprint.dictionary.entries import IngredientEntry
from curlprint.dictionary.functions import IngredientFunction
from curlprint.ingredients.models import IngredientRow


def build_entry(inci_name, **overrides):
    defaults = {
        "common_name": None,
        "aliases": (),
        "functions": (IngredientFunction.SOLVENT,),
        "keywords": (),
        "explanation": "A test ingredient.",
    }
    return IngredientEntry(inci_name=inci_name, **defaults | overrides)


async def create_ingredient(session, inci_name, **overrides):
    """Save an entry as an editor would add it."""
    row = IngredientRow(is_editor_modified=True)
    row.set_entry(build_entry(inci_name, **overrides))
    session.add(row)
    await session.commit()
    return row
