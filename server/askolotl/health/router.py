from typing import Literal

from fastapi import APIRouter

from askolotl.error_handlers import describe_errors
from askolotl.errors import DatabaseError
from askolotl.schemas import ApiModel
from askolotl.services import ServicesDependency

router = APIRouter()


class HealthResponse(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health", responses=describe_errors(DatabaseError))
async def check_health(services: ServicesDependency) -> HealthResponse:
    """Succeeds when the database is reachable and migrated."""
    await services.quota.check_table()
    return HealthResponse()
