from collections.abc import Callable
from typing import TypeVar, TypeVarTuple

from anyio import BrokenWorkerProcess, to_process

from eurogauge.errors import UnavailableError

# A message of this size parses in much less time than a worker process takes to start.
MAX_INLINE_BYTES = 2_000_000
# Parsing a large structure message takes hundreds of megabytes. The default is one worker per host core.
MAX_WORKER_COUNT = 2

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")


def limit_worker_count() -> None:
    to_process.current_default_process_limiter().total_tokens = MAX_WORKER_COUNT


async def run_parser(
    parse: Callable[[bytes, *Arguments], Result],
    body: bytes,
    *arguments: *Arguments,
    max_inline_bytes: int = MAX_INLINE_BYTES,
) -> Result:
    """Call `parse(body, *arguments)`, in a worker process if `body` is large: the parsers hold the GIL."""
    if len(body) <= max_inline_bytes:
        return parse(body, *arguments)
    try:
        return await to_process.run_sync(parse, body, *arguments, cancellable=True)
    except BrokenWorkerProcess as error:
        raise UnavailableError(f"the worker process exited while parsing {len(body)} bytes") from error
