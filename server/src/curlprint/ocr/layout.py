"""Arranges text boxes into lines in reading order."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise
from statistics import median, median_low

from curlprint.labels.text.normalization import normalize_label_text
from curlprint.ocr.engine_output import TextBox

# In box heights.
MAX_BASELINE_OFFSET = 0.4
MAX_LINE_SPACING = 1.2
MIN_COLUMN_GAP = 0.5


@dataclass(frozen=True)
class TextLine:
    boxes: tuple[TextBox, ...]

    @property
    def text(self) -> str:
        return normalize_label_text(" ".join(box.text for box in self.boxes))

    @property
    def center_y(self) -> float:
        return median(box.center_y for box in self.boxes)

    @property
    def height(self) -> float:
        return median(box.height for box in self.boxes)

    @property
    def width(self) -> float:
        return self.boxes[-1].right - self.boxes[0].left


def group_into_lines(boxes: Sequence[TextBox]) -> list[TextLine]:
    """Return lines from top to bottom, each with its boxes from left to right."""
    rows: list[list[TextBox]] = []
    for box in sorted(boxes, key=lambda box: box.center_y):
        if rows and _is_on_same_line(rows[-1][-1], box):
            rows[-1].append(box)
        else:
            rows.append([box])
    return [TextLine(tuple(sorted(row, key=lambda box: box.left))) for row in rows]


def select_column(boxes: Sequence[TextBox], anchors: Sequence[TextBox]) -> list[TextBox]:
    """Return the `boxes` that overlap or nearly touch one of `anchors` on the x axis."""
    return [box for box in boxes if any(_is_in_same_column(box, anchor) for anchor in anchors)]


def estimate_line_spacing(lines: Sequence[TextLine]) -> float:
    """Return the usual distance between adjacent `lines`, even if some lines are missing."""
    distances = [below.center_y - above.center_y for above, below in pairwise(lines)]
    if len(distances) > 1:
        return median_low(distances)
    return min([*distances, MAX_LINE_SPACING * lines[-1].height])


def _is_on_same_line(above: TextBox, below: TextBox) -> bool:
    return below.center_y - above.center_y < MAX_BASELINE_OFFSET * min(above.height, below.height)


def _is_in_same_column(box: TextBox, anchor: TextBox) -> bool:
    gap = max(box.left, anchor.left) - min(box.right, anchor.right)
    return gap < MIN_COLUMN_GAP * anchor.height
