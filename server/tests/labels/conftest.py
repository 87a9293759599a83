import pytest

from curlprint.labels.analysis import analyze_label
from tests.factories.products import get_bundled_index


@pytest.fixture(scope="session")
def index():
    return get_bundled_index()


@pytest.fixture
def parse_names(index):
    return lambda text: [item.name for item in analyze_label(text, index).ingredients]
