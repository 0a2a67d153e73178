"""Converts errors to responses that never echo the request."""

from http import HTTPStatus
from typing import Any

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse

from askolotl.errors import ApiError, ErrorResponse, InvalidRequestError, OverloadedError

logger = structlog.stdlib.get_logger()


def describe_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Returns the OpenAPI `responses` of a route that raises `error_types`."""
    error_types = (InvalidRequestError, OverloadedError, *error_types)
    return {
        status.value: {
            "model": ErrorResponse,
            "description": ", ".join(error.code for error in error_types if error.status is status),
        }
        for status in sorted({error.status for error in error_types})
    }


def build_error_response(error: ApiError) -> JSONResponse:
    if error.status >= HTTPStatus.INTERNAL_SERVER_ERROR:
        logger.warning("request_failed", code=error.code, detail=str(error))
    return JSONResponse(
        ErrorResponse(code=error.code, detail=str(error)).model_dump(), error.status
    )


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # Only the location and type: pydantic's message and context can quote the input.
        detail = "; ".join(
            f"{'.'.join(map(str, item['loc']))}: {item['type']}" for item in error.errors()
        )
        return build_error_response(InvalidRequestError(detail))

    @app.exception_handler(HTTPStatus.BAD_REQUEST)
    async def handle_undecodable_body(_request: Request, _error: Exception) -> JSONResponse:
        return build_error_response(InvalidRequestError("body: json_invalid"))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        # Starlette re-raises the error after this response, and uvicorn logs its stack.
        return build_error_response(ApiError("unexpected server error"))
