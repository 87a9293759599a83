from contextlib import suppress

from hypothesis import given, settings
from hypothesis import strategies as st

from curlprint.dictionary.entries import load_bundled_entries
from curlprint.labels.analysis import analyze_label
from curlprint.labels.errors import LabelLimitError
from curlprint.labels.service import build_label_preview

SYNTAX_TOKENS = [
    *"()[],;:./*&%-+•\n\t 12",
    *["Water", "Alcohol", "Sodium", "Sulfate", "PEG-8", "Dimethicone", "Rosemary", "Oils"],
    *["Ingredients:", "may contain", "extracts of", " and ", "no ", "free", "with", "Organic"],
]
label_texts = st.lists(st.sampled_from(SYNTAX_TOKENS) | st.text(max_size=3), max_size=40).flatmap(
    lambda tokens: st.sampled_from(["".join(tokens), " ".join(tokens)])
)
inci_names = st.sampled_from([entry.inci_name for entry in load_bundled_entries()])


@settings(max_examples=500)
@given(text=label_texts | st.text(st.characters()))
def test_no_text_crashes_the_parser(text, index):
    with suppress(LabelLimitError):
        preview = build_label_preview(text, index, product_name="")

        assert all(item.name for item in preview.ingredients + preview.may_contain)


@given(claim=label_texts)
def test_every_claim_gets_one_check(claim, index):
    assert len(analyze_label("Water, Mica", index, claims=[claim]).claim_checks) == 1


@given(
    names=st.lists(inci_names, min_size=2, max_size=20),
    separator=st.sampled_from([", ", "; ", " • ", ",\n"]),
    change_case=st.sampled_from([str, str.upper, str.lower]),
)
def test_a_list_of_dictionary_names_is_read_back(names, separator, change_case, index):
    items = analyze_label(change_case(separator.join(names)), index).ingredients

    assert [item.inci_name for item in items] == names


@settings(max_examples=300)
@given(previous_name=inci_names, next_name=inci_names)
def test_missing_commas_never_hide_a_sulfate(previous_name, next_name, index):
    text = f"Water, {previous_name} Sodium Laureth Sulfate {next_name}, Mica"

    items = analyze_label(text, index).ingredients

    assert any("surfactant-harsh" in item.functions for item in items)
