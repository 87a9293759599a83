from curlprint.ingredients.bundled_sync import sync_bundled_entries
from curlprint.ingredients.dictionary import IngredientEntry, load_bundled_entries
from curlprint.ingredients.functions import IngredientFunction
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


async def create_bundled_ingredients(session):
    await sync_bundled_entries(session, load_bundled_entries())
    await session.commit()
