from datetime import datetime

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, use_attribute_docstrings=True)


class DataResponse(ApiModel):
    source_name: str
    fetched_at: datetime
    """When the ECB last confirmed the oldest part of the response."""


class ErrorResponse(ApiModel):
    detail: str
