"""Runs the real OCR engine on rendered panels."""

import io
import subprocess
import sys

import pytest
from PIL import Image

from curlprint.ocr.recognizer import SubprocessTextRecognizer
from curlprint.ocr.service import build_label_draft
from dev.label_panel.rendering import render_panel
from dev.label_panel.style import PanelStyle
from dev.label_panel.text import PACK_TEXTS

LABEL_TEXT = (
    "Aqua, Cetearyl Alcohol, Behentrimonium Chloride, Glycerin, Dimethicone, Panthenol, "
    "Hydrolyzed Wheat Protein, Sodium Benzoate, Citric Acid, Phenoxyethanol, Parfum, Limonene."
)
RUN_ENGINE_WITHOUT_NETWORK = """
import os, runpy, sys
sys.addaudithook(lambda event, _: event in ("socket.connect", "socket.getaddrinfo") and os._exit(1))
runpy.run_module("curlprint.ocr.engine", run_name="__main__")
"""


def render_label(**style):
    return render_panel(PACK_TEXTS[0].surround_list(LABEL_TEXT), PanelStyle(**style))


async def read_photo(jpeg, index):
    return build_label_draft(await SubprocessTextRecognizer().recognize_text(jpeg), index)


@pytest.mark.parametrize(
    "style",
    [{"curvature": 110, "tilt": 10, "light_on_dark": True}, {"tilt": 90}, {"tilt": 180}],
    ids=["curved", "sideways", "upside-down"],
)
async def test_reads_the_list_alone_and_in_order(index, style):
    draft = await read_photo(render_label(**style), index)

    assert (draft.outcome, draft.text) == ("complete", LABEL_TEXT)


async def test_a_list_cut_by_the_frame_is_partial(index):
    assert (await read_photo(render_label(offset_x=300), index)).outcome == "partial"


async def test_a_panel_out_of_focus_is_blurred(index):
    assert (await read_photo(render_label(blur=8), index)).outcome == "blurred"


@pytest.mark.parametrize("size", [(1, 1), (1600, 2)])
async def test_finds_no_text_in_a_degenerate_image(size):
    buffer = io.BytesIO()
    Image.new("RGB", size).save(buffer, "JPEG")

    photo = await SubprocessTextRecognizer().recognize_text(buffer.getvalue())

    assert photo.boxes == []


async def test_reads_without_network_access():
    recognizer = SubprocessTextRecognizer([sys.executable, "-c", RUN_ENGINE_WITHOUT_NETWORK])

    photo = await recognizer.recognize_text(render_panel(["Aqua, Glycerin"], PanelStyle()))

    assert [box.text for box in photo.boxes] == ["Aqua, Glycerin"]


def test_the_api_process_does_not_import_the_engine():
    script = "import sys, curlprint.app; print(*sys.modules)"

    module_names = subprocess.check_output([sys.executable, "-c", script], text=True).split()

    assert {"cv2", "onnxruntime", "rapidocr"}.isdisjoint(module_names)
