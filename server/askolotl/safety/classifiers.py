"""The production text classifier and image screener, on the operator's safety model."""

from functools import cache
from pathlib import Path
from string import Template
from typing import Literal

from askolotl.llm.client import ChatClient
from askolotl.llm.replies import ModelReply
from askolotl.safety.interface import Classification, ClassifierInput, Verdict
from askolotl.schemas import AgeBracket, Language

POLICY_DIRECTORY = Path(__file__).parent / "policy"
PROMPT_DIRECTORY = Path(__file__).parent / "prompts"


class TextVerdictReply(ModelReply):
    verdict: Verdict
    language: Language


class ImageVerdictReply(ModelReply):
    verdict: Literal["allow", "block"]


@cache
def build_safety_prompt(prompt_name: str, age_bracket: AgeBracket) -> str:
    """Returns the prompt named `prompt_name` with the policy for `age_bracket` inserted."""
    policy = "\n".join(
        (POLICY_DIRECTORY / name).read_text(encoding="utf-8")
        for name in ("general.md", f"ages-{age_bracket}.md")
    )
    template = Template((PROMPT_DIRECTORY / f"{prompt_name}.txt").read_text(encoding="utf-8"))
    return template.substitute(policy=policy.strip())


class ChatTextClassifier:
    def __init__(self, client: ChatClient, model: str) -> None:
        self._client = client
        self._model = model

    async def classify_text(self, content: ClassifierInput) -> Classification:
        reply = await self._client.request_reply(
            TextVerdictReply,
            model=self._model,
            system_prompt=build_safety_prompt(content.origin, content.age_bracket),
            user_data={
                "contextSummary": content.context_summary,
                "text": content.text,
                "fallbackLanguage": content.language,
            },
            temperature=0,
        )
        return Classification(verdict=reply.verdict, language=reply.language)


class ChatImageScreener:
    def __init__(self, client: ChatClient, model: str) -> None:
        self._client = client
        self._model = model

    async def screen_image(self, jpeg: bytes, age_bracket: AgeBracket) -> bool:
        reply = await self._client.request_reply(
            ImageVerdictReply,
            model=self._model,
            system_prompt=build_safety_prompt("image", age_bracket),
            user_data={"ageBracket": age_bracket},
            jpeg=jpeg,
            temperature=0,
        )
        return reply.verdict == "allow"
