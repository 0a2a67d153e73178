"""Settings, read from environment variables with the same names in upper case."""

from typing import Annotated

from pydantic import Field, HttpUrl, PositiveFloat, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

DEFAULT_DEADLINE_SECONDS = 45

DatabaseUrl = Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]


class EnvironmentSettings(BaseSettings):
    # A validation error would otherwise print the other settings, secrets included.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: DatabaseUrl


class ServerSettings(DatabaseSettings):
    """Settings of the application, whichever adapters it is given."""

    # A token is given to every client, so a short secret can be guessed offline.
    context_token_secret: Annotated[SecretStr, Field(min_length=32)]
    request_deadline_seconds: PositiveFloat = DEFAULT_DEADLINE_SECONDS
    picture_timeout_seconds: PositiveFloat = 6
    max_concurrent_requests: PositiveInt = 128
    rate_limit_per_minute: PositiveInt = 30


class ModelSettings(EnvironmentSettings):
    """Settings of the operator's OpenAI-compatible model server."""

    model_base_url: HttpUrl
    model_api_key: SecretStr | None = None
    standard_model: str
    premium_model: str
    safety_model: str
    model_max_tokens: PositiveInt = 2048


class AdapterSettings(ModelSettings):
    """Settings of all production adapters."""

    wikipedia_contact: Annotated[str, Field(pattern=r"^[ -~]+$")]


class ProductionSettings(ServerSettings, AdapterSettings):
    """Every setting, so that one validation error lists all that are missing."""
