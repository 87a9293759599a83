"""Tells sentences about a product from ingredient names."""

from curlprint.labels.match_words import extract_words
from curlprint.labels.text.splitting import PARENTHETICAL

# Words of marketing, directions, footnotes and addresses that occur in no ingredient name.
_ENGLISH_WORDS = """
    the this that these it its is are was been has have will can may should does not when
    you your our we they their to for with without by in into from than all any only
    more most very no never after before while until how what unlike see use uses used using apply
    rinse massage lather repeat leave shake store avoid keep discontinue contact eyes children
    external directions direction warning warnings caution precautions purpose made manufactured
    distributed dist imported tested recycle recyclable please call visit questions inc llc ltd gmbh
    usa hair curls coils scalp skin dandruff frizz shampoo conditioner product products formula
    formulated bottle packaging ingredient ingredients contains enriched infused helps leaves
    provides nourishes moisturizes strengthens restores adds gently suitable safe denotes farming
    agriculture origin occurring component components
"""
_OTHER_LANGUAGE_WORDS = """
    pour avec dans les vous votre vos est sont par sur pas issu issus issue cheveux yeux rincer
    appliquer eviter enfants fabrique shampooing shampoing origine para con por cabello ojos hecho
    aplicar champu fur mit aus und nicht haar augen anbau voor van
"""
PROSE_WORDS = frozenset(f"{_ENGLISH_WORDS} {_OTHER_LANGUAGE_WORDS}".split())


def is_prose(text: str) -> bool:
    return not PROSE_WORDS.isdisjoint(extract_words(PARENTHETICAL.sub(" ", text)))
