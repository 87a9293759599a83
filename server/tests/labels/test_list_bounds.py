import pytest


@pytest.mark.parametrize(
    "suffix",
    [
        ". Enriched with shea butter, coconut oil, and silk protein to nourish your curls.",
        ". Unlike shampoos with sodium lauryl sulfate, ours is gentle.",
        ". Keratin strengthens your hair.",
        ". Shea butter, keratin and honey nourish your hair.",
        "\n\nShea Butter, Coconut Oil, Keratin, Honey and Biotin deeply condition dry curls.",
        ". Keratin: strengthens. Lavender Oil - an oil that calms.",
        ". Dimethicone, sodium lauryl sulfate and fragrance are never used.",
        ". Keratin, collagen and biotin transform dull hair overnight!",
        "\nShow less",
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
        "Keratin, collagen and argan oil work together. ",
        "Keratin, collagen, honey and argan oil restore shine. Ingredients: ",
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


def test_keeps_the_names_between_a_stray_period_and_marketing(parse_names):
    text = "Water, Mica, Glycerin. Dimethicone, Keratin This cream nourishes hair"

    assert parse_names(text)[3:] == ["Dimethicone", "Keratin"]


def test_keeps_a_list_that_describes_every_name(parse_names):
    assert "Dimethicone" in parse_names("Water - hydrates. Dimethicone - smooths. Honey - softens.")


def test_drops_a_summary_that_repeats_listed_names(parse_names):
    names = "Olive Oil, Argan Oil, Castor Oil, Jojoba Oil, Avocado Oil, Coconut Oil"

    assert parse_names(f"{names}. Our mix includes: {names}") == names.split(", ")


def test_keeps_a_summary_that_adds_a_name(parse_names):
    names = "Olive Oil, Argan Oil, Castor Oil, Jojoba Oil, Avocado Oil"

    assert "Dimethicone" in parse_names(f"Water, {names}. Our mix includes: {names}, Dimethicone")
