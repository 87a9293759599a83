"""The `curlprint` command."""

import typer

from curlprint.auth.cli import app as users_app
from curlprint.catalog.cli import app as catalog_app
from curlprint.labels.cli import app as labels_app

app = typer.Typer(help="Operate a Curlprint server.", no_args_is_help=True, add_completion=False)
app.add_typer(users_app, name="users")
app.add_typer(labels_app, name="labels")
app.add_typer(catalog_app, name="catalog")
