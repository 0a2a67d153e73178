"""The external services that the application is given."""

from collections.abc import AsyncIterator, Callable
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from dataclasses import dataclass

from askolotl.llm.answer_model import ChatAnswerModel
from askolotl.llm.client import open_chat_client
from askolotl.llm.interface import AnswerModel
from askolotl.pictures.interface import PictureSource
from askolotl.pictures.wikipedia import WikipediaPictureSource, create_wikipedia_session
from askolotl.safety.classifiers import ChatImageScreener, ChatTextClassifier
from askolotl.safety.interface import ImageScreener, TextClassifier
from askolotl.settings import AdapterSettings


@dataclass(frozen=True, kw_only=True)
class Adapters:
    answer_model: AnswerModel
    text_classifier: TextClassifier
    image_screener: ImageScreener
    picture_source: PictureSource


AdapterFactory = Callable[[], AbstractAsyncContextManager[Adapters]]


@asynccontextmanager
async def open_production_adapters(settings: AdapterSettings) -> AsyncIterator[Adapters]:
    """Yields adapters for the operator's model server and for Wikipedia."""
    async with (
        open_chat_client(settings) as chat_client,
        create_wikipedia_session(settings.wikipedia_contact) as wikipedia_session,
    ):
        yield Adapters(
            answer_model=ChatAnswerModel(chat_client, settings),
            text_classifier=ChatTextClassifier(chat_client, settings.safety_model),
            image_screener=ChatImageScreener(chat_client, settings.safety_model),
            picture_source=WikipediaPictureSource(wikipedia_session),
        )
