from fastapi import APIRouter

from askolotl.dictionary.schemas import DefineRequest, DefineResponse
from askolotl.error_handlers import describe_errors
from askolotl.errors import ModelError, RateLimitedError
from askolotl.services import ServicesDependency

router = APIRouter()


@router.post("/define", responses=describe_errors(RateLimitedError, ModelError))
async def define_word(body: DefineRequest, services: ServicesDependency) -> DefineResponse:
    """Explains a word in its sentence. Requests without an installId share one rate limit."""
    services.rate_limiter.admit_request(body.install_id)
    return await services.dictionary.define_word(body)
