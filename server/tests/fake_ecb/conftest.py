from datetime import UTC, datetime

import httpx
import pytest

from dev.fake_ecb.app import create_fake_ecb


@pytest.fixture
async def client():
    app = create_fake_ecb(clock=lambda: datetime(2027, 1, 8, 12, tzinfo=UTC))
    async with httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://127.0.0.1") as client:
        yield client
