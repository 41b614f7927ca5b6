"""Assembles the fake ECB."""

from collections.abc import Callable
from datetime import UTC, datetime

from fastapi import FastAPI, Request, Response
from fastapi.responses import HTMLResponse, JSONResponse
from starlette.exceptions import HTTPException

from dev.fake_ecb import control, service
from dev.fake_ecb.faults import ERROR_PAGE
from dev.fake_ecb.state import State


def create_fake_ecb(clock: Callable[[], datetime] = lambda: datetime.now(UTC)) -> FastAPI:
    """Return the application. `clock` gives the UTC time up to which series are published."""
    app = FastAPI(title="Fake ECB")
    app.state.fake_ecb = State(clock)
    app.include_router(service.router)
    app.include_router(control.router)

    @app.exception_handler(400)
    def send_error_page(_request: Request, _error: HTTPException) -> Response:
        return HTMLResponse(ERROR_PAGE, 400)

    @app.exception_handler(404)
    def send_problem(request: Request, error: HTTPException) -> Response:
        problem = {"title": "Not Found", "status": 404, "detail": error.detail, "instance": request.url.path}
        return JSONResponse(problem, 404, media_type="application/problem+json")

    return app
