import os

import pytest

from eurogauge.errors import UnavailableError
from eurogauge.workers import run_parser


def exit_process(_body):
    os._exit(1)


async def test_a_worker_process_that_exits_is_reported_as_unavailable():
    with pytest.raises(UnavailableError, match="the worker process exited while parsing 2 bytes"):
        await run_parser(exit_process, b"{}", max_inline_bytes=0)
