"""Draws sample progress photos: a head of coily hair, seen from behind."""

import math
from dataclasses import dataclass
from functools import cache
from io import BytesIO
from random import Random

from PIL import Image, ImageDraw, ImageOps

WIDTH, HEIGHT = 900, 1200
CENTER_X, CENTER_Y = 450, 590
COIL_COUNT = 1100
COIL_SIZE = 96
SUPERSAMPLING_FACTOR = 3
SHADOW_OFFSET = 2
DIRECTION_COUNT = 10

WALL_COLORS = [("#F3E6D8", "#D9BFA6"), ("#DFE9F2", "#B4C6DA"), ("#E3EBDD", "#B9C9B2")]
SHIRT_COLORS = ["#FBF7F0", "#D9A441", "#2F5D62", "#B5573A"]
SKIN_COLOR = "#7A4B30"
ROOT_COLOR = (24, 14, 10)
DULL_HIGHLIGHT_COLOR = (104, 92, 86)
GLOSSY_HIGHLIGHT_COLOR = (168, 98, 48)

Color = tuple[int, ...]


@dataclass(frozen=True)
class HairAppearance:
    length_cm: float
    condition: float
    """0 is dry and frizzy, and 1 is glossy and defined."""


def draw_hair_photo(appearance: HairAppearance, seed: int, zoom: float = 1) -> bytes:
    """Return a JPEG. `seed` selects the wall, the shirt and the arrangement of the coils."""
    random = Random(seed)
    hair_radius = 12 * appearance.length_cm
    gradient = Image.linear_gradient("L")
    image = ImageOps.colorize(gradient, *WALL_COLORS[seed % len(WALL_COLORS)])
    image = image.resize((WIDTH, HEIGHT), Image.Resampling.NEAREST)

    _draw_body(image, SHIRT_COLORS[seed % len(SHIRT_COLORS)], hair_radius)
    _draw_frizz(image, hair_radius, round(420 * (1 - appearance.condition)), random)
    _draw_coils(image, hair_radius, appearance.condition, random)

    margin = (1 - 1 / zoom) / 2
    output = BytesIO()
    ImageOps.crop(image, (round(WIDTH * margin), round(HEIGHT * margin))).save(
        output, "JPEG", quality=88
    )
    return output.getvalue()


def _draw_body(image: Image.Image, shirt_color: str, hair_radius: float) -> None:
    draw = ImageDraw.Draw(image)
    draw.ellipse((40, 905, 860, 1500), fill=shirt_color)
    draw.rounded_rectangle((368, 650, 532, 975), radius=64, fill=SKIN_COLOR)
    draw.circle((CENTER_X, CENTER_Y), hair_radius - 10, fill=ROOT_COLOR)


def _draw_frizz(image: Image.Image, hair_radius: float, strand_count: int, random: Random) -> None:
    draw = ImageDraw.Draw(image, "RGBA")
    for _ in range(strand_count):
        angle = random.uniform(0, math.tau)
        points = [
            _calculate_position(angle + random.uniform(-0.03, 0.03), hair_radius + 9 * step)
            for step in range(random.randint(5, 9))
        ]
        draw.line(points, fill=(*ROOT_COLOR, 110))


def _draw_coils(image: Image.Image, hair_radius: float, condition: float, random: Random) -> None:
    highlight_color = _mix_colors(DULL_HIGHLIGHT_COLOR, GLOSSY_HIGHLIGHT_COLOR, condition)
    for _ in range(COIL_COUNT):
        angle = random.uniform(0, math.tau)
        distance = math.sqrt(random.random())
        direction = round(DIRECTION_COUNT * angle / math.pi + random.uniform(-2, 2))
        mask = _draw_coil_mask(direction % DIRECTION_COUNT, condition)
        x, y = _calculate_position(angle, distance * hair_radius)
        left, top = round(x - COIL_SIZE / 2), round(y - COIL_SIZE / 2)
        # The light comes from the top left.
        brightness = 0.68 - 0.32 * distance * math.sin(angle + math.pi / 4)
        color = _mix_colors(ROOT_COLOR, highlight_color, brightness * random.random() ** 1.5)
        image.paste(ROOT_COLOR, (left + SHADOW_OFFSET, top + SHADOW_OFFSET), mask)
        image.paste(color, (left, top), mask)


@cache
def _draw_coil_mask(direction: int, condition: float) -> Image.Image:
    size = COIL_SIZE * SUPERSAMPLING_FACTOR
    loop_radius = size * (0.06 + 0.06 * condition)
    points = [
        (
            size * (0.2 + step / 130) + 0.7 * loop_radius * math.cos(step / 3),
            size / 2 + loop_radius * math.sin(step / 3),
        )
        for step in range(78)
    ]
    mask = Image.new("L", (size, size))
    ImageDraw.Draw(mask).line(points, fill=255, width=round(4 + 7 * condition), joint="curve")
    return mask.rotate(-180 * direction / DIRECTION_COUNT).reduce(SUPERSAMPLING_FACTOR)


def _calculate_position(angle: float, radius: float) -> tuple[float, float]:
    return CENTER_X + radius * math.cos(angle), CENTER_Y + radius * math.sin(angle)


def _mix_colors(start: Color, end: Color, fraction: float) -> Color:
    return tuple(
        round(start_channel + (end_channel - start_channel) * fraction)
        for start_channel, end_channel in zip(start, end, strict=True)
    )
