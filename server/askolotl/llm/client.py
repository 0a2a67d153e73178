"""A client for the chat completions route of an OpenAI-compatible server."""

import re
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from http import HTTPStatus
from typing import Annotated, TypeVar

import aiohttp
from pydantic import BaseModel, Field, ValidationError
from pydantic_core import to_json
from yarl import URL

from askolotl.errors import ModelError
from askolotl.llm.replies import ModelReply, build_response_format
from askolotl.safety.images import encode_data_url
from askolotl.settings import ModelSettings

# Below the 5 s after which llama-server and vLLM close an idle connection.
KEEPALIVE_SECONDS = 4

_CONTROL_TOKEN_START = re.compile(r"<(?![\s\d=])|\[(?=[/A-Z])")

ReplyT = TypeVar("ReplyT", bound=ModelReply)


class _Message(BaseModel):
    content: str | None = None


class _Choice(BaseModel):
    message: _Message
    finish_reason: str | None


class _Completion(BaseModel):
    choices: Annotated[list[_Choice], Field(min_length=1)]


class ChatClient:
    def __init__(self, session: aiohttp.ClientSession, settings: ModelSettings) -> None:
        self._session = session
        self._url = URL(str(settings.model_base_url)) / "chat/completions"
        self._max_tokens = settings.model_max_tokens

    async def request_reply(
        self,
        reply_type: type[ReplyT],
        *,
        model: str,
        system_prompt: str,
        user_data: Mapping[str, object],
        temperature: float,
        jpeg: bytes | None = None,
    ) -> ReplyT:
        """Returns the model's validated reply, or raises `ModelError`.

        `system_prompt` holds only fixed instructions; all untrusted text belongs in `user_data`.
        """
        request = {
            "model": model,
            "messages": [
                {"role": "system", "content": system_prompt},
                {"role": "user", "content": _build_user_content(user_data, jpeg)},
            ],
            "response_format": build_response_format(reply_type),
            "max_tokens": self._max_tokens,
            "temperature": temperature,
            "reasoning_effort": "none",
        }
        return _parse_reply(await self._post_request(to_json(request)), reply_type)

    async def _post_request(self, body: bytes) -> bytes:
        try:
            async with self._session.post(self._url, data=body, allow_redirects=False) as response:
                if response.status != HTTPStatus.OK:
                    raise ModelError(f"the model server returned HTTP {response.status}")
                return await response.read()
        except (aiohttp.ClientError, TimeoutError) as error:
            raise ModelError(f"the model request failed: {type(error).__name__}") from error


@asynccontextmanager
async def open_chat_client(settings: ModelSettings) -> AsyncIterator[ChatClient]:
    headers = {"Content-Type": "application/json"}
    if settings.model_api_key:
        headers["Authorization"] = f"Bearer {settings.model_api_key.get_secret_value()}"
    async with aiohttp.ClientSession(
        # No connection limit: the limit on concurrent requests already bounds the calls.
        connector=aiohttp.TCPConnector(limit=0, keepalive_timeout=KEEPALIVE_SECONDS),
        cookie_jar=aiohttp.DummyCookieJar(),
        headers=headers,
        # No timer per call: the request's deadline already bounds it.
        timeout=aiohttp.ClientTimeout(),
    ) as session:
        yield ChatClient(session, settings)


def _build_user_content(user_data: Mapping[str, object], jpeg: bytes | None) -> object:
    # Model servers tokenise "<|im_start|>" or "[INST]" in a message as a change of role.
    # The JSON escape has the same value and is not a control token.
    text = _CONTROL_TOKEN_START.sub(
        lambda match: f"\\u{ord(match[0]):04x}", to_json(user_data).decode()
    )
    if jpeg is None:
        return text
    return [
        {"type": "image_url", "image_url": {"url": encode_data_url(jpeg)}},
        {"type": "text", "text": text},
    ]


def _parse_reply(body: bytes, reply_type: type[ReplyT]) -> ReplyT:
    try:
        choice = _Completion.model_validate_json(body).choices[0]
        if choice.finish_reason != "stop":
            raise ModelError("the model's finish_reason is not 'stop'")
        return reply_type.model_validate_json(choice.message.content or "")
    except ValidationError:
        # The validation error quotes the model's output, so it is not chained.
        raise ModelError(f"the model's reply is not a valid {reply_type.__name__}") from None
