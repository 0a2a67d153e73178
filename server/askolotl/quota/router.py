from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Query
from pydantic import AwareDatetime

from askolotl.error_handlers import describe_errors
from askolotl.errors import DatabaseError, RateLimitedError
from askolotl.quota.schemas import InstallRequest, QuotaResponse
from askolotl.schemas import UtcOffsetMinutes
from askolotl.services import ServicesDependency

router = APIRouter()


@router.get("/quota", responses=describe_errors(RateLimitedError, DatabaseError))
async def get_quota(
    services: ServicesDependency,
    install_id: Annotated[UUID, Header(alias="X-Install-Id")],
    premium: bool = False,
    utc_offset_minutes: Annotated[UtcOffsetMinutes, Query(alias="utcOffsetMinutes")] = 0,
    welcome_ends_at: Annotated[AwareDatetime | None, Query(alias="welcomeEndsAt")] = None,
) -> QuotaResponse:
    """Returns the number of messages left on the install's local date."""
    services.read_rate_limiter.admit_request(install_id)
    if premium:
        return QuotaResponse(remaining=None)
    quota = await services.quota.get_quota(install_id, utc_offset_minutes, welcome_ends_at)
    return QuotaResponse(remaining=quota.remaining)


@router.post(
    "/installs",
    status_code=HTTPStatus.NO_CONTENT,
    responses=describe_errors(RateLimitedError, DatabaseError),
)
async def register_install(body: InstallRequest, services: ServicesDependency) -> None:
    """Registers an install. Repeating the call changes nothing."""
    services.rate_limiter.admit_request(body.install_id)
    await services.quota.register_install(body.install_id, body.utc_offset_minutes)
