"""The services that routes use, built once per worker."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncEngine

from askolotl.adapters import Adapters
from askolotl.ask.context_token import ContextTokenSigner
from askolotl.ask.service import AskService
from askolotl.dictionary.service import DictionaryService
from askolotl.pictures.service import PictureService
from askolotl.qotd.service import QotdService
from askolotl.quota.service import QuotaService
from askolotl.rate_limit import RateLimiter
from askolotl.safety.service import SafetyService
from askolotl.settings import ServerSettings


@dataclass(frozen=True, kw_only=True)
class Services:
    ask: AskService
    dictionary: DictionaryService
    qotd: QotdService
    quota: QuotaService
    rate_limiter: RateLimiter
    # GET requests are counted separately, so that refreshing Home never delays a question.
    read_rate_limiter: RateLimiter


def build_services(settings: ServerSettings, adapters: Adapters, engine: AsyncEngine) -> Services:
    model = adapters.answer_model
    deadline_seconds = settings.request_deadline_seconds
    safety = SafetyService(adapters.text_classifier, adapters.image_screener)
    quota = QuotaService(engine)
    return Services(
        ask=AskService(
            model=model,
            safety=safety,
            quota=quota,
            pictures=PictureService(
                adapters.picture_source, safety, settings.picture_timeout_seconds
            ),
            token_signer=ContextTokenSigner(settings.context_token_secret.get_secret_value()),
            deadline_seconds=deadline_seconds,
        ),
        dictionary=DictionaryService(model, safety, deadline_seconds),
        qotd=QotdService(model, safety, deadline_seconds),
        quota=quota,
        rate_limiter=RateLimiter(settings.rate_limit_per_minute),
        read_rate_limiter=RateLimiter(settings.rate_limit_per_minute),
    )


# Async, because FastAPI runs a synchronous dependency in a thread.
async def get_services(request: Request) -> Services:
    services: Services = request.state.services
    return services


ServicesDependency = Annotated[Services, Depends(get_services)]
