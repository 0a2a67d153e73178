"""The production entry point: `uvicorn --factory askolotl.main:create_app`."""

import gc

from fastapi import FastAPI

from askolotl.adapters import open_production_adapters
from askolotl.application import build_app
from askolotl.logs import configure_logging
from askolotl.settings import ProductionSettings

# At the default of 700, the collector keeps rescanning the objects of requests in progress.
GC_ALLOCATION_THRESHOLD = 20_000


def create_app() -> FastAPI:
    settings = ProductionSettings()
    configure_logging()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return build_app(settings, lambda: open_production_adapters(settings))
