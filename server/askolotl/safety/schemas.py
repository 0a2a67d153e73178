from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field

from askolotl.schemas import AgeBracket, ApiModel, Language, Mode


class ReportReason(StrEnum):
    UPSETTING = "upsetting"
    INCORRECT = "incorrect"
    CONFUSING = "confusing"
    OTHER = "other"


class ReportRequest(ApiModel):
    install_id: UUID
    reason: ReportReason
    mode: Mode | Literal["qotd", "lookup"] = Field(
        description="The thread's mode, qotd for the Question of the Day, or lookup for a meaning."
    )
    language: Language
    age_bracket: AgeBracket = AgeBracket.AGES_5_TO_7
