import asyncio
import socket
from contextlib import AsyncExitStack

import pytest
import uvicorn
from websockets.asyncio.client import connect


@pytest.fixture
async def open_websocket(app):
    """Serve `app` on a local port, and return a function that connects to its `/events`."""
    listening_socket = socket.create_server(("127.0.0.1", 0))
    url = f"ws://127.0.0.1:{listening_socket.getsockname()[1]}/events"
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    server_task = asyncio.create_task(server.serve([listening_socket]))
    async with AsyncExitStack() as exit_stack:
        yield lambda: exit_stack.enter_async_context(connect(url, proxy=None))
    server.should_exit = True
    await server_task
