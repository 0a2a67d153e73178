import pytest
from opentelemetry import trace
from pydantic import ValidationError

from askolotl.export_openapi import OPENAPI_PATH, render_openapi
from askolotl.main import create_app
from tests.support.processes import build_production_environment

ENVIRONMENT = build_production_environment(
    "postgresql://user:password@localhost/askolotl", "http://localhost/v1"
)


@pytest.fixture
def environment(monkeypatch):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)
    return monkeypatch


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_refuses_to_start_without_a_setting(environment, name):
    environment.setenv(name, "")

    with pytest.raises(ValidationError, match=name.lower()):
        create_app()


def test_refuses_to_start_with_a_short_secret(environment):
    environment.setenv("CONTEXT_TOKEN_SECRET", "x" * 31)

    with pytest.raises(ValidationError, match="context_token_secret"):
        create_app()


def test_settings_error_does_not_print_secrets(environment):
    environment.setenv("DATABASE_URL", "mysql://user:password@localhost/askolotl")

    with pytest.raises(ValidationError) as error:
        create_app()

    assert "password" not in str(error.value)


async def test_requests_are_not_traced_even_with_a_global_provider(start_api, monkeypatch):
    class RecordingTracerProvider(trace.TracerProvider):
        call_count = 0

        def get_tracer(self, *_, **__):
            self.call_count += 1
            return trace.NoOpTracer()

    provider = RecordingTracerProvider()
    monkeypatch.setattr(trace, "get_tracer_provider", lambda: provider)

    await (await start_api()).get_reply()

    assert provider.call_count == 0


def test_openapi_file_is_current():
    assert OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi(), (
        "openapi.json is stale: run `python -m askolotl.export_openapi`"
    )
