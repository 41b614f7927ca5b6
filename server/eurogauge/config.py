from typing import Annotated

from pydantic import HttpUrl, NonNegativeFloat, PositiveFloat, PositiveInt, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str
    cors_origins: Annotated[list[str], NoDecode] = []
    rate_limit_per_minute: PositiveInt = 600
    scheduler_enabled: bool = True

    ecb_api_url: HttpUrl = HttpUrl("https://data-api.ecb.europa.eu/service")
    ecb_background_interval_seconds: NonNegativeFloat = 8
    ecb_max_pending_requests: PositiveInt = 200
    ecb_retry_delay_seconds: NonNegativeFloat = 1
    # The ECB has taken 76 s to list a few thousand series.
    ecb_timeout_seconds: PositiveFloat = 120

    series_ttl_seconds: NonNegativeFloat = 300
    series_retention_days: PositiveInt = 90
    # Below the app's 15 s timeout, so that the app receives an answer.
    request_timeout_seconds: PositiveFloat = 14
    # Leaves time to build the responses of all the requests that waited for one fetch.
    fetch_wait_seconds: PositiveFloat = 10
    revalidation_wait_seconds: PositiveFloat = 2
    # Below the 15 s after which the app refetches a stale response.
    revalidation_backoff_seconds: NonNegativeFloat = 10

    # A search that needs a larger or slower listing asks for narrower filters.
    listing_max_series: PositiveInt = 10_000
    listing_timeout_seconds: PositiveFloat = 20
    listing_wait_seconds: NonNegativeFloat = 1

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: str | list[str]) -> list[str]:
        return [origin.strip() for origin in value.split(",")] if isinstance(value, str) else value
