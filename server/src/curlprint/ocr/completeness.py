"""Looks in the layout of an ingredient list for evidence that part of it was not read."""

from itertools import pairwise

from curlprint.ocr.blocks import ListBlock
from curlprint.ocr.extraction import ExtractedList
from curlprint.ocr.layout import TextLine, estimate_line_spacing

MIN_BOX_CONFIDENCE = 0.9
MAX_EXCLUDED_NAME_COUNT = 2
# In box heights.
MIN_FRAME_DISTANCE = 0.3
MAX_WORD_GAP = 1.5
# In line spacings.
SKIPPED_LINE_DISTANCE = 1.6
# Shares of the widest line's width.
MAX_UNUSED_WIDTH = 0.05
MIN_FULL_LINE_WIDTH = 0.75


def is_possibly_incomplete(extracted_list: ExtractedList) -> bool:
    block_checks = (
        _lacks_heading,
        _has_doubtful_box,
        _touches_frame,
        _has_skipped_line,
        _has_gap_within_line,
        _has_truncated_line,
        _has_uncertain_end,
    )
    return extracted_list.excluded_name_count > MAX_EXCLUDED_NAME_COUNT or any(
        check(block) for block in extracted_list.blocks for check in block_checks
    )


def _lacks_heading(block: ListBlock) -> bool:
    return not block.segments[0].has_heading


def _has_doubtful_box(block: ListBlock) -> bool:
    return any(box.confidence < MIN_BOX_CONFIDENCE for box in block.boxes)


def _touches_frame(block: ListBlock) -> bool:
    """Return whether a line, or an unseen line below the last, may cross the photo's edge."""
    if any(box.frame_distance < MIN_FRAME_DISTANCE * box.height for box in block.boxes):
        return True
    last_line_distance = min(box.frame_distance for box in block.lines[-1].boxes)
    return block.next_segment is None and last_line_distance < estimate_line_spacing(block.lines)


def _has_skipped_line(block: ListBlock) -> bool:
    max_distance = SKIPPED_LINE_DISTANCE * estimate_line_spacing(block.lines)
    return any(
        below.center_y - above.center_y > max_distance for above, below in pairwise(block.lines)
    )


def _has_gap_within_line(block: ListBlock) -> bool:
    return any(
        right_box.left - left_box.right > MAX_WORD_GAP * line.height
        for line in block.lines
        for left_box, right_box in pairwise(line.boxes)
    )


def _has_truncated_line(block: ListBlock) -> bool:
    """Return whether a line ends where the next name would have fitted, as under glare."""
    max_width = max(line.width for line in block.lines)
    return any(
        _estimate_width(segment.line, next_segment.text.split(",")[0])
        < (1 - MAX_UNUSED_WIDTH) * max_width
        for segment, next_segment in pairwise(block.segments)
        if segment.text and segment.line != next_segment.line and not segment.text.endswith(".")
    )


def _estimate_width(line: TextLine, appended_text: str) -> float:
    return line.width * len(f"{line.text} {appended_text}") / len(line.text)


def _has_uncertain_end(block: ListBlock) -> bool:
    last_segment = block.segments[-1]
    if last_segment.text.endswith("."):
        # The period may be a misread comma.
        return block.next_segment is not None and block.next_segment.name_count > 0
    if last_segment.text.endswith((",", "-")) or not block.ends_paragraph:
        return True
    # A full line without a period may have been followed by a line that was not detected.
    max_width = max((line.width for line in block.lines[:-1]), default=float("inf"))
    is_full_line = last_segment.line.width > MIN_FULL_LINE_WIDTH * max_width
    return is_full_line and block.next_text_distance > SKIPPED_LINE_DISTANCE
