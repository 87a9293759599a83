import asyncio

from typer.testing import CliRunner

from curlprint.cli import app as cli_app


async def run_grant_editor(email):
    # The command starts its own event loop, so it runs in a thread.
    return await asyncio.to_thread(CliRunner().invoke, cli_app, ["users", "grant-editor", email])


async def test_editor_flag_applies_to_an_existing_session(member_client, user):
    await run_grant_editor(user.email.upper())

    assert (await member_client.get("/me")).json()["isEditor"] is True


async def test_unknown_email_fails_with_a_message(app):
    result = await run_grant_editor("absent@example.com")

    assert result.exit_code == 1
    assert "No account has the email 'absent@example.com'" in result.output
