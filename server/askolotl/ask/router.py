from fastapi import APIRouter, Request

from askolotl.ask.schemas import AskRequest, AskResponse
from askolotl.error_handlers import describe_errors
from askolotl.errors import (
    DatabaseError,
    ModelError,
    PremiumRequiredError,
    QuotaExceededError,
    RateLimitedError,
)
from askolotl.services import ServicesDependency

router = APIRouter()


@router.post(
    "/ask",
    responses=describe_errors(
        PremiumRequiredError, QuotaExceededError, RateLimitedError, ModelError, DatabaseError
    ),
)
async def answer_question(
    body: AskRequest, request: Request, services: ServicesDependency
) -> AskResponse:
    """Screens and answers a message. Only an answered message without premium spends quota."""
    services.rate_limiter.admit_request(body.install_id)
    return await services.ask.answer_question(body, request.is_disconnected)
