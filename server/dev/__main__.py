"""Runs the development server: `python -m dev`, from the server directory."""

import asyncio
import sys

import uvicorn
from pydantic import ValidationError

from askolotl.database import apply_migrations
from askolotl.logs import configure_logging
from dev.application import create_dev_app
from dev.database import DatabaseSetupError, create_database_if_absent
from dev.settings import DevSettings


def main() -> None:
    try:
        settings = DevSettings()
        app = create_dev_app(settings)
        asyncio.run(create_database_if_absent(settings.database_url))
    except (ValidationError, DatabaseSetupError) as error:
        sys.exit(str(error))
    apply_migrations(settings.database_url)

    print(f"Askolotl server: http://localhost:{settings.port}")
    if settings.model_base_url:
        print("Answers come from the model server at MODEL_BASE_URL.", flush=True)
    else:
        print("Serving sample answers. Set MODEL_BASE_URL to use a real model.", flush=True)
    configure_logging()
    uvicorn.run(app, host=settings.host, port=settings.port, log_config=None, access_log=False)


if __name__ == "__main__":
    main()
