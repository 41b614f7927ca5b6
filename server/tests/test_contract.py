"""Drives every route of openapi.json with generated inputs."""

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.database import SERVER_DIRECTORY, create_temporary_database
from dev.processes import run_fake_ecb, run_server

CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]

schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")


@pytest.fixture(scope="module")
def server_url():
    with (
        create_temporary_database("contract") as database_url,
        run_fake_ecb() as ecb_url,
        run_server(database_url, ecb_url) as url,
    ):
        yield url


@schema.parametrize()
@settings(max_examples=40, derandomize=True, suppress_health_check=list(HealthCheck))
def test_route_gives_a_documented_response_to_generated_input(case, server_url):
    case.call_and_validate(base_url=server_url, checks=CHECKS)
