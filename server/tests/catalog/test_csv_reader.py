from io import StringIO

import pytest

from curlprint.catalog.importer.csv_reader import CatalogFileError, read_header, read_rows

HEADER = "name,brand,category,ingredients\n"
ROW = 'Gel,Verda,gel,"Water, PVP"\n'


def read_text(text):
    lines = StringIO(text, newline="")
    return list(read_rows(lines, read_header(lines)))


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(HEADER + ROW, id="plain"),
        pytest.param("name;brand;category;ingredients\nGel;Verda;gel;Water, PVP", id="semicolon"),
        pytest.param("name\tbrand\tcategory\tingredients\nGel\tVerda\tgel\tWater, PVP", id="tab"),
        pytest.param('\ufeff"name",brand,category,ingredients\n' + ROW, id="bom"),
        pytest.param((HEADER + ROW).replace("\n", "\r\n"), id="crlf"),
        pytest.param((HEADER + ROW).replace("\n", "\r"), id="cr"),
        pytest.param('Our "best" brands; 2027\n\n' + HEADER + ROW, id="title"),
        pytest.param(HEADER + "\n,,,\n" + ROW + " , ,,\n", id="empty-rows"),
        pytest.param(HEADER + ROW + HEADER, id="repeated-header"),
        pytest.param(HEADER + ' Gel , Verda, gel, "Water, PVP",,\n', id="padding"),
        pytest.param(
            'INGREDIENTS,Notes,Brand,Product Name,Category\n"Water, PVP",new,Verda,Gel,gel',
            id="header-spelling-and-order",
        ),
    ],
)
def test_reads_the_same_cells_from_each_layout(text):
    assert [row.cells for row in read_text(text)] == [
        {"name": "Gel", "brand": "Verda", "category": "gel", "ingredients": "Water, PVP"}
    ]


def test_line_numbers_count_titles_empty_rows_and_wrapped_cells():
    rows = read_text("Title\n" + HEADER + 'Gel,Verda,gel,"Water,\nPVP"\n\n' + ROW)

    assert [row.line_number for row in rows] == [3, 6]


def test_counts_cells_past_the_last_column():
    [row] = read_text(HEADER + "Gel,Verda,gel,Water, PVP, Carbomer\n")

    assert row.surplus_cell_count == 2


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "none of the first 50 lines is a header"),
        ("Title\nname,brand,category\n", "line 2: the header has no column for ingredients"),
        ("name," + HEADER, "line 1: the header has more than one name column"),
        (HEADER + 'Gel,Verda,gel,"Water\n' + ROW, "line 2: .* Close every quoted cell"),
    ],
)
def test_unreadable_file_names_its_cause(text, expected_message):
    with pytest.raises(CatalogFileError, match=expected_message):
        read_text(text)
