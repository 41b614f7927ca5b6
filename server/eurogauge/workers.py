from collections.abc import Callable
from typing import TypeVar, TypeVarTuple

from anyio import to_process

# A message of this size parses in much less time than a worker process takes to start.
MAX_INLINE_BYTES = 2_000_000

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")


async def run_parser(
    parse: Callable[[bytes, *Arguments], Result],
    body: bytes,
    *arguments: *Arguments,
    max_inline_bytes: int = MAX_INLINE_BYTES,
) -> Result:
    """Call `parse(body, *arguments)`, in a worker process if `body` is large: the parsers hold the GIL."""
    if len(body) <= max_inline_bytes:
        return parse(body, *arguments)
    return await to_process.run_sync(parse, body, *arguments, cancellable=True)
