"""Builds the preview of a typed, pasted or photographed label."""

from curlprint.labels.analysis import analyze_label
from curlprint.labels.index import IngredientIndex
from curlprint.labels.schemas import LabelPreview
from curlprint.labels.suggestions import list_doubtful_names


def build_label_preview(text: str, index: IngredientIndex, product_name: str) -> LabelPreview:
    analysis = analyze_label(text, index, product_name=product_name)
    return LabelPreview(**dict(analysis), doubtful_names=list_doubtful_names(analysis, index))
