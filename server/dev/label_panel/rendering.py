"""Draws a panel and distorts it as a camera would."""

import io

import cv2
import numpy as np
from PIL import Image, ImageDraw, ImageFilter

from dev.label_panel.style import PanelStyle
from dev.label_panel.typesetting import TEXT_WIDTH, Typesetter

PHOTO_WIDTH, PHOTO_HEIGHT = 1200, 1600
TEXT_LEFT = (PHOTO_WIDTH - TEXT_WIDTH) / 2
PANEL_PADDING = 70
LINE_SPACING = 1.25
BACKGROUND_COLOR = (122, 116, 108)
LIGHT_COLOR, DARK_COLOR = (240, 232, 218), (48, 34, 52)
CAMERA_DISTANCE = 3000
CAMERA_AXIS_Y = 0.3 * PHOTO_HEIGHT
NOISE_DEVIATION = 4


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


def _draw_panel(paragraphs: list[str], style: PanelStyle) -> Image.Image:
    text_color, panel_color = (
        (LIGHT_COLOR, DARK_COLOR) if style.light_on_dark else (DARK_COLOR, LIGHT_COLOR)
    )
    image = Image.new("RGB", (PHOTO_WIDTH, PHOTO_HEIGHT), BACKGROUND_COLOR)
    draw = ImageDraw.Draw(image)
    margin = TEXT_LEFT - PANEL_PADDING
    draw.rectangle((margin, 0, PHOTO_WIDTH - margin, PHOTO_HEIGHT), fill=panel_color)

    typesetter = Typesetter(style)
    wrapped_paragraphs = [typesetter.wrap_paragraph(paragraph) for paragraph in paragraphs]
    line_height = style.font_size * LINE_SPACING
    paragraph_gap = line_height / 2
    text_height = sum(len(lines) * line_height + paragraph_gap for lines in wrapped_paragraphs)
    y = (PHOTO_HEIGHT - text_height) / 2
    for lines in wrapped_paragraphs:
        for line in lines:
            y += line_height
            typesetter.draw_line(draw, line, TEXT_LEFT, y, text_color)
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
