from typing import Annotated

from fastapi import APIRouter, Query, Response

from eurogauge.context import ContextDependency
from eurogauge.series.parameters import parse_date_range, parse_series_key, parse_series_keys
from eurogauge.series.schemas import LatestResponse, SeriesResponse
from eurogauge.series.service import load_latest, load_series_json

router = APIRouter(tags=["series"])

KeyQuery = Annotated[str, Query(description="A series key or a + pattern", examples=["EXR.D.USD.EUR.SP00.A"])]
KeysQuery = Annotated[
    str,
    Query(
        description="Comma-separated series keys or + patterns",
        examples=["EXR.D.USD.EUR.SP00.A,HICP.M.U2.N.000000.4D0.ANR"],
    ),
]
PeriodQuery = Annotated[str | None, Query(description="An inclusive period or date", examples=["2024-Q2"])]


@router.get("/series", response_model=SeriesResponse)
async def get_series(
    context: ContextDependency, key: KeyQuery, start: PeriodQuery = None, end: PeriodQuery = None
) -> Response:
    """Return each matching series with the observations whose periods overlap the range."""
    content = await load_series_json(context, parse_series_key(key), parse_date_range(start, end))
    return Response(content, media_type="application/json")


@router.get("/latest")
async def get_latest(context: ContextDependency, keys: KeysQuery) -> LatestResponse:
    """Return the latest figures of each matching series. The status is 200 if at least one key has data."""
    return await load_latest(context, parse_series_keys(keys))
