"""Reads, charges and purges the daily quota. Each operation is one atomic statement."""

import asyncio
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import (
    ClauseElement,
    ColumnClause,
    Date,
    Uuid,
    any_,
    bindparam,
    column,
    delete,
    exists,
    func,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncEngine

from askolotl.database import execute_statement
from askolotl.errors import DatabaseError, QuotaExceededError
from askolotl.quota.models import QuotaRow
from askolotl.quota.rules import get_daily_limit, get_local_date

RETENTION_DAYS = 14
PURGE_INTERVAL_SECONDS = 3600
# Deleting a whole day's rows at once can exceed the statement timeout.
PURGE_BATCH_SIZE = 5000

logger = structlog.stdlib.get_logger()

_install_id = bindparam("id", type_=Uuid)
_local_date = bindparam("local_date", type_=Date)
_row_address: ColumnClause[object] = column("ctid")

_SELECT_USAGE = select(
    func.min(QuotaRow.date), func.max(QuotaRow.count).filter(QuotaRow.date == _local_date)
).where(QuotaRow.install_id == _install_id)

_INSERT_FIRST_ROW = (
    insert(QuotaRow)
    .from_select(
        ["install_id", "date", "count"],
        select(_install_id, _local_date, literal(0)).where(
            ~exists().where(QuotaRow.install_id == _install_id)
        ),
    )
    .on_conflict_do_nothing()
)

# The query does not see the inserted row, and an install without rows is new in any case.
_REGISTER_AND_SELECT_USAGE = _SELECT_USAGE.add_cte(_INSERT_FIRST_ROW.cte())

_INCREMENT_BELOW_LIMIT = (
    insert(QuotaRow)
    .values(install_id=_install_id, date=_local_date, count=1)
    .on_conflict_do_update(
        index_elements=["install_id", "date"],
        set_={"count": QuotaRow.count + 1},
        where=QuotaRow.count < bindparam("daily_limit"),
    )
    .returning(QuotaRow.count)
)

# By physical row address, because a join on the primary key scans the table for every batch.
_SELECT_EXPIRED_BATCH = (
    select(_row_address)
    .where(QuotaRow.date < bindparam("oldest_kept_date"))
    .limit(bindparam("batch_size"))
)
_DELETE_EXPIRED_BATCH = (
    delete(QuotaRow)
    .where(_row_address == any_(func.array(_SELECT_EXPIRED_BATCH.scalar_subquery())))
    .returning(QuotaRow.date)
)

_SELECT_NOTHING = select(QuotaRow).limit(0)


@dataclass(frozen=True, kw_only=True)
class DailyQuota:
    """An install's quota as it was when read."""

    install_id: UUID
    local_date: date
    limit: int
    remaining: int


class QuotaService:
    def __init__(self, engine: AsyncEngine) -> None:
        self._engine = engine

    async def get_quota(
        self, install_id: UUID, utc_offset_minutes: int, welcome_ends_at: datetime | None
    ) -> DailyQuota:
        return await self._read_quota(
            _SELECT_USAGE, install_id, utc_offset_minutes, welcome_ends_at
        )

    async def register_install(
        self, install_id: UUID, utc_offset_minutes: int, welcome_ends_at: datetime | None = None
    ) -> DailyQuota:
        """Returns the quota, and starts an unknown install's Welcome Week with a row of count 0."""
        return await self._read_quota(
            _REGISTER_AND_SELECT_USAGE, install_id, utc_offset_minutes, welcome_ends_at
        )

    async def charge_message(self, quota: DailyQuota) -> int:
        """Counts one message and returns the number remaining.

        Raises `QuotaExceededError` if concurrent requests have spent `quota` since it was read.
        """
        row = await execute_statement(
            self._engine,
            _INCREMENT_BELOW_LIMIT,
            {"id": quota.install_id, "local_date": quota.local_date, "daily_limit": quota.limit},
        )
        if row is None:
            raise QuotaExceededError(f"concurrent requests reached the limit of {quota.limit}")
        return quota.limit - int(row[0])

    async def check_table(self) -> None:
        """Raises `DatabaseError` unless the quota table can be read."""
        await execute_statement(self._engine, _SELECT_NOTHING)

    async def purge_expired_rows(self) -> None:
        """Deletes the rows older than `RETENTION_DAYS`. A failure is logged and not raised."""
        parameters = {
            "oldest_kept_date": datetime.now(UTC).date() - timedelta(days=RETENTION_DAYS),
            "batch_size": PURGE_BATCH_SIZE,
        }
        try:
            while await execute_statement(self._engine, _DELETE_EXPIRED_BATCH, parameters):
                pass
        except DatabaseError as error:
            logger.warning("purge_failed", detail=str(error))

    async def purge_rows_periodically(self) -> None:
        """Purges after every `PURGE_INTERVAL_SECONDS`, until cancelled."""
        while True:
            await asyncio.sleep(PURGE_INTERVAL_SECONDS)
            await self.purge_expired_rows()

    async def _read_quota(
        self,
        statement: ClauseElement,
        install_id: UUID,
        utc_offset_minutes: int,
        welcome_ends_at: datetime | None,
    ) -> DailyQuota:
        now = datetime.now(UTC)
        local_date = get_local_date(now, utc_offset_minutes)
        usage = await execute_statement(
            self._engine, statement, {"id": install_id, "local_date": local_date}
        )
        oldest_date, used_count = usage or (None, None)
        install_age_days = (local_date - (oldest_date or local_date)).days
        limit = get_daily_limit(now, welcome_ends_at, install_age_days)
        return DailyQuota(
            install_id=install_id,
            local_date=local_date,
            limit=limit,
            remaining=max(0, limit - (used_count or 0)),
        )
