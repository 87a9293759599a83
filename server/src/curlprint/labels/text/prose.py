"""Tells sentences about a product from ingredient names."""

from curlprint.labels.match_words import extract_words
from curlprint.labels.text.splitting import PARENTHETICAL

# Words of marketing, directions, footnotes and addresses that occur in no ingredient name.
_ENGLISH_WORDS = """
    the this that these it its was been has have will can may should does not when
    you your our we they their to for with without by in into from than all any only
    more most very no never after before while until how what unlike see use uses used using apply
    rinse massage lather repeat leave shake store avoid keep discontinue contact eyes children
    external directions direction warning warnings caution precautions purpose made manufactured
    distributed dist imported tested recycle recyclable please call visit questions inc llc ltd gmbh
    usa hair curls coils strands scalp skin dandruff frizz shampoo conditioner product products
    formula formulated bottle packaging ingredient ingredients contains enriched infused leaves
    suitable safe denotes farming agriculture origin occurring component components show read love
"""
_OTHER_LANGUAGE_WORDS = """
    pour avec dans les vous votre vos est sont par sur pas issu issus issue cheveux yeux rincer
    appliquer eviter enfants fabrique shampooing shampoing origine para con por cabello ojos hecho
    aplicar champu fur mit aus und nicht haar augen anbau voor van
"""
# Words that begin the predicate of a sentence such as "Shea butter and keratin nourish hair".
_BENEFIT_VERBS = """
    add boost calm cleanse combine condition define deliver detangle enhance fight give help improve
    invigorate lock moisturize penetrate prevent promote protect provide rebuild reduce reinforce
    repair restore revitalize revive smooth soften soothe stimulate strengthen support tame work
"""
_OTHER_PREDICATE_WORDS = """
    is are deeply gently instantly fortify fortifies hydrates nourish nourishes replenish
    replenishes seals
"""
_PREDICATE_WORDS = frozenset(
    [verb + ending for verb in _BENEFIT_VERBS.split() for ending in ("", "s")]
    + _OTHER_PREDICATE_WORDS.split()
)
PROSE_WORDS = _PREDICATE_WORDS.union(_ENGLISH_WORDS.split(), _OTHER_LANGUAGE_WORDS.split())


def find_prose_words(text: str) -> list[str]:
    """Return the words of `PROSE_WORDS` that `text` has outside parentheses, in order."""
    return [word for word in extract_words(PARENTHETICAL.sub(" ", text)) if word in PROSE_WORDS]


def is_prose(text: str) -> bool:
    return bool(find_prose_words(text))


def contains_predicate(text: str) -> bool:
    return not _PREDICATE_WORDS.isdisjoint(find_prose_words(text))


def begins_with_predicate(prose: str, *, is_mixed_case: bool) -> bool:
    """Return whether `prose` continues a sentence of which the names before it are the subject."""
    first_prose_word = find_prose_words(prose)[0]
    if first_prose_word in _PREDICATE_WORDS:
        return True
    # An unlisted word that has no capital, and so begins no sentence, is taken for the verb.
    return is_mixed_case and prose[0].islower() and extract_words(prose)[0] != first_prose_word
