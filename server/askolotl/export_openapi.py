"""Writes openapi.json: `python -m askolotl.export_openapi`."""

import json
from pathlib import Path

from askolotl.adapters import open_production_adapters
from askolotl.application import build_app
from askolotl.settings import ProductionSettings

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def render_openapi() -> str:
    # The application is never started, so it reads no required setting.
    settings = ProductionSettings.model_construct()
    app = build_app(settings, lambda: open_production_adapters(settings))
    return json.dumps(app.openapi(), indent=2, ensure_ascii=False) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")
