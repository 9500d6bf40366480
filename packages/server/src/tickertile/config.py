"""Settings, read from environment variables of the same name in upper case."""

from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    feed_url: HttpUrl | None = None
    feed_token: SecretStr | None = None
    feed_poll_seconds: float = Field(default=15, gt=0)
    feed_timeout_seconds: float = Field(default=30, gt=0)
    operator_token: SecretStr | None = None
    push_gateway_url: HttpUrl | None = None
    push_gateway_token: SecretStr | None = None
    push_ios_topic: str = "app.tickertile"
    cors_origin_regex: str | None = None
