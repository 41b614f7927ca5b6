"""The mutable state of one fake ECB."""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import datetime
from typing import Annotated, cast

from fastapi import Depends, Request

from dev.fake_ecb.faults import Fault
from dev.fake_ecb.history import Revision


@dataclass
class State:
    clock: Callable[[], datetime]
    fault: Fault = field(default_factory=Fault)
    request_log: list[str] = field(default_factory=list)
    revisions: dict[str, Revision] = field(default_factory=dict)
    """The revision of each series key."""


def get_state(request: Request) -> State:
    return cast(State, request.app.state.fake_ecb)


StateDependency = Annotated[State, Depends(get_state)]
