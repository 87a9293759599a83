import asyncio

import pytest
from typer.testing import CliRunner

from curlprint.cli import app as cli_app


@pytest.fixture
def run_catalog_command(app):
    async def run_command(*arguments):
        # The command starts its own event loop, so it runs in a thread.
        return await asyncio.to_thread(CliRunner().invoke, cli_app, ["catalog", *arguments])

    return run_command
