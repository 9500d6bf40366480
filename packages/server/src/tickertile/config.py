"""Settings, read from environment variables of the same name in upper case."""

from contextlib import suppress
from typing import Annotated

from pydantic import AfterValidator, Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError


def _check_database_url(url: str) -> str:
    with suppress(ArgumentError, ValueError):
        if make_url(url).get_backend_name() in ("postgresql", "postgres"):
            return url
    raise ValueError("expected postgresql://USER:PASSWORD@HOST:PORT/DATABASE")


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: Annotated[str, AfterValidator(_check_database_url)] = Field(repr=False)
    feed_url: HttpUrl | None = None
    feed_token: SecretStr | None = None
    feed_poll_seconds: float = Field(default=15, gt=0)
    feed_timeout_seconds: float = Field(default=30, gt=0)
    operator_token: SecretStr | None = None
    push_gateway_url: HttpUrl | None = None
    push_gateway_token: SecretStr | None = None
    push_ios_topic: str = "app.tickertile"
    cors_origin_regex: str | None = None
