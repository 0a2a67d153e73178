"""The defaults that only the development server has."""

from typing import Annotated

from pydantic import Field, HttpUrl, SecretStr

from askolotl.settings import DatabaseUrl, ServerSettings


class DevSettings(ServerSettings):
    database_url: DatabaseUrl = "postgresql://localhost/askolotl"
    context_token_secret: SecretStr = SecretStr("development-only-context-token-secret")
    # All interfaces, so that a phone on the same network reaches the server.
    host: str = "0.0.0.0"
    port: Annotated[int, Field(ge=1, le=65535)] = 8000
    model_base_url: HttpUrl | None = None
