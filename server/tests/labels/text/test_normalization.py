import pytest

from curlprint.labels.text.normalization import normalize_label_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("PEG\u201140", "PEG-40"),
        ("Aqua · Mica | Talc", "Aqua • Mica • Talc"),
        ("Mica [CI 77019]", "Mica (CI 77019)"),
        ("Ａqua，Mica", "Aqua,Mica"),
        ("\ufeffCetyl\u00a0 Alco\u00adhol\x00", "Cetyl Alcohol"),
        ("Honey†, Aloe¹", "Honey*, Aloe*"),
        ("Aqua \r\n Mica\rTalc", "Aqua\nMica\nTalc"),
    ],
)
def test_unifies_typography(text, expected):
    assert normalize_label_text(text) == expected


def test_removes_html_markup():
    assert normalize_label_text("<b>Aqua</b><br>FD&amp;C Red 4") == "Aqua\nFD&C Red 4"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Sul-\nfate", "Sulfate"),
        ("SUL- \r\nFATE", "SULFATE"),
        ("PEG-\n40", "PEG-40"),
        ("Coco-\nBetaine", "Coco-Betaine"),
    ],
)
def test_joins_hyphenated_lines(text, expected):
    assert normalize_label_text(text) == expected


def test_removes_terminal_color_codes():
    assert normalize_label_text("\x1b[1;32mMica\x1b[0m") == "Mica"
