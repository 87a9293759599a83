"""Locates the ingredient list among the rest of a pack's text."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import dropwhile, pairwise

from curlprint.labels.index import IngredientIndex
from curlprint.ocr.blocks import ListBlock, find_leading_block
from curlprint.ocr.engine_output import TextBox
from curlprint.ocr.layout import TextLine, group_into_lines, select_column
from curlprint.ocr.segments import Segment, count_names, split_segments

MIN_NAMES_WITHOUT_HEADING = 4


@dataclass(frozen=True)
class ExtractedList:
    blocks: list[ListBlock]
    excluded_name_count: int
    """The number of names outside `blocks` and outside prose, which may belong to the list."""

    @property
    def boxes(self) -> list[TextBox]:
        return [box for block in self.blocks for box in block.boxes]


def extract_list(boxes: Sequence[TextBox], index: IngredientIndex) -> ExtractedList | None:
    """Return the blocks that have a heading, else one that lacks it, else None."""
    name_counts = {box: count_names(split_segments(TextLine((box,)), index)) for box in boxes}
    if not any(name_counts.values()):
        return None
    lines = group_into_lines(_select_list_column(name_counts))
    segments = [segment for line in lines for segment in split_segments(line, index)]
    blocks = _find_blocks_with_heading(segments) or _find_blocks_without_heading(segments)
    included_name_count = sum(count_names(block.segments) for block in blocks)
    excluded_name_count = sum(name_counts.values()) - included_name_count
    return ExtractedList(blocks, excluded_name_count) if blocks else None


def _select_list_column(name_counts: dict[TextBox, int]) -> list[TextBox]:
    """Drop text beside the list, such as a second column or the digits of a barcode."""
    boxes = list(name_counts)
    densest_box = max(boxes, key=lambda box: name_counts[box])
    list_boxes = select_column([box for box in boxes if name_counts[box]], [densest_box])
    return select_column(boxes, list_boxes)


def _find_blocks_with_heading(segments: list[Segment]) -> list[ListBlock]:
    starts = [start for start, segment in enumerate(segments) if segment.has_heading]
    sections = (segments[start:end] for start, end in pairwise([*starts, len(segments)]))
    return [block for section in sections if (block := find_leading_block(section))]


def _find_blocks_without_heading(segments: list[Segment]) -> list[ListBlock]:
    section = dropwhile(lambda segment: not (segment.name_count and "," in segment.text), segments)
    block = find_leading_block(list(section))
    return [block] if block and count_names(block.segments) >= MIN_NAMES_WITHOUT_HEADING else []
