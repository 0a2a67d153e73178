import datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Query

from askolotl.error_handlers import describe_errors
from askolotl.errors import ModelError, RateLimitedError
from askolotl.qotd.schemas import QotdResponse
from askolotl.schemas import AgeBracket, Language
from askolotl.services import ServicesDependency

router = APIRouter()


@router.get("/qotd", responses=describe_errors(RateLimitedError, ModelError))
async def get_qotd(
    services: ServicesDependency,
    date: datetime.date,
    language: Language = Language.EN,
    age_bracket: Annotated[AgeBracket, Query(alias="ageBracket")] = AgeBracket.AGES_5_TO_7,
    install_id: Annotated[UUID | None, Header(alias="X-Install-Id")] = None,
) -> QotdResponse:
    """Returns the Question of the Day for a date within 2 days of the UTC date."""
    if install_id:
        services.read_rate_limiter.admit_request(install_id)
    return await services.qotd.get_qotd(date, language, age_bracket)
