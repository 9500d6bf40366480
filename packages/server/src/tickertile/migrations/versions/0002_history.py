"""Create the table of imported S&P 500 closes."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "history_closes",
        sa.Column("date", sa.Date, primary_key=True),
        sa.Column("close", sa.Double, nullable=False),
        sa.Column("is_monthly_average", sa.Boolean, nullable=False),
        sa.Column("data_version", sa.BigInteger, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("history_closes")
