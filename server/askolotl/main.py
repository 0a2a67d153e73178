"""The production entry point: `uvicorn --factory askolotl.main:create_app`."""

from fastapi import FastAPI

from askolotl.adapters import open_production_adapters
from askolotl.application import build_app
from askolotl.logs import configure_logging
from askolotl.settings import ProductionSettings


def create_app() -> FastAPI:
    settings = ProductionSettings()
    configure_logging()
    return build_app(settings, lambda: open_production_adapters(settings))
