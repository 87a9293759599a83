"""The `curlprint users` commands."""

import typer
from sqlalchemy import update

from curlprint.auth.models import UserRow
from curlprint.commands import run_in_transaction

app = typer.Typer(help="Manage accounts.", no_args_is_help=True)


@app.command()
def grant_editor(email: str) -> None:
    """Give the account with EMAIL access to the editor's tools."""
    statement = (
        update(UserRow)
        .where(UserRow.email == email.strip().lower())
        .values(is_editor=True)
        .returning(UserRow.email)
    )
    updated_email = run_in_transaction(lambda session: session.scalar(statement))
    if updated_email is None:
        raise SystemExit(f"No account has the email {email!r}. Sign up in the app first.")
    typer.echo(f"{updated_email} is now an editor.")
