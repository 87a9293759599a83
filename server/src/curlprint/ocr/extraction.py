"""Locates the ingredient list among the rest of a pack's text."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from itertools import accumulate, dropwhile

from curlprint.labels.index import IngredientIndex
from curlprint.ocr.engine_output import TextBox
from curlprint.ocr.headings import find_heading_end
from curlprint.ocr.layout import TextLine, estimate_line_spacing, group_into_lines, select_column
from curlprint.ocr.segments import Segment, split_segments

MIN_NAMES_WITHOUT_HEADING = 4
# The number of names that must follow a segment of prose for the list to continue past it.
PROSE_PENALTY = 2
# In line spacings.
MIN_PARAGRAPH_DISTANCE = 1.3


@dataclass(frozen=True)
class ListBlock:
    """A continuous list. A pack with active and inactive ingredients has two."""

    heading_line: TextLine | None
    segments: list[Segment]
    next_segment: Segment | None
    """The pack text that follows the list."""

    @property
    def lines(self) -> list[TextLine]:
        lines = [self.heading_line, *(segment.line for segment in self.segments)]
        return list(dict.fromkeys(filter(None, lines)))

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


@dataclass(frozen=True)
class ExtractedList:
    blocks: list[ListBlock]
    excluded_name_count: int
    """The number of ingredient names that are listed on the pack outside `blocks`."""

    @property
    def boxes(self) -> list[TextBox]:
        return [box for block in self.blocks for box in block.boxes]


@dataclass(frozen=True)
class _Section:
    heading_line: TextLine | None
    segments: list[Segment] = field(default_factory=list)


def extract_list(boxes: Sequence[TextBox], index: IngredientIndex) -> ExtractedList | None:
    """Return the blocks that have a heading, else the one that lacks it, else None."""
    name_counts = {box: _count_box_names(box, index) for box in boxes}
    if not any(name_counts.values()):
        return None
    lines = group_into_lines(_select_list_column(name_counts))
    unheaded_section, *headed_sections = _split_at_headings(lines, index)
    blocks = [block for section in headed_sections if (block := _find_block(section))]
    if not blocks and (block := _find_unheaded_block(unheaded_section)):
        blocks = [block]
    included_name_count = sum(_count_names(block.segments) for block in blocks)
    excluded_name_count = sum(name_counts.values()) - included_name_count
    return ExtractedList(blocks, excluded_name_count) if blocks else None


def _count_box_names(box: TextBox, index: IngredientIndex) -> int:
    line = TextLine((box,))
    return _count_names(split_segments(line.text[find_heading_end(line.text) :], line, index))


def _count_names(segments: Sequence[Segment]) -> int:
    return sum(segment.name_count for segment in segments)


def _select_list_column(name_counts: dict[TextBox, int]) -> list[TextBox]:
    """Drop text beside the list, such as a second column or the digits of a barcode."""
    boxes = list(name_counts)
    densest_box = max(boxes, key=lambda box: name_counts[box])
    list_boxes = select_column([box for box in boxes if name_counts[box]], [densest_box])
    return select_column(boxes, list_boxes)


def _split_at_headings(lines: list[TextLine], index: IngredientIndex) -> list[_Section]:
    sections = [_Section(heading_line=None)]
    for line in lines:
        heading_end = find_heading_end(line.text)
        if heading_end is not None:
            sections.append(_Section(heading_line=line))
        sections[-1].segments.extend(split_segments(line.text[heading_end:], line, index))
    return sections


def _find_block(section: _Section) -> ListBlock | None:
    """Return the prefix of `section` in which names outweigh prose by the most."""
    weights = (-PROSE_PENALTY if part.is_prose else part.name_count for part in section.segments)
    totals = list(accumulate(weights, initial=0))
    length = totals.index(max(totals))
    if length == 0:
        return None
    block = _build_block(section, length)
    while _is_continued(block):
        block = _build_block(section, len(block.segments) + 1)
    return block


def _find_unheaded_block(section: _Section) -> ListBlock | None:
    segments = dropwhile(lambda part: not (part.name_count and "," in part.text), section.segments)
    block = _find_block(_Section(None, list(segments)))
    return block if block and _count_names(block.segments) >= MIN_NAMES_WITHOUT_HEADING else None


def _build_block(section: _Section, length: int) -> ListBlock:
    next_segment = section.segments[length] if length < len(section.segments) else None
    return ListBlock(section.heading_line, section.segments[:length], next_segment)


def _is_continued(block: ListBlock) -> bool:
    """Return whether the next segment belongs to the list, though its names may be unknown."""
    last_text = block.segments[-1].text
    if block.next_segment is None or block.next_text_distance >= MIN_PARAGRAPH_DISTANCE:
        return False
    return last_text.endswith(",") or not (last_text.endswith(".") or block.next_segment.is_prose)
