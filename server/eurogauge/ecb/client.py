"""HTTP client of the ECB's SDMX 2.1 REST service."""

import asyncio
from dataclasses import dataclass
from datetime import UTC, datetime
from email.utils import format_datetime, parsedate_to_datetime
from enum import Enum, auto

import httpx
from tenacity import AsyncRetrying, retry_if_exception, stop_after_attempt, wait_exponential

from eurogauge.config import Settings
from eurogauge.errors import (
    NoDataError,
    RejectedRequestError,
    ResponseTooLargeError,
    UnavailableError,
    UpstreamTimeoutError,
)
from eurogauge.keys import KeyPattern

DATA_MEDIA_TYPE = "application/vnd.sdmx.data+json;version=1.0.0-wd"
STRUCTURE_MEDIA_TYPE = "application/vnd.sdmx.structure+xml;version=2.1"
MAX_CONCURRENT_REQUESTS = 4
MAX_ATTEMPTS = 3
# A daily history is about 1 MB, most of which is a period list that the series of a message share.
MAX_HISTORY_BYTES = 32_000_000


class RequestKind(Enum):
    HISTORY = auto()
    REVALIDATION = auto()
    METADATA = auto()


# Each kind has its own queue, so a backlog of one, such as a basket's revalidations, does not hold up the
# others. Only first fetches of histories can take every connection.
MAX_CONCURRENT_REQUESTS_BY_KIND = {
    RequestKind.HISTORY: MAX_CONCURRENT_REQUESTS,
    RequestKind.REVALIDATION: 3,
    RequestKind.METADATA: 3,
}


@dataclass(frozen=True)
class EcbResponse:
    body: bytes
    last_modified: datetime | None
    is_modified: bool = True


def build_data_path(flow_ref: str, pattern: KeyPattern) -> str:
    # An all-wildcard key is omitted: with three dimensions it is "..", which URL normalisation removes.
    if not any(pattern.segments):
        return f"/data/{flow_ref}"
    return f"/data/{flow_ref}/{pattern.dimension_key}"


def is_transient_error(error: BaseException) -> bool:
    if isinstance(error, httpx.HTTPStatusError):
        return error.response.is_server_error
    return isinstance(error, httpx.TransportError)


def check_response(response: httpx.Response) -> None:
    path = response.url.path
    if response.status_code == httpx.codes.NOT_FOUND:
        raise NoDataError(f"the ECB has no data for {path}")
    if response.status_code == httpx.codes.BAD_REQUEST:
        raise RejectedRequestError(f"the ECB rejected {path}; check the number of key segments")
    response.raise_for_status()
    if response.headers.get("Content-Type", "").startswith("text/html"):
        raise UnavailableError(f"the ECB answered {path} with an HTML page")


async def read_body(response: httpx.Response, max_bytes: int) -> bytes:
    body = bytearray()
    async for chunk in response.aiter_bytes():
        body += chunk
        if len(body) > max_bytes:
            raise ResponseTooLargeError(f"the response to {response.url.path} exceeds {max_bytes} bytes")
    if not body:
        raise NoDataError(f"the ECB answered {response.url.path} with an empty body")
    return bytes(body)


def parse_last_modified(response: httpx.Response) -> datetime | None:
    try:
        return parsedate_to_datetime(response.headers["Last-Modified"]).astimezone(UTC)
    except (KeyError, ValueError):
        return None


def convert_error(error: httpx.HTTPError | TimeoutError, path: str) -> UnavailableError:
    if isinstance(error, TimeoutError):
        return UpstreamTimeoutError(f"the request for {path} timed out")
    if isinstance(error, httpx.HTTPStatusError):
        status = error.response.status_code
        error_type = UpstreamTimeoutError if status == httpx.codes.GATEWAY_TIMEOUT else UnavailableError
        return error_type(f"the ECB answered {path} with {status}")
    return UnavailableError(f"the request for {path} failed with {type(error).__name__}")


class EcbClient:
    """Each request raises NoDataError, RejectedRequestError, ResponseTooLargeError or UnavailableError."""

    def __init__(self, http_client: httpx.AsyncClient, settings: Settings) -> None:
        self._http_client = http_client
        self._settings = settings
        self._semaphore = asyncio.Semaphore(MAX_CONCURRENT_REQUESTS)
        self._semaphore_by_kind = {
            kind: asyncio.Semaphore(limit) for kind, limit in MAX_CONCURRENT_REQUESTS_BY_KIND.items()
        }
        self._pending_count = 0

    async def fetch_history(self, pattern: KeyPattern) -> EcbResponse:
        request = self._build_data_request(pattern.dataset_id, pattern)
        return await self._fetch_response(request, RequestKind.HISTORY, MAX_HISTORY_BYTES)

    async def revalidate_history(self, pattern: KeyPattern, modified_since: datetime | None) -> EcbResponse:
        """Fetch a stored history again. Without `modified_since` the request is unconditional."""
        request = self._build_data_request(pattern.dataset_id, pattern)
        if modified_since:
            request.headers["If-Modified-Since"] = format_datetime(
                modified_since.astimezone(UTC), usegmt=True
            )
        return await self._fetch_response(request, RequestKind.REVALIDATION, MAX_HISTORY_BYTES)

    async def fetch_listing(
        self, flow_ref: str, pattern: KeyPattern, max_bytes: int, timeout_seconds: float | None = None
    ) -> bytes:
        """Fetch keys and series attributes. `flow_ref` is `EXR` or, with an agency, `ECB.DISS,EXR_PUB`.

        `timeout_seconds` covers the time in the queue and every attempt.
        """
        request = self._build_data_request(flow_ref, pattern, detail="nodata")
        return (await self._fetch_response(request, RequestKind.METADATA, max_bytes, timeout_seconds)).body

    async def fetch_structure(self, path: str, parameters: dict[str, str], max_bytes: int) -> bytes:
        headers = {"Accept": STRUCTURE_MEDIA_TYPE}
        request = self._http_client.build_request("GET", path, params=parameters, headers=headers)
        return (await self._fetch_response(request, RequestKind.METADATA, max_bytes)).body

    def _build_data_request(self, flow_ref: str, pattern: KeyPattern, **parameters: str) -> httpx.Request:
        return self._http_client.build_request(
            "GET",
            build_data_path(flow_ref, pattern),
            params={"format": "jsondata", **parameters},
            headers={"Accept": DATA_MEDIA_TYPE},
        )

    async def _fetch_response(
        self, request: httpx.Request, kind: RequestKind, max_bytes: int, timeout_seconds: float | None = None
    ) -> EcbResponse:
        if self._pending_count >= self._settings.ecb_max_pending_requests:
            raise UnavailableError(f"{self._pending_count} requests to the ECB are already pending")
        retrying = AsyncRetrying(
            retry=retry_if_exception(is_transient_error),
            stop=stop_after_attempt(MAX_ATTEMPTS),
            wait=wait_exponential(multiplier=self._settings.ecb_retry_delay_seconds),
            reraise=True,
        )
        self._pending_count += 1
        try:
            async with asyncio.timeout(timeout_seconds):
                return await retrying(self._send_request, request, kind, max_bytes)
        except (httpx.HTTPError, TimeoutError) as error:
            raise convert_error(error, request.url.path) from error
        finally:
            self._pending_count -= 1

    async def _send_request(self, request: httpx.Request, kind: RequestKind, max_bytes: int) -> EcbResponse:
        # The timeout covers the whole exchange. Those of httpx restart with every chunk.
        async with (
            self._semaphore_by_kind[kind],
            self._semaphore,
            asyncio.timeout(self._settings.ecb_timeout_seconds),
        ):
            response = await self._http_client.send(request, stream=True)
            try:
                if response.status_code == httpx.codes.NOT_MODIFIED:
                    return EcbResponse(b"", last_modified=None, is_modified=False)
                check_response(response)
                return EcbResponse(await read_body(response, max_bytes), parse_last_modified(response))
            finally:
                await response.aclose()
