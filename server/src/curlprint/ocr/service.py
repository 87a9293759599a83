"""Turns the OCR engine's output into a draft ingredient list and its outcome."""

from collections.abc import Sequence

from curlprint.labels.analysis import analyze_label
from curlprint.labels.index import IngredientIndex
from curlprint.labels.schemas import UnscoredReason
from curlprint.ocr.completeness import is_possibly_incomplete
from curlprint.ocr.draft_text import format_draft_text
from curlprint.ocr.engine_output import RecognizedPhoto, TextBox, calculate_mean_confidence
from curlprint.ocr.extraction import extract_list
from curlprint.ocr.misreading import is_possibly_misread
from curlprint.ocr.schemas import LabelDraft, LabelPhotoOutcome

MIN_SHARPNESS = 2.0
MIN_LEGIBLE_CONFIDENCE = 0.88
# The engine finds a few characters in the texture of photos that have no text.
MAX_STRAY_CHARACTER_COUNT = 40


def build_label_draft(photo: RecognizedPhoto, index: IngredientIndex) -> LabelDraft:
    """Raise `LabelLimitError` when the list is longer than a label may be."""
    extracted_list = extract_list(photo.boxes, index)
    if extracted_list is None:
        return LabelDraft(outcome=_classify_photo_without_list(photo), text="")

    text = format_draft_text(extracted_list)
    analysis = analyze_label(text, index)
    is_out_of_focus = photo.sharpness < MIN_SHARPNESS
    is_mostly_unknown = analysis.unscored_reason is UnscoredReason.INCOMPLETE_LABEL
    if _is_illegible(extracted_list.boxes) or (is_out_of_focus and is_mostly_unknown):
        return LabelDraft(outcome=LabelPhotoOutcome.BLURRED, text="")
    if (
        is_out_of_focus
        or is_possibly_incomplete(extracted_list)
        or is_possibly_misread(text, analysis.ingredients, index)
    ):
        return LabelDraft(outcome=LabelPhotoOutcome.PARTIAL, text=text)
    return LabelDraft(outcome=LabelPhotoOutcome.COMPLETE, text=text)


def _classify_photo_without_list(photo: RecognizedPhoto) -> LabelPhotoOutcome:
    # Camera shake keeps the edges along its direction sharp, so text is the better evidence.
    has_text = sum(len(box.text) for box in photo.boxes) > MAX_STRAY_CHARACTER_COUNT
    is_blurred = _is_illegible(photo.boxes) if has_text else photo.sharpness < MIN_SHARPNESS
    return LabelPhotoOutcome.BLURRED if is_blurred else LabelPhotoOutcome.NO_LIST


def _is_illegible(boxes: Sequence[TextBox]) -> bool:
    return calculate_mean_confidence(boxes) < MIN_LEGIBLE_CONFIDENCE
