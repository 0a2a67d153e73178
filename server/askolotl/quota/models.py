"""The server's only table."""

import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class Base(DeclarativeBase):
    pass


class QuotaRow(Base):
    """The number of answered messages of one install on one of its local dates."""

    __tablename__ = "quota_rows"
    __table_args__ = (CheckConstraint("count >= 0", name="quota_rows_count_check"),)

    install_id: Mapped[UUID] = mapped_column(primary_key=True)
    date: Mapped[datetime.date] = mapped_column(primary_key=True, index=True)
    count: Mapped[int]
