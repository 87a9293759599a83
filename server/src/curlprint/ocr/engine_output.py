"""The OCR engine's output, shared by the API process and the engine's child process."""

from collections.abc import Sequence

from pydantic import BaseModel


class TextBox(BaseModel, frozen=True):
    """A run of text on one line. Lengths and coordinates are pixels of the dewarped photo."""

    text: str
    confidence: float
    """Mean probability of the characters, from 0 to 1."""
    left: float
    right: float
    center_y: float
    height: float
    frame_distance: float
    """Distance to the nearest edge of the original photo. Negative when the box crosses it."""


class RecognizedPhoto(BaseModel, frozen=True):
    boxes: list[TextBox]
    sharpness: float
    """Ratio of fine to coarse edge strength. It falls toward 1 as blur grows."""


def calculate_mean_confidence(boxes: Sequence[TextBox]) -> float:
    """Return the mean confidence per character, or 0 when there are none."""
    character_count = sum(len(box.text) for box in boxes)
    return sum(box.confidence * len(box.text) for box in boxes) / max(character_count, 1)
