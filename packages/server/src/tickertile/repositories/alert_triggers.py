"""Triggers alerts and writes their outbox rows, in one statement for any number of both."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

import orjson
from sqlalchemy import text
from sqlalchemy.orm import Session

from tickertile.domain.price_changes import PriceChange

# A step crosses the targets between its two prices, the new one included. The update tests
# `triggered_at` and `saved_at` again, since another transaction may have changed the alert.
# The content has the fields of `tickertile.push.content.AlertContent`.
_TRIGGER_ALERTS = text("""
    WITH crossings AS (
        SELECT DISTINCT ON (alerts.install_id, alerts.id)
            alerts.install_id, alerts.id, alerts.saved_at, steps.price, steps.as_of,
            devices.push_token IS NOT NULL AS has_push_token
        FROM ROWS FROM (
            json_to_recordset(CAST(:steps AS json))
            AS (symbol text, previous_price float8, price float8, as_of text)
        ) WITH ORDINALITY AS steps (symbol, previous_price, price, as_of, position)
        JOIN alerts ON alerts.symbol = steps.symbol
            AND alerts.triggered_at IS NULL
            AND alerts.direction
                = CASE WHEN steps.price > steps.previous_price THEN 'above' ELSE 'below' END
            AND alerts.target >= least(steps.previous_price, steps.price)
            AND alerts.target <= greatest(steps.previous_price, steps.price)
            AND alerts.target <> steps.previous_price
        JOIN devices ON devices.install_id = alerts.install_id
            AND devices.entitlement_expires_at > :now
        WHERE CAST(:install_id AS uuid) IS NULL
            OR (alerts.install_id = :install_id AND alerts.id = :alert_id)
        ORDER BY alerts.install_id, alerts.id, steps.position
    ), triggered AS (
        UPDATE alerts SET triggered_at = :now, triggered_price = crossings.price
        FROM crossings
        WHERE alerts.install_id = crossings.install_id AND alerts.id = crossings.id
            AND alerts.triggered_at IS NULL AND alerts.saved_at = crossings.saved_at
        RETURNING alerts.*, crossings.as_of, crossings.has_push_token
    )
    INSERT INTO notifications (install_id, created_at, expires_at, push_due_at, content)
    SELECT triggered.install_id, :now, :expires_at, CASE WHEN has_push_token THEN :now END,
        jsonb_build_object(
            'kind', 'alert', 'symbol', triggered.symbol, 'short_name', securities.short_name,
            'local_name', securities.local_name, 'currency', securities.currency,
            'direction', direction, 'target', target, 'price', triggered_price, 'quoted_at', as_of
        )
    FROM triggered LEFT JOIN securities ON securities.symbol = triggered.symbol
    RETURNING install_id
""")


def trigger_alerts(
    session: Session,
    steps: Sequence[PriceChange],
    now: datetime,
    expires_at: datetime,
    alert_key: tuple[UUID, UUID] | None = None,
) -> set[UUID]:
    """Trigger each alert at the first of `steps` that crosses it, and return their installs.

    `alert_key`, an install id and an alert id, limits the check to that alert.
    """
    install_id, alert_id = alert_key or (None, None)
    parameters = {
        # One JSON document is several times faster to encode than an array per column.
        "steps": orjson.dumps([step._asdict() for step in steps]).decode(),
        "now": now,
        "expires_at": expires_at,
        "install_id": install_id,
        "alert_id": alert_id,
    }
    return set(session.scalars(_TRIGGER_ALERTS, parameters))
