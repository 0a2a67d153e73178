"""The external services that the application is given."""

from collections.abc import Callable
from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass

from askolotl.llm.interface import AnswerModel
from askolotl.pictures.interface import PictureSource
from askolotl.safety.interface import ImageScreener, TextClassifier


@dataclass(frozen=True, kw_only=True)
class Adapters:
    answer_model: AnswerModel
    text_classifier: TextClassifier
    image_screener: ImageScreener
    picture_source: PictureSource


AdapterFactory = Callable[[], AbstractAsyncContextManager[Adapters]]
