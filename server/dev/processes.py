"""Runs the server and the fake ECB as processes on loopback, for the fault run and the benchmarks."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager

import httpx

from dev.database import SERVER_DIRECTORY
from eurogauge.config import Settings

STARTUP_TIMEOUT_SECONDS = 60
UNREACHABLE_RATE_LIMIT = 10_000_000


@contextmanager
def run_app(factory: str, settings: dict[str, object]) -> Iterator[str]:
    """Serve the application that `factory` creates with Uvicorn, and yield its URL once it answers."""
    environment = {
        name: value for name, value in os.environ.items() if name.lower() not in Settings.model_fields
    }
    environment |= {name.upper(): str(value) for name, value in settings.items()}
    # The process inherits a bound socket, so that no other process can take its port.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        options = ["--factory", factory, "--fd", str(listener.fileno()), "--log-level", "warning"]
        process = subprocess.Popen(
            [sys.executable, "-m", "uvicorn", *options],
            cwd=SERVER_DIRECTORY,
            env=environment,
            pass_fds=[listener.fileno()],
        )
    try:
        httpx.get(url, timeout=STARTUP_TIMEOUT_SECONDS)
        yield url
    finally:
        process.kill()
        process.wait()


def run_fake_ecb() -> AbstractContextManager[str]:
    return run_app("dev.fake_ecb.app:create_fake_ecb", {})


def run_server(database_url: str, ecb_url: str, **overrides: object) -> AbstractContextManager[str]:
    """`ecb_url` is the root URL of a local ECB. `overrides` are fields of Settings."""
    settings = {
        "database_url": database_url,
        "ecb_api_url": f"{ecb_url}/service",
        "rate_limit_per_minute": UNREACHABLE_RATE_LIMIT,
        "scheduler_enabled": False,
    }
    return run_app("dev.main:create_sample_app", settings | overrides)
