from uuid import UUID

from pydantic import Field

from askolotl.schemas import ApiModel, UtcOffsetMinutes


class InstallRequest(ApiModel):
    install_id: UUID
    utc_offset_minutes: UtcOffsetMinutes = 0


class QuotaResponse(ApiModel):
    remaining: int | None = Field(description="Null means unlimited.")
