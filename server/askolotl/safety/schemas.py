from enum import StrEnum
from uuid import UUID

from askolotl.schemas import AgeBracket, ApiModel, Language, Mode


class ReportReason(StrEnum):
    UPSETTING = "upsetting"
    INCORRECT = "incorrect"
    CONFUSING = "confusing"
    OTHER = "other"


class ReportRequest(ApiModel):
    install_id: UUID
    reason: ReportReason
    mode: Mode
    language: Language
    age_bracket: AgeBracket = AgeBracket.AGES_5_TO_7
