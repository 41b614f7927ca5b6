import json
import os

import pytest

from eurogauge.ecb.data_parser import parse_data_message
from eurogauge.errors import UnavailableError
from eurogauge.workers import MAX_INLINE_BYTES, run_parser
from tests.data_messages import build_data_message


def exit_process(_body):
    os._exit(1)


async def test_parses_a_large_message_in_a_worker_process():
    body = (
        json.dumps(build_data_message({"EXR.M.USD.EUR.SP00.A": {"2024-01": 1}})).encode()
        + b" " * MAX_INLINE_BYTES
    )

    [series] = await run_parser(parse_data_message, body, "EXR")

    assert series.observations == [{"period": "2024-01", "value": 1, "status": "A"}]


async def test_a_worker_process_that_exits_is_reported_as_unavailable():
    with pytest.raises(UnavailableError, match="the worker process exited while parsing 2 bytes"):
        await run_parser(exit_process, b"{}", max_inline_bytes=0)
