"""Create the tables of devices, alerts and the notification outbox."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

revision = "0003"
down_revision = "0002"

TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    op.create_table(
        "devices",
        sa.Column("install_id", sa.Uuid, primary_key=True),
        sa.Column("push_token", sa.Text),
        sa.Column("platform", sa.Text),
        sa.Column("time_zone", sa.Text, nullable=False),
        sa.Column("language", sa.Text, nullable=False),
        sa.Column("close_note_market_ids", ARRAY(sa.Text), nullable=False),
        sa.Column("entitlement_expires_at", TIMESTAMP),
        sa.Column("write_minute", TIMESTAMP, nullable=False),
        sa.Column("write_count", sa.Integer, nullable=False),
    )
    op.create_table(
        "alerts",
        sa.Column("install_id", sa.Uuid, _create_device_reference(), primary_key=True),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("symbol", sa.Text(collation="C"), nullable=False),
        sa.Column("direction", sa.Text, nullable=False),
        sa.Column("target", sa.Double, nullable=False),
        sa.Column("submitted_target", sa.Double, nullable=False),
        sa.Column("revision", sa.Integer, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("saved_at", TIMESTAMP, nullable=False),
        sa.Column("triggered_at", TIMESTAMP),
        sa.Column("triggered_price", sa.Double),
    )
    op.create_index(
        "ix_alerts_symbol_target",
        "alerts",
        ["symbol", "target"],
        postgresql_where=sa.text("triggered_at IS NULL"),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid, primary_key=True, server_default=sa.func.gen_random_uuid()),
        sa.Column("install_id", sa.Uuid, _create_device_reference(), nullable=False),
        sa.Column("content", JSONB, nullable=False),
        sa.Column("created_at", TIMESTAMP, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
        sa.Column("push_due_at", TIMESTAMP),
        sa.Column("push_attempt_count", sa.Integer, nullable=False, server_default="0"),
    )
    op.create_index("ix_notifications_install_id", "notifications", ["install_id"])
    op.create_index(
        "ix_notifications_push_due_at",
        "notifications",
        ["push_due_at"],
        postgresql_where=sa.text("push_due_at IS NOT NULL"),
    )
    op.create_table(
        "close_notes",
        sa.Column("market_id", sa.Text, primary_key=True),
        sa.Column("trading_date", sa.Date, primary_key=True),
    )


def downgrade() -> None:
    for table in ("close_notes", "notifications", "alerts", "devices"):
        op.drop_table(table)


def _create_device_reference() -> sa.ForeignKey:
    return sa.ForeignKey("devices.install_id", ondelete="CASCADE")
