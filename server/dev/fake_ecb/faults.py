"""The failures that the fake ECB reproduces on demand."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import Literal

from fastapi import Response
from fastapi.responses import HTMLResponse
from pydantic import BaseModel, ConfigDict, Field

ERROR_PAGE = "<!DOCTYPE html><html><body><h1>The request could not be processed</h1></body></html>"


class Fault(BaseModel):
    """How every request fails. The defaults leave requests intact."""

    model_config = ConfigDict(extra="forbid")

    delay: float = Field(default=0, ge=0, description="Seconds before the response")
    status: int | None = Field(default=None, ge=400, le=599, description="Sent with an HTML page")
    body: Literal["html", "truncated", "empty"] | None = Field(
        default=None, description="An unusable body, sent with status 200"
    )


async def apply_fault(fault: Fault, get_response: Callable[[], Awaitable[Response]]) -> Response:
    await asyncio.sleep(fault.delay)
    if fault.status or fault.body == "html":
        return HTMLResponse(ERROR_PAGE, fault.status or 200)
    response = await get_response()
    if fault.body is None:
        return response
    byte_count = len(response.body) // 2 if fault.body == "truncated" else 0
    return Response(response.body[:byte_count], media_type=response.media_type)
