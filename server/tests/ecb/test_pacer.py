from contextlib import suppress
from unittest.mock import AsyncMock, Mock

from eurogauge.ecb.pacer import BackgroundPacer
from eurogauge.errors import UnavailableError


async def test_waits_for_its_interval_after_a_failed_request(monkeypatch):
    sleep = AsyncMock()
    monkeypatch.setattr("eurogauge.ecb.pacer.time", Mock(monotonic=lambda: 100))
    monkeypatch.setattr("asyncio.sleep", sleep)
    pacer = BackgroundPacer(interval_seconds=8)

    for _ in range(2):
        with suppress(UnavailableError):
            async with pacer.pace_request():
                raise UnavailableError

    assert [call.args for call in sleep.await_args_list] == [(0,), (8,)]
