import math
import time
from http import HTTPStatus

from fastapi import HTTPException, Request
from limits import RateLimitItemPerMinute
from limits.aio.storage import MemoryStorage
from limits.aio.strategies import FixedWindowRateLimiter


class ClientRateLimiter:
    """Counts the requests of each client address on this instance."""

    def __init__(self, requests_per_minute: int) -> None:
        self._limit = RateLimitItemPerMinute(requests_per_minute)
        self._limiter = FixedWindowRateLimiter(MemoryStorage())

    async def check_request(self, request: Request) -> None:
        # Behind a proxy listed in FORWARDED_ALLOW_IPS, Uvicorn takes the address from X-Forwarded-For.
        address = request.client.host if request.client else ""
        if await self._limiter.hit(self._limit, address):
            return
        window = await self._limiter.get_window_stats(self._limit, address)
        raise HTTPException(
            HTTPStatus.TOO_MANY_REQUESTS,
            detail=f"the rate limit of {self._limit.amount} requests per minute is exceeded",
            headers={"Retry-After": str(max(1, math.ceil(window.reset_time - time.time())))},
        )
