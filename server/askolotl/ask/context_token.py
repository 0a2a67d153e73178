"""The signed token that carries a thread's context, so that the server stores none."""

import hashlib

from itsdangerous import BadData, Signer, base64_decode, base64_encode
from pydantic import BaseModel, ValidationError

from askolotl.ask.tutoring import MathStep
from askolotl.schemas import AgeBracket


class ThreadContext(BaseModel, frozen=True):
    summary: str = ""
    math_step: MathStep | None = None


class ContextTokenSigner:
    """Signs per age bracket, because a summary is classified for one bracket only."""

    def __init__(self, secret: str) -> None:
        self._signers = {
            age_bracket: Signer(secret, salt=f"context:{age_bracket}", digest_method=hashlib.sha256)
            for age_bracket in AgeBracket
        }

    def create_token(self, context: ThreadContext, age_bracket: AgeBracket) -> str:
        payload = base64_encode(context.model_dump_json(exclude_defaults=True))
        return self._signers[age_bracket].sign(payload).decode()

    def read_token(self, token: str | None, age_bracket: AgeBracket) -> ThreadContext:
        """Returns the context in `token`, or an empty context if it is missing or invalid."""
        if not token:
            return ThreadContext()
        try:
            payload = self._signers[age_bracket].unsign(token)
            return ThreadContext.model_validate_json(base64_decode(payload))
        except (BadData, ValidationError):
            return ThreadContext()
