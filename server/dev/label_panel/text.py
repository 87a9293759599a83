"""Fictional text that is printed around an ingredient list."""

from dataclasses import dataclass


@dataclass(frozen=True)
class PackText:
    before: tuple[str, ...]
    after: tuple[str, ...]

    def surround_list(self, label_text: str) -> list[str]:
        """Return the panel's paragraphs. An empty `label_text` gives a panel without a list."""
        list_paragraphs = [f"Ingredients: {label_text.removesuffix('.')}."] if label_text else []
        return [*self.before, *list_paragraphs, *self.after]


PACK_TEXTS = (
    PackText(
        before=(
            "A rich, creamy formula with shea butter and aloe that softens, detangles and defines.",
            "Directions: Apply to wet hair from roots to ends, comb through, then rinse well.",
        ),
        after=(
            "Caution: For external use only. Avoid contact with eyes.",
            "Distributed by Example Hair Co., 12 Mill Road, Leeds. 250 ml / 8.4 fl oz",
        ),
    ),
    PackText(
        before=("Coconut Oil & Honey Curl Cream", "Key ingredients: Coconut Oil, Honey, Biotin"),
        after=(
            "No sulfates, no parabens, no mineral oil.",
            "Vegan. Cruelty free. www.example.com",
        ),
    ),
    PackText(
        before=("HOW TO USE", "Work a small amount through damp sections. Air dry or diffuse."),
        after=(
            "Enriched with argan oil and keratin to leave your curls soft and strong.",
            "Example Labs, Austin, TX 78701. Lot 24A117",
        ),
    ),
)
