"""The `curlprint labels` commands."""

import json
from collections import Counter
from typing import Annotated

import typer
from pydantic import BaseModel, ValidationError

from curlprint.dictionary.entries import load_bundled_entries
from curlprint.labels.analysis import analyze_label
from curlprint.labels.errors import LabelLimitError
from curlprint.labels.index import IngredientIndex
from curlprint.labels.schemas import LabelItem, MatchKind

_REPORTED_UNKNOWN_NAME_COUNT = 20

app = typer.Typer(help="Read ingredient labels.", no_args_is_help=True)


class _LabelRecord(BaseModel):
    text: str


class _InvalidLineError(Exception):
    """A line of the input file holds no label that can be analyzed."""


@app.command("parse")
def parse_labels(
    file: Annotated[
        typer.FileBinaryRead,
        typer.Argument(help='UTF-8 JSON Lines with a "text" field, or - for standard input.'),
    ],
) -> None:
    """Print the ingredients of each label as one JSON line, using the bundled dictionary.

    An invalid line gives a line with no ingredients and an "error", and exit status 1.
    """
    index = IngredientIndex(load_bundled_entries())
    unknown_names: Counter[str] = Counter()
    item_count = 0
    has_invalid_line = False
    for line_number, line in enumerate(file.read().splitlines(), start=1):
        if not line.strip():
            continue
        try:
            items = _parse_line(line, index)
        except _InvalidLineError as error:
            has_invalid_line = True
            typer.echo(f"{file.name}:{line_number}: {error}", err=True)
            typer.echo(json.dumps({"ingredients": [], "error": str(error)}))
            continue
        typer.echo(_format_items(items))
        item_count += len(items)
        unknown_names.update(
            item.name.lower() for item in items if item.match_kind is MatchKind.UNKNOWN
        )
    typer.echo(_format_summary(item_count, unknown_names), err=True)
    if has_invalid_line:
        raise typer.Exit(code=1)


def _parse_line(line: bytes, index: IngredientIndex) -> list[LabelItem]:
    try:
        record = _LabelRecord.model_validate_json(line.decode("utf-8-sig"))
        return analyze_label(record.text, index).ingredients
    except UnicodeDecodeError as error:
        raise _InvalidLineError("the line is not valid UTF-8; save the file as UTF-8") from error
    except ValidationError as error:
        raise _InvalidLineError(
            f'expected a JSON object with a string "text" field: {error.errors()[0]["msg"]}'
        ) from error
    except LabelLimitError as error:
        raise _InvalidLineError(error.message) from error


def _format_items(items: list[LabelItem]) -> str:
    ingredients = [
        {"name": item.name, "inciName": item.inci_name, "functions": item.functions}
        for item in items
    ]
    return json.dumps({"ingredients": ingredients})


def _format_summary(item_count: int, unknown_names: Counter[str]) -> str:
    if item_count == 0:
        return "Found no ingredients."
    recognized_count = item_count - unknown_names.total()
    recognized_share = recognized_count / item_count
    lines = [f"Recognized {recognized_count} of {item_count} ingredients ({recognized_share:.1%})."]
    if unknown_names:
        lines.append("Most common unknown names:")
    for name, count in unknown_names.most_common(_REPORTED_UNKNOWN_NAME_COUNT):
        lines.append(f"{count:6}  {name}")
    return "\n".join(lines)
