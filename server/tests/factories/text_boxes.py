from curlprint.ocr.engine_output import RecognizedPhoto, TextBox

CHARACTER_WIDTH = 14
LINE_SPACING = 35


def build_text_box(text, row, column=0, **overrides):
    """Return a box whose position is given in lines (`row`) and characters (`column`)."""
    defaults = {
        "confidence": 0.99,
        "left": column * CHARACTER_WIDTH,
        "right": (column + len(text)) * CHARACTER_WIDTH,
        "center_y": row * LINE_SPACING,
        "height": LINE_SPACING,
        "frame_distance": 200,
    }
    return TextBox(text=text, **defaults | overrides)


def build_recognized_photo(*lines, sharpness=3.0):
    """Each of `lines` is a box, or the text of the row at its index. "" leaves that row empty."""
    boxes = [
        build_text_box(line, row) if isinstance(line, str) else line
        for row, line in enumerate(lines)
        if line
    ]
    return RecognizedPhoto(boxes=boxes, sharpness=sharpness)
