import pytest

from curlprint.labels.matching.segmentation import segment_names


@pytest.mark.parametrize(
    "names",
    [
        ["Sodium Laureth Sulfate", "Sodium Lauryl Sulfate"],
        ["Water (Aqua)", "Cetyl Alcohol"],
        ["Glycerin", "PEG-99 Dimethicone"],
        ["Glycerin", "Organic Shea Butter"],
        ["Xqzt Blorp", "Dimethicone", "Zzz"],
        ["Cetearl Alcohol", "Glycerin"],
    ],
)
def test_finds_each_name(names, index):
    assert [item.name for item in segment_names(" ".join(names), index)] == names


def test_splits_two_names_that_lack_a_space(index):
    items = segment_names("SODIUM LAURETH SULFATECOCAMIDOPROPYL BETAINE", index)

    assert [item.name for item in items] == ["SODIUM LAURETH SULFATE", "COCAMIDOPROPYL BETAINE"]


def test_alcohol_after_an_unknown_word_is_not_a_drying_alcohol(index):
    assert [item.match for item in segment_names("Xqzt Alcohol", index)] == [None]
