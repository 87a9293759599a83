import pytest

from curlprint.labels.text.list_numbers import replace_list_numbers
from curlprint.labels.text.splitting import split_sentences


@pytest.mark.parametrize("text", ["1. Water 2. Red 4 3. Mica", "1) Water\n2) Red 4\n3) Mica"])
def test_list_numbers_become_separators(text):
    assert split_sentences(replace_list_numbers(text)) == [["Water", "Red 4", "Mica"]]


def test_keeps_numbers_that_end_names():
    text = "Blue 1. Violet 2. Green 3. Mica"

    assert replace_list_numbers(text) == text
