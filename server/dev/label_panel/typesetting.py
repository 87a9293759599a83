"""Wraps and draws lines of text."""

from itertools import groupby
from pathlib import Path

from PIL import ImageDraw, ImageFont

from dev.label_panel.style import PanelStyle, Typeface

Color = tuple[int, int, int]
Font = ImageFont.FreeTypeFont | ImageFont.ImageFont

TEXT_WIDTH = 860
SMALL_CAPITAL_SCALE = 0.8
FONT_DIRECTORY = Path(__file__).parents[3] / "node_modules" / "@expo-google-fonts"
FONT_PATHS = {
    Typeface.SANS: FONT_DIRECTORY / "inter/400Regular/Inter_400Regular.ttf",
    Typeface.NARROW_SERIF: (
        FONT_DIRECTORY / "instrument-serif/400Regular/InstrumentSerif_400Regular.ttf"
    ),
}


class Typesetter:
    """Measures and draws text. Small capitals are capitals at a reduced font size."""

    def __init__(self, style: PanelStyle) -> None:
        self._small_capitals = style.small_capitals
        self._font = _load_font(style.typeface, style.font_size)
        self._small_font = _load_font(style.typeface, style.font_size * SMALL_CAPITAL_SCALE)

    def wrap_paragraph(self, paragraph: str) -> list[str]:
        lines: list[str] = []
        for word in paragraph.split():
            if lines and self._measure_width(f"{lines[-1]} {word}") <= TEXT_WIDTH:
                lines[-1] += f" {word}"
            else:
                lines.append(word)
        return lines

    def draw_line(
        self, draw: ImageDraw.ImageDraw, line: str, x: float, y: float, color: Color
    ) -> None:
        for text, font in self._split_runs(line):
            draw.text((x, y), text, fill=color, font=font, anchor="ls")
            x += font.getlength(text)

    def _measure_width(self, line: str) -> float:
        return sum(font.getlength(text) for text, font in self._split_runs(line))

    def _split_runs(self, line: str) -> list[tuple[str, Font]]:
        if not self._small_capitals:
            return [(line, self._font)]
        return [
            ("".join(characters).upper(), self._small_font if is_lowercase else self._font)
            for is_lowercase, characters in groupby(line, str.islower)
        ]


def _load_font(typeface: Typeface, size: float) -> Font:
    if typeface is Typeface.DEFAULT:
        return ImageFont.load_default(size)
    return ImageFont.truetype(FONT_PATHS[typeface], size)
