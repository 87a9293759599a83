import json

import pytest
from typer.testing import CliRunner

from curlprint.cli import app


@pytest.fixture
def run_parse(tmp_path):
    def parse_content(content):
        path = tmp_path / "labels.jsonl"
        path.write_bytes(content)
        return CliRunner().invoke(app, ["labels", "parse", str(path)])

    return parse_content


def test_prints_the_items_of_a_label(run_parse):
    result = run_parse(b'{"text": "Water, Zorblax. May contain: Mica"}')

    assert json.loads(result.stdout) == {
        "ingredients": [
            {"name": "Water", "inciName": "Aqua", "functions": ["solvent"]},
            {"name": "Zorblax", "inciName": None, "functions": []},
        ]
    }


def test_reports_the_recognized_share_and_unknown_names(run_parse):
    result = run_parse(b'{"text": "Water, Zorblax"}\n{"text": "Mica, ZORBLAX"}')

    assert result.stderr.splitlines() == [
        "Recognized 2 of 4 ingredients (50.0%).",
        "Most common unknown names:",
        "     2  zorblax",
    ]


def test_accepts_a_byte_order_mark_crlf_and_blank_lines(run_parse):
    result = run_parse(b'\xef\xbb\xbf{"text": "Mica"}\r\n\r\n{"text": "Talc"}\r\n')

    assert (result.exit_code, len(result.stdout.splitlines())) == (0, 2)


@pytest.mark.parametrize(
    ("line", "expected_message"),
    [
        (b"Water, Mica", 'expected a JSON object with a string "text" field'),
        (b'{"text": null}', 'expected a JSON object with a string "text" field'),
        (b'{"text": "Karit\xe9"}', "the line is not valid UTF-8"),
        (b'{"text": "%b"}' % (b"Mica, " * 201), "label text must have <= 200 ingredients"),
    ],
    ids=["not-json", "null-text", "not-utf-8", "past-limit"],
)
def test_names_the_line_and_cause_of_an_error(line, expected_message, run_parse):
    result = run_parse(b'{"text": "Mica"}\n' + line)

    assert result.exit_code == 1
    assert f"labels.jsonl:2: {expected_message}" in result.stderr


def test_an_invalid_line_keeps_later_output_aligned(run_parse):
    result = run_parse(b'{}\n{"text": "Mica"}')

    assert [len(json.loads(line)["ingredients"]) for line in result.stdout.splitlines()] == [0, 1]
