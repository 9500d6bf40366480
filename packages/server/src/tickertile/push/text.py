"""Renders a notification from the catalog of the install's language."""

from functools import cache
from importlib.resources import files
from uuid import UUID

from babel import Locale

from tickertile.domain.alerts import AlertDirection, Language
from tickertile.domain.exchanges import get_exchange
from tickertile.domain.markets import MarketId
from tickertile.push.content import AlertContent, CloseNoteContent, NamedSecurity
from tickertile.push.formats import format_change, format_count, format_moment, format_price
from tickertile.schemas.base import ApiModel
from tickertile.schemas.notifications import Notification

MISSING_VALUE = "—"


class Catalog(ApiModel):
    above_title: str
    below_title: str
    alert_body: str
    close_title: str
    close_body: str
    markets: dict[MarketId, str]


def render_notification(
    notification_id: UUID,
    content: AlertContent | CloseNoteContent,
    language: Language,
    time_zone: str,
) -> Notification:
    if isinstance(content, AlertContent):
        return _render_alert(notification_id, content, language, time_zone)
    return _render_close_note(notification_id, content, language)


@cache
def load_catalog(language: Language) -> Catalog:
    path = files("tickertile.push") / "catalogs" / f"{language}.json"
    return Catalog.model_validate_json(path.read_bytes())


@cache
def _load_locale(language: Language) -> Locale:
    return Locale.parse(language, sep="-")


def _render_alert(
    notification_id: UUID, alert: AlertContent, language: Language, time_zone: str
) -> Notification:
    catalog, locale = load_catalog(language), _load_locale(language)
    currency = alert.currency or get_exchange(alert.symbol).currency
    title = catalog.above_title if alert.direction is AlertDirection.ABOVE else catalog.below_title
    return Notification(
        id=notification_id,
        title=title.format(
            name=_get_label(alert, language), target=format_price(alert.target, currency, locale)
        ),
        body=catalog.alert_body.format(
            price=format_price(alert.price, currency, locale),
            time=format_moment(alert.quoted_at, time_zone, locale),
        ),
        symbol=alert.symbol,
        market_id=None,
    )


def _render_close_note(
    notification_id: UUID, note: CloseNoteContent, language: Language
) -> Notification:
    catalog, locale = load_catalog(language), _load_locale(language)
    change = MISSING_VALUE if note.change_pct is None else format_change(note.change_pct, locale)
    return Notification(
        id=notification_id,
        title=catalog.close_title.format(market=catalog.markets[note.market_id], change=change),
        body=catalog.close_body.format(
            advancers=format_count(note.advancer_count, locale),
            decliners=format_count(note.decliner_count, locale),
            unchanged=format_count(note.unchanged_count, locale),
            name=_get_label(note.top_mover, language),
            change=format_change(note.top_mover.change_pct, locale),
        ),
        symbol=None,
        market_id=note.market_id,
    )


def _get_label(security: NamedSecurity, language: Language) -> str:
    """Return the symbol, or for a numeric code the name: local for a reader of its language."""
    local_language = get_exchange(security.symbol).local_language
    if local_language is None:
        return security.symbol
    is_local_reader = local_language[:2] == language[:2]
    local_name = security.local_name if is_local_reader else None
    return local_name or security.short_name or security.symbol
