from typing import NotRequired

from pydantic import with_config

# pydantic requires this TypedDict before Python 3.12.
from typing_extensions import TypedDict


# A history has thousands of these, so one dictionary serves as the parsed, stored and JSON form.
@with_config(json_schema_serialization_defaults_required=False)
class Observation(TypedDict):
    """`status` is empty if the ECB sends none. `revisedFrom` is the value that a refetch replaced."""

    period: str
    value: float | None
    status: str
    revisedFrom: NotRequired[float]
