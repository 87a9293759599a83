"""Draws the front of a fictional bottle on a shelf."""

import io
import textwrap

from PIL import Image, ImageDraw, ImageFilter, ImageFont

from dev.label_panel.style import Typeface
from dev.label_panel.typesetting import FONT_PATHS

PHOTO_SIZE = (900, 1100)
CENTER_X = 450
SHELF_BOX = (0, 900, *PHOTO_SIZE)
SHADOW_BOX = (210, 960, 760, 1040)
CAP_BOX = (355, 90, 545, 260)
BODY_BOX = (230, 240, 670, 1010)
LABEL_BOX = (262, 420, 638, 900)
HIGHLIGHT_BOX = (275, 280, 315, 970)
WALL_COLOR, SHELF_COLOR, SHADOW_COLOR = "#e9e2d8", "#cdb89c", "#8c7a63"
CAP_COLOR, LABEL_COLOR = "#2b2622", "#fbf5e9"


def draw_bottle_photo(brand: str, name: str, color: str) -> bytes:
    image = Image.new("RGB", PHOTO_SIZE, WALL_COLOR)
    draw = ImageDraw.Draw(image)
    draw.rectangle(SHELF_BOX, SHELF_COLOR)
    draw.ellipse(SHADOW_BOX, SHADOW_COLOR)
    image = image.filter(ImageFilter.GaussianBlur(14))

    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle(CAP_BOX, 22, CAP_COLOR)
    draw.rounded_rectangle(BODY_BOX, 90, color)
    _draw_label(draw, brand, name, color)

    highlight = Image.new("L", PHOTO_SIZE)
    ImageDraw.Draw(highlight).rectangle(HIGHLIGHT_BOX, 70)
    image.paste("white", mask=highlight.filter(ImageFilter.GaussianBlur(16)))

    output = io.BytesIO()
    image.save(output, "JPEG", quality=85)
    return output.getvalue()


def _draw_label(draw: ImageDraw.ImageDraw, brand: str, name: str, color: str) -> None:
    brand_font = ImageFont.truetype(FONT_PATHS[Typeface.SANS], 30)
    name_font = ImageFont.truetype(FONT_PATHS[Typeface.NARROW_SERIF], 72)
    draw.rounded_rectangle(LABEL_BOX, 18, LABEL_COLOR)
    draw.text((CENTER_X, 480), brand.upper(), color, brand_font, "mm")
    draw.text((CENTER_X, 660), textwrap.fill(name, 12), CAP_COLOR, name_font, "mm", align="center")
    draw.text((CENTER_X, 845), "250 ml", color, brand_font, "mm")
