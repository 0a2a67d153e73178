"""Errors that map to an HTTP status.

Their messages are logged and returned to the client, so they never contain request data,
model output or an upstream response body.
"""

from enum import StrEnum
from http import HTTPStatus
from typing import ClassVar

from askolotl.schemas import ApiModel


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalidRequest"
    PREMIUM_REQUIRED = "premiumRequired"
    QUOTA_EXCEEDED = "quotaExceeded"
    RATE_LIMITED = "rateLimited"
    OVERLOADED = "overloaded"
    MODEL_UNAVAILABLE = "modelUnavailable"
    DATABASE_UNAVAILABLE = "databaseUnavailable"
    REQUEST_TIMEOUT = "requestTimeout"
    INTERNAL_ERROR = "internalError"


class ErrorResponse(ApiModel):
    code: ErrorCode
    detail: str


class ApiError(Exception):
    status: ClassVar[HTTPStatus] = HTTPStatus.INTERNAL_SERVER_ERROR
    code: ClassVar[ErrorCode] = ErrorCode.INTERNAL_ERROR


class InvalidRequestError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.INVALID_REQUEST


class PremiumRequiredError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = ErrorCode.PREMIUM_REQUIRED


class QuotaExceededError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = ErrorCode.QUOTA_EXCEEDED


class RequestTimeoutError(ApiError):
    status = HTTPStatus.REQUEST_TIMEOUT
    code = ErrorCode.REQUEST_TIMEOUT


class ClientDisconnectedError(RequestTimeoutError):
    pass


class RateLimitedError(ApiError):
    # Not 429, which the app reads as "the daily quota is spent".
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = ErrorCode.RATE_LIMITED


class OverloadedError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = ErrorCode.OVERLOADED


class ModelError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = ErrorCode.MODEL_UNAVAILABLE


class DatabaseError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = ErrorCode.DATABASE_UNAVAILABLE
