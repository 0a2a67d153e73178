"""Create the quota table."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "quota_rows",
        sa.Column("install_id", sa.Uuid(), primary_key=True),
        sa.Column("date", sa.Date(), primary_key=True),
        sa.Column("count", sa.Integer(), nullable=False),
        sa.CheckConstraint("count >= 0", name="quota_rows_count_check"),
    )
    op.create_index("ix_quota_rows_date", "quota_rows", ["date"])


def downgrade() -> None:
    op.drop_table("quota_rows")
