import pytest

from curlprint.labels.text.sections import split_at_headings, split_may_contain


@pytest.mark.parametrize(
    "heading",
    [
        "INGREDIENTS: ",
        "Ingredients\n",
        "Ingredients/Ingrédients : ",
        "Ingredients (INCI): ",
        "Inactive ingredients - ",
    ],
)
def test_removes_the_heading(heading):
    assert split_at_headings(f"{heading}Mica, Talc") == ["", "Mica, Talc"]


def test_a_footnote_about_ingredients_is_no_heading():
    assert split_at_headings("Mica. *Organic ingredients") == ["Mica. *Organic ingredients"]


def test_drops_key_ingredients_beside_a_full_list():
    assert split_at_headings("Key ingredients: Talc. Ingredients: Mica") == ["", "Mica"]


def test_keeps_key_ingredients_when_they_are_the_only_list():
    assert split_at_headings("Key ingredients: Talc") == ["", "Talc"]


@pytest.mark.parametrize(
    "text",
    [
        "Mica May contain: Talc",
        "Mica May Contain/Peut Contenir (+/-): Talc",
        "Mica (+/- Talc)",
        "Mica may contain traces of Talc",
    ],
)
def test_separates_a_may_contain_list(text):
    assert split_may_contain(text) == ("Mica", ["Talc"])


def test_the_list_resumes_after_an_enclosed_may_contain_list():
    assert split_may_contain("Mica(may contain Talc), Kaolin") == ("Mica, Kaolin", ["Talc"])
