"""The options of a rendered panel."""

from dataclasses import dataclass
from enum import StrEnum


class Typeface(StrEnum):
    DEFAULT = "default"
    SANS = "sans"
    NARROW_SERIF = "narrow-serif"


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
