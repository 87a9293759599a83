"""Turns the OCR engine's output into a draft ingredient list and its outcome."""

from curlprint.labels.analysis import analyze_label
from curlprint.labels.index import IngredientIndex
from curlprint.labels.schemas import UnscoredReason
from curlprint.ocr.completeness import is_possibly_incomplete
from curlprint.ocr.draft_text import format_draft_text
from curlprint.ocr.engine_output import RecognizedPhoto, calculate_mean_confidence
from curlprint.ocr.extraction import extract_list
from curlprint.ocr.schemas import LabelDraft, LabelPhotoOutcome

MIN_SHARPNESS = 2.0
MIN_LEGIBLE_CONFIDENCE = 0.88


def build_label_draft(photo: RecognizedPhoto, index: IngredientIndex) -> LabelDraft:
    """Raise `LabelLimitError` when the list is longer than a label may be."""
    is_out_of_focus = photo.sharpness < MIN_SHARPNESS
    extracted_list = extract_list(photo.boxes, index)
    if extracted_list is None:
        is_legible = calculate_mean_confidence(photo.boxes) >= MIN_LEGIBLE_CONFIDENCE
        is_blurred = is_out_of_focus and not is_legible
        outcome = LabelPhotoOutcome.BLURRED if is_blurred else LabelPhotoOutcome.NO_LIST
        return LabelDraft(outcome=outcome, text="")

    text = format_draft_text(extracted_list)
    analysis = analyze_label(text, index)
    if calculate_mean_confidence(extracted_list.boxes) < MIN_LEGIBLE_CONFIDENCE or (
        is_out_of_focus and analysis.unscored_reason is UnscoredReason.INCOMPLETE_LABEL
    ):
        return LabelDraft(outcome=LabelPhotoOutcome.BLURRED, text="")
    if is_out_of_focus or is_possibly_incomplete(extracted_list, analysis.ingredients):
        return LabelDraft(outcome=LabelPhotoOutcome.PARTIAL, text=text)
    return LabelDraft(outcome=LabelPhotoOutcome.COMPLETE, text=text)
