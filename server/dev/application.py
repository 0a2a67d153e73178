"""The production application, with fakes, CORS for the preview and a quota reset."""

from contextlib import nullcontext
from functools import partial
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import FastAPI, Header
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy import update

from askolotl.adapters import AdapterFactory, Adapters, open_production_adapters
from askolotl.application import build_app
from askolotl.database import create_database_engine, execute_statement
from askolotl.quota.models import QuotaRow
from askolotl.settings import AdapterSettings
from dev.fakes.answer_model import FakeAnswerModel
from dev.fakes.classifier import FakeTextClassifier
from dev.fakes.pictures import FakeImageScreener, FakePictureSource
from dev.settings import DevSettings

# Loopback and private networks only, so that a public web page cannot read the responses.
PREVIEW_ORIGIN_PATTERN = (
    r"http://(localhost|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})(:\d+)?"
)


def create_dev_app(settings: DevSettings) -> FastAPI:
    app = build_app(settings, _select_adapter_factory(settings))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )

    @app.delete("/dev/quota", status_code=HTTPStatus.NO_CONTENT, include_in_schema=False)
    async def reset_quota(install_id: Annotated[UUID, Header(alias="X-Install-Id")]) -> None:
        engine = create_database_engine(settings.database_url)
        try:
            # The rows stay, because the oldest one dates the Welcome Week.
            statement = update(QuotaRow).where(QuotaRow.install_id == install_id).values(count=0)
            await execute_statement(engine, statement)
        finally:
            await engine.dispose()

    return app


def _select_adapter_factory(settings: DevSettings) -> AdapterFactory:
    if settings.model_base_url:
        return partial(open_production_adapters, AdapterSettings())
    fakes = Adapters(
        answer_model=FakeAnswerModel(),
        text_classifier=FakeTextClassifier(),
        image_screener=FakeImageScreener(),
        picture_source=FakePictureSource(),
    )
    return lambda: nullcontext(fakes)
