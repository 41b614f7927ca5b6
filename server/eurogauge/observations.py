from typing import NotRequired

# pydantic requires this TypedDict before Python 3.12.
from typing_extensions import TypedDict


# A history has thousands of these, so one dictionary serves as the parsed, stored and JSON form.
class Observation(TypedDict):
    """`status` is empty if the ECB sends none. `revisedFrom` is the value that a refetch replaced."""

    period: str
    value: float | None
    status: str
    revisedFrom: NotRequired[float]
