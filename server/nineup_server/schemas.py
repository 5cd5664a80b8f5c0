"""Request and response bodies. Their docstrings appear in openapi.json."""

from datetime import datetime
from typing import Annotated, Any, Literal

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

CODE_PATTERN = r"^[0-9]{4}$"
MAX_POSTGRES_INTEGER = 2**31 - 1


def convert_integral_float(value: object) -> object:
    """JSON Schema counts 1.0 as an integer, and Pydantic's strict mode does not."""
    return int(value) if isinstance(value, float) and value.is_integer() else value


SchemaVersion = Annotated[
    int, Field(strict=True, ge=1, le=MAX_POSTGRES_INTEGER), BeforeValidator(convert_integral_float)
]
Records = Annotated[list[dict[str, Any]], Field(fail_fast=True)]


class CamelCaseModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class SharePayload(BaseModel):
    """The exported records. The server does not inspect them, and keeps additional properties."""

    model_config = ConfigDict(extra="allow")

    teams: Records
    players: Records
    tags: Records
    lineups: Records


class CreateShareRequest(CamelCaseModel):
    schema_version: SchemaVersion
    payload: SharePayload


class CreateShareResponse(CamelCaseModel):
    model_config = ConfigDict(validate_by_name=True)

    code: str = Field(pattern=CODE_PATTERN)
    expires_at: datetime


class GetShareResponse(CamelCaseModel):
    schema_version: SchemaVersion
    payload: SharePayload
    expires_at: datetime


class HealthResponse(BaseModel):
    status: Literal["ok"]


class ErrorResponse(BaseModel):
    detail: str
