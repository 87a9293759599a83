"""Renders the back panel of a bottle as a JPEG, for tests and the label photo benchmark.

Usage: python -m dev.label_panel --text "Aqua, Glycerin" --output panel.jpg [--blur 8]
"""

import io
from dataclasses import dataclass
from enum import StrEnum
from itertools import groupby
from pathlib import Path
from typing import Annotated

import cv2
import numpy as np
import typer
from PIL import Image, ImageDraw, ImageFilter, ImageFont

Color = tuple[int, int, int]
Font = ImageFont.FreeTypeFont | ImageFont.ImageFont

FONT_DIRECTORY = Path(__file__).parents[2] / "node_modules" / "@expo-google-fonts"
PHOTO_WIDTH, PHOTO_HEIGHT = 1200, 1600
TEXT_WIDTH = 860
PANEL_PADDING = 70
LINE_SPACING = 1.25
SMALL_CAPITAL_SCALE = 0.8
BACKGROUND_COLOR = (122, 116, 108)
LIGHT_COLOR, DARK_COLOR = (240, 232, 218), (48, 34, 52)
CAMERA_DISTANCE = 3000
CAMERA_AXIS_Y = 0.3 * PHOTO_HEIGHT
NOISE_DEVIATION = 4

TEXT_BEFORE = (
    "A rich, creamy formula with shea butter and aloe that softens, detangles and defines.",
    "Directions: Apply to wet hair from roots to ends, comb through, then rinse well.",
)
TEXT_AFTER = (
    "Caution: For external use only. Avoid contact with eyes.",
    "Distributed by Example Hair Co., 12 Mill Road, Leeds. 250 ml / 8.4 fl oz",
)


class Typeface(StrEnum):
    DEFAULT = "default"
    SANS = "sans"
    NARROW_SERIF = "narrow-serif"


FONT_PATHS = {
    Typeface.SANS: FONT_DIRECTORY / "inter/400Regular/Inter_400Regular.ttf",
    Typeface.NARROW_SERIF: (
        FONT_DIRECTORY / "instrument-serif/400Regular/InstrumentSerif_400Regular.ttf"
    ),
}


@dataclass(frozen=True)
class PanelStyle:
    typeface: Typeface = Typeface.DEFAULT
    font_size: int = 28
    small_capitals: bool = False
    light_on_dark: bool = False
    tilt: float = 0
    """Counterclockwise rotation in degrees."""
    curvature: float = 0
    """The arc, in degrees, that a full line of text covers on a cylindrical bottle."""
    blur: float = 0
    """Standard deviation of the Gaussian blur in pixels."""
    offset_x: int = 0
    offset_y: int = 0


def render_panel(paragraphs: list[str], style: PanelStyle) -> bytes:
    """Return a JPEG of `paragraphs` on a bottle. Equal arguments give equal bytes."""
    image = _draw_panel(paragraphs, style)
    if style.curvature:
        image = _project_onto_cylinder(image, style.curvature)
    image = image.rotate(
        style.tilt,
        Image.Resampling.BICUBIC,
        translate=(style.offset_x, style.offset_y),
        fillcolor=BACKGROUND_COLOR,
    )
    image = _add_shading_and_noise(image.filter(ImageFilter.GaussianBlur(style.blur)))
    buffer = io.BytesIO()
    image.save(buffer, "JPEG", quality=80)
    return buffer.getvalue()


def add_pack_text(label_text: str) -> list[str]:
    return [*TEXT_BEFORE, f"Ingredients: {label_text}", *TEXT_AFTER]


class _Typesetter:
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

    def draw_line(self, draw: ImageDraw.ImageDraw, line: str, y: float, color: Color) -> None:
        x = (PHOTO_WIDTH - TEXT_WIDTH) / 2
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


def _draw_panel(paragraphs: list[str], style: PanelStyle) -> Image.Image:
    text_color, panel_color = (
        (LIGHT_COLOR, DARK_COLOR) if style.light_on_dark else (DARK_COLOR, LIGHT_COLOR)
    )
    image = Image.new("RGB", (PHOTO_WIDTH, PHOTO_HEIGHT), BACKGROUND_COLOR)
    draw = ImageDraw.Draw(image)
    margin = (PHOTO_WIDTH - TEXT_WIDTH) / 2 - PANEL_PADDING
    draw.rectangle((margin, 0, PHOTO_WIDTH - margin, PHOTO_HEIGHT), fill=panel_color)

    typesetter = _Typesetter(style)
    wrapped_paragraphs = [typesetter.wrap_paragraph(paragraph) for paragraph in paragraphs]
    line_height = style.font_size * LINE_SPACING
    paragraph_gap = line_height / 2
    text_height = sum(len(lines) * line_height + paragraph_gap for lines in wrapped_paragraphs)
    y = (PHOTO_HEIGHT - text_height) / 2
    for lines in wrapped_paragraphs:
        for line in lines:
            y += line_height
            typesetter.draw_line(draw, line, y, text_color)
        y += paragraph_gap
    return image


def _project_onto_cylinder(image: Image.Image, curvature: float) -> Image.Image:
    """Compress columns toward the bottle's sides and bend rows as perspective does."""
    radius = TEXT_WIDTH / np.radians(curvature)
    x, y = np.meshgrid(np.arange(PHOTO_WIDTH) - PHOTO_WIDTH / 2, np.arange(PHOTO_HEIGHT))
    angle = np.arcsin(np.clip(x / radius, -1, 1))
    depth = radius * (1 - np.cos(angle))
    source_x = PHOTO_WIDTH / 2 + radius * angle
    source_y = CAMERA_AXIS_Y + (y - CAMERA_AXIS_Y) * (1 + depth / CAMERA_DISTANCE)
    pixels = cv2.remap(
        np.asarray(image),
        source_x.astype(np.float32),
        source_y.astype(np.float32),
        cv2.INTER_LINEAR,
        borderMode=cv2.BORDER_REPLICATE,
    )
    return Image.fromarray(pixels)


def _add_shading_and_noise(image: Image.Image) -> Image.Image:
    shading = 1 - 0.3 * np.linspace(-0.7, 1, PHOTO_WIDTH)[:, np.newaxis] ** 2
    noise = np.random.default_rng(0).normal(0, NOISE_DEVIATION, (PHOTO_HEIGHT, PHOTO_WIDTH, 1))
    return Image.fromarray(np.clip(np.asarray(image) * shading + noise, 0, 255).astype(np.uint8))


def write_panel(
    output: Annotated[Path, typer.Option(help="Path of the JPEG to write.")],
    text: Annotated[str, typer.Option(help="Ingredient list. Omit for pack text only.")] = "",
    typeface: Typeface = Typeface.DEFAULT,
    font_size: int = 28,
    small_capitals: bool = False,
    light_on_dark: bool = False,
    tilt: Annotated[float, typer.Option(help="Counterclockwise rotation in degrees.")] = 0,
    curvature: Annotated[float, typer.Option(help="Arc of a line of text in degrees.")] = 0,
    blur: Annotated[float, typer.Option(help="Blur radius in pixels; 8 is unreadable.")] = 0,
    offset_x: Annotated[int, typer.Option(help="Shift right; 300 crops the list.")] = 0,
    offset_y: Annotated[int, typer.Option(help="Shift down.")] = 0,
) -> None:
    """Render an ingredient list, with pack text around it, as a photo of a bottle."""
    style = PanelStyle(
        typeface,
        font_size,
        small_capitals,
        light_on_dark,
        tilt,
        curvature,
        blur,
        offset_x,
        offset_y,
    )
    paragraphs = add_pack_text(text) if text else [*TEXT_BEFORE, *TEXT_AFTER]
    output.write_bytes(render_panel(paragraphs, style))


if __name__ == "__main__":
    typer.run(write_panel)
