import pytest


@pytest.mark.parametrize(
    "suffix",
    [
        ". Enriched with shea butter, coconut oil, and silk protein to nourish your curls.",
        ". Unlike shampoos with sodium lauryl sulfate, ours is gentle.",
        ". Keratin strengthens your hair.",
        "\nDirections: Mix with coconut oil, honey, keratin and rinse",
        " Made in the USA",
        " for best results use daily",
        "** ** from natural essential oils",
        ". Acme, 12 Elm Street, Springfield",
    ],
)
def test_drops_text_after_the_list(suffix, parse_names):
    assert parse_names(f"Water, Mica, Glycerin{suffix}") == ["Water", "Mica", "Glycerin"]


@pytest.mark.parametrize(
    "prefix",
    [
        "Keratin Smooth Shampoo\n",
        "Shea Butter & Keratin Ingredients: ",
        "A rich mask with silk protein for dry hair. ",
    ],
)
def test_drops_text_before_the_list(prefix, parse_names):
    assert parse_names(f"{prefix}Water, Mica, Glycerin") == ["Water", "Mica", "Glycerin"]


@pytest.mark.parametrize(
    "names",
    [
        ["Zorblax", "Water", "Glycerin"],
        ["Water", "our secret for curls", "Glycerin"],
        ["Water", "Glycerin", "Zorblax"],
    ],
)
@pytest.mark.parametrize("separator", [", ", ". ", "\n"])
def test_an_unknown_name_keeps_its_position(names, separator, parse_names):
    assert parse_names(separator.join(names)) == names


def test_keeps_the_names_after_a_footnote_inside_the_list(parse_names):
    assert (
        parse_names("Water, Mica, Honey*. *From organic farming. Dimethicone")[-1] == "Dimethicone"
    )


def test_lists_active_then_inactive_ingredients(parse_names):
    text = (
        "Active ingredient: Pyrithione Zinc 1%. Purpose: Anti-dandruff. "
        "Inactive ingredients: Water, Glycerin"
    )

    assert parse_names(text) == ["Pyrithione Zinc", "Water", "Glycerin"]


def test_keeps_a_list_that_precedes_a_heading(parse_names):
    text = "Water, Dimethicone. Other ingredients: Mica, Talc"

    assert parse_names(text) == ["Water", "Dimethicone", "Mica", "Talc"]
