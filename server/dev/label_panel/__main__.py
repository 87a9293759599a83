"""Usage: python -m dev.label_panel --text "Aqua, Glycerin" --output panel.jpg [--blur 8]"""

from pathlib import Path
from typing import Annotated

import typer

from dev.label_panel.rendering import render_panel
from dev.label_panel.style import PanelStyle, Typeface
from dev.label_panel.text import PACK_TEXTS


def write_panel(
    output: Annotated[Path, typer.Option(help="Path of the JPEG to write.")],
    text: Annotated[str, typer.Option(help="Ingredient list. Omit for pack text only.")] = "",
    typeface: Typeface = Typeface.DEFAULT,
    font_size: int = PanelStyle.font_size,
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
    paragraphs = PACK_TEXTS[0].surround_list(text)
    output.write_bytes(render_panel(paragraphs, style))


if __name__ == "__main__":
    typer.run(write_panel)
