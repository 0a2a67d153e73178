from http import HTTPStatus

import structlog
from fastapi import APIRouter

from askolotl.error_handlers import describe_errors
from askolotl.errors import RateLimitedError
from askolotl.safety.schemas import ReportRequest
from askolotl.services import ServicesDependency

logger = structlog.stdlib.get_logger()
router = APIRouter()


@router.post(
    "/reports", status_code=HTTPStatus.NO_CONTENT, responses=describe_errors(RateLimitedError)
)
async def report_answer(body: ReportRequest, services: ServicesDependency) -> None:
    """Logs that an answer was reported, without its text or the installId."""
    services.rate_limiter.admit_request(body.install_id)
    logger.info(
        "answer_reported",
        reason=body.reason,
        mode=body.mode,
        language=body.language,
        age_bracket=body.age_bracket,
    )
