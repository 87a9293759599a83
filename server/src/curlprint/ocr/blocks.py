"""Finds where a list ends and the pack text after it begins."""

from dataclasses import dataclass
from itertools import accumulate

from curlprint.ocr.engine_output import TextBox
from curlprint.ocr.layout import TextLine, estimate_line_spacing
from curlprint.ocr.segments import Segment

# The number of names that must follow a segment of prose for the list to continue past it.
PROSE_PENALTY = 2
# In line spacings.
MIN_PARAGRAPH_DISTANCE = 1.3


@dataclass(frozen=True)
class ListBlock:
    """A continuous list. A pack with active and inactive ingredients has two."""

    segments: list[Segment]
    next_segment: Segment | None
    """The pack text that follows the list."""

    @property
    def lines(self) -> list[TextLine]:
        return list(dict.fromkeys(segment.line for segment in self.segments))

    @property
    def boxes(self) -> list[TextBox]:
        return [box for line in self.lines for box in line.boxes]

    @property
    def next_text_distance(self) -> float:
        """The distance from the last line to `next_segment`, in line spacings."""
        if self.next_segment is None:
            return float("inf")
        distance = self.next_segment.line.center_y - self.segments[-1].line.center_y
        return distance / estimate_line_spacing(self.lines)

    @property
    def ends_paragraph(self) -> bool:
        return self.next_text_distance >= MIN_PARAGRAPH_DISTANCE


def find_leading_block(segments: list[Segment]) -> ListBlock | None:
    """Return the prefix of `segments` in which names outweigh prose by the most."""
    candidates = _list_candidate_blocks(segments)
    weights = (-PROSE_PENALTY if segment.is_prose else segment.name_count for segment in segments)
    totals = list(accumulate(weights))[: len(candidates)]
    best_total = max(totals, default=0)
    if best_total <= 0:
        return None
    return next(
        block for block in candidates[totals.index(best_total) :] if not _must_continue(block)
    )


def _list_candidate_blocks(segments: list[Segment]) -> list[ListBlock]:
    """Return the prefixes of `segments`, up to the first at which a list must end."""
    blocks = []
    for length in range(1, len(segments) + 1):
        next_segment = segments[length] if length < len(segments) else None
        blocks.append(ListBlock(segments[:length], next_segment))
        if _must_end(blocks[-1]):
            break
    return blocks


def _must_end(block: ListBlock) -> bool:
    precedes_may_contain = block.next_segment is not None and block.next_segment.has_may_contain
    return (
        block.segments[-1].text.endswith(".") and block.ends_paragraph and not precedes_may_contain
    )


def _must_continue(block: ListBlock) -> bool:
    """Return whether the next segment belongs to the list, though its names may be unknown."""
    if block.next_segment is None or block.ends_paragraph:
        return False
    last_text = block.segments[-1].text
    return last_text.endswith(",") or not (last_text.endswith(".") or block.next_segment.is_prose)
