"""Create the market data tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0001"
down_revision = None

SYMBOL = sa.Text(collation="C")
TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    op.create_table(
        "securities",
        sa.Column("symbol", SYMBOL, primary_key=True),
        sa.Column("is_simulated", sa.Boolean),
        sa.Column("name", sa.Text),
        sa.Column("short_name", sa.Text),
        sa.Column("local_name", sa.Text),
        sa.Column("exchange", sa.Text),
        sa.Column("sector", sa.Text),
        sa.Column("industry", sa.Text),
        sa.Column("currency", sa.Text),
        sa.Column("issuer_id", sa.Text),
        sa.Column("profile_as_of", TIMESTAMP),
        sa.Column("market_cap", sa.Double),
        sa.Column("market_cap_price", sa.Double),
        sa.Column("market_cap_as_of", TIMESTAMP),
        sa.Column("eps_ttm", sa.Double),
        sa.Column("eps_ntm", sa.Double),
        sa.Column("sales_per_share", sa.Double),
        sa.Column("book_value_per_share", sa.Double),
        sa.Column("dividend_per_share", sa.Double),
        sa.Column("beta", sa.Double),
        sa.Column("high52", sa.Double),
        sa.Column("low52", sa.Double),
        sa.Column("avg_volume30", sa.Double),
        sa.Column("fundamentals_as_of", TIMESTAMP),
    )
    op.create_table(
        "splits",
        sa.Column("symbol", SYMBOL, primary_key=True),
        sa.Column("ex_date", sa.Date, primary_key=True),
        sa.Column("ratio", sa.Double, nullable=False),
    )
    op.create_table(
        "quotes",
        sa.Column("symbol", SYMBOL, primary_key=True),
        sa.Column("price", sa.Double, nullable=False),
        sa.Column("previous_close", sa.Double),
        sa.Column("volume", sa.Double),
        sa.Column("as_of", TIMESTAMP, nullable=False),
        sa.Column("trading_date", sa.Date, nullable=False),
        sa.Column("data_version", sa.BigInteger, nullable=False),
        sa.Column("reported_change_pcts", ARRAY(sa.Double)),
        sa.Column("baselines", ARRAY(sa.Double)),
        sa.Column("highest_close", sa.Double),
        sa.Column("lowest_close", sa.Double),
    )
    # Each poll rewrites most rows. Free space in each page lets it do so without index updates.
    op.execute("ALTER TABLE quotes SET (fillfactor = 45)")
    op.create_table(
        "daily_closes",
        sa.Column("symbol", SYMBOL, primary_key=True),
        sa.Column("trading_date", sa.Date, primary_key=True),
        sa.Column("adjusted_through", sa.Date, nullable=False),
        sa.Column("price", sa.Double, nullable=False),
    )
    op.create_table(
        "markets",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("symbols", ARRAY(sa.Text), nullable=False),
        sa.Column("members_as_of", TIMESTAMP, nullable=False),
        sa.Column("is_simulated", sa.Boolean, nullable=False),
        sa.Column("confirmed_at", TIMESTAMP),
    )
    op.create_table(
        "exchange_rates",
        sa.Column("currency", sa.Text, primary_key=True),
        sa.Column("units_per_usd", sa.Double, nullable=False),
        sa.Column("as_of", TIMESTAMP, nullable=False),
        sa.Column("is_simulated", sa.Boolean, nullable=False),
    )
    op.create_table(
        "trading_sessions",
        sa.Column("trading_date", sa.Date, primary_key=True),
        sa.Column("calendar_code", sa.Text, primary_key=True),
        sa.Column("opens_at", TIMESTAMP, nullable=False),
        sa.Column("closes_at", TIMESTAMP, nullable=False),
        sa.Column("break_starts_at", TIMESTAMP),
        sa.Column("break_ends_at", TIMESTAMP),
    )
    op.create_table(
        "data_version",
        sa.Column("id", sa.Integer, primary_key=True, autoincrement=False),
        sa.Column("version", sa.BigInteger, nullable=False),
        sa.Column("catalog_version", sa.Uuid, nullable=False),
    )
    op.execute("INSERT INTO data_version VALUES (1, 0, gen_random_uuid())")
    op.create_table(
        "tasks",
        sa.Column("name", sa.Text, primary_key=True),
        sa.Column("succeeded_at", TIMESTAMP),
        sa.Column("error", sa.Text),
        sa.Column("cursor", sa.Text),
    )
    op.create_table(
        "close_syncs",
        sa.Column("symbol", SYMBOL, primary_key=True),
        sa.Column("requested_on", sa.Date, nullable=False),
        sa.Column("received_on", sa.Date),
    )


def downgrade() -> None:
    op.drop_table("close_syncs")
    op.drop_table("tasks")
    op.drop_table("data_version")
    op.drop_table("trading_sessions")
    op.drop_table("exchange_rates")
    op.drop_table("markets")
    op.drop_table("daily_closes")
    op.drop_table("quotes")
    op.drop_table("splits")
    op.drop_table("securities")
