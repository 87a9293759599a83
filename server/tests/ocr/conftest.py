import pytest

from curlprint.dictionary.entries import load_bundled_entries
from curlprint.labels.index import IngredientIndex
from curlprint.ocr.service import build_label_draft
from tests.factories.text_boxes import build_recognized_photo


@pytest.fixture(scope="session")
def index():
    return IngredientIndex(load_bundled_entries())


@pytest.fixture
def read_lines(index):
    """Return a function that builds the draft for a photo with the given lines."""
    return lambda *lines, **options: build_label_draft(
        build_recognized_photo(*lines, **options), index
    )
