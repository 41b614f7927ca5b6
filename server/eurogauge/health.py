from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from eurogauge.context import ContextDependency
from eurogauge.error_handlers import ERROR_RESPONSES
from eurogauge.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health", responses={503: ERROR_RESPONSES[503]})
async def get_health(context: ContextDependency) -> HealthResponse:
    """Answer 200 when the database answers."""
    async with context.create_session() as session:
        await session.exec(select(1))
    return HealthResponse(status="ok")
