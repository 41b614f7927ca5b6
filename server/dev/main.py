from fastapi import FastAPI

from eurogauge.main import create_app

SAMPLE_SOURCE_NAME = "Sample data, not ECB figures"


def create_sample_app() -> FastAPI:
    """Create the server for use with the fake ECB, whose address is in ECB_API_URL."""
    return create_app(source_name=SAMPLE_SOURCE_NAME)
