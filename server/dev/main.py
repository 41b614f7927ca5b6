from fastapi import FastAPI
from pydantic import HttpUrl

from eurogauge.config import Settings
from eurogauge.main import create_app

SAMPLE_SOURCE_NAME = "Sample data, not ECB figures"


class SampleSettings(Settings):
    # The fake ECB's address. With the default, real figures would be stored among the sample data.
    ecb_api_url: HttpUrl


def create_sample_app() -> FastAPI:
    return create_app(SampleSettings(), SAMPLE_SOURCE_NAME)
