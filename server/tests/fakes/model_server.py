"""An OpenAI-compatible server on loopback that records its requests."""

import asyncio
import json

from aiohttp import web
from aiohttp.test_utils import TestServer

ANSWER_REPLY = {
    "text": "Gravity is a force.",
    "wordMeanings": [{"term": "force", "meaning": "A push or a pull."}],
    "suggestions": ["Why do astronauts float?", "Does the Moon have it?"],
    "topicTag": "science",
    "contextSummary": "Explained falling objects.",
    "pictureTitle": "",
}


def build_completion(content, finish_reason="stop"):
    choice = {"message": {"role": "assistant", "content": content}, "finish_reason": finish_reason}
    return web.json_response({"choices": [choice]})


class FakeModelServer:
    """Returns `replies[schema name]`, after any one-time responses in `queued_responses`.

    A queued None stands for the normal reply. Clear `released` to make requests wait.
    """

    def __init__(self):
        self.replies = {
            "TextVerdictReply": {"verdict": "allow", "language": "en"},
            "ImageVerdictReply": {"verdict": "allow"},
            "DefinitionReply": {"meaning": "The path around a planet."},
            "AnswerReply": ANSWER_REPLY,
            "GuidedAnswerReply": ANSWER_REPLY | {"closingQuestion": "What next?"},
            "MathAnswerReply": ANSWER_REPLY
            | {"closingQuestion": "What is 3 + 4?", "mathExpression": "3 + 4"},
        }
        self.queued_responses = []
        self.requests = []
        self.headers = []
        self.released = asyncio.Event()
        self.released.set()
        app = web.Application()
        app.router.add_post("/v1/chat/completions", self._complete_chat)
        self._server = TestServer(app)

    @property
    def base_url(self):
        return str(self._server.make_url("/v1"))

    async def __aenter__(self):
        await self._server.start_server()
        return self

    async def __aexit__(self, *_):
        await self.stop()

    async def stop(self):
        self.released.set()
        await self._server.close()

    async def _complete_chat(self, request):
        body = await request.json()
        self.requests.append(body)
        self.headers.append(request.headers)
        await self.released.wait()
        response = self.queued_responses.pop(0) if self.queued_responses else None
        if response is not None:
            return response
        schema_name = body["response_format"]["json_schema"]["name"]
        return build_completion(json.dumps(self.replies[schema_name]))
