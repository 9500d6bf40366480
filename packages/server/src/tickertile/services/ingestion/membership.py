from tickertile.errors import InvalidInputError, MassRemovalError
from tickertile.repositories import markets
from tickertile.repositories.securities import list_symbols_without_market_cap
from tickertile.services.ingestion.batch import Batch, Membership
from tickertile.services.ingestion.context import IngestionContext
from tickertile.services.ingestion.report import SIMULATED_OVER_REAL


def ingest_membership(context: IngestionContext, batch: Batch, membership: Membership) -> None:
    market_id, report = membership.market_id, context.report
    symbols = set(membership.symbols)
    if not symbols:
        raise InvalidInputError(f"The list of members of {market_id} is empty")

    report.members_without_market_cap = list_symbols_without_market_cap(context.session, symbols)
    stored = markets.find_market(context.session, market_id)
    stored_symbols = set(stored.symbols if stored else ())
    left_symbols = stored_symbols - symbols
    if stored and stored.is_simulated and not batch.is_simulated:
        markets.clear_confirmation(context.session, market_id)
    elif stored and batch.is_simulated and not stored.is_simulated:
        report.skip_row("membership", market_id, SIMULATED_OVER_REAL)
        return
    elif stored and batch.as_of < stored.members_as_of:
        reason = f"the stored members are newer ({stored.members_as_of:%Y-%m-%d})"
        report.skip_row("membership", market_id, reason)
        return
    elif 2 * len(left_symbols) > len(stored_symbols) and not membership.allows_mass_removal:
        raise MassRemovalError(
            f"This would remove {len(left_symbols)} of the {len(stored_symbols)} members of "
            f"{market_id}"
        )

    markets.save_members(context.session, market_id, symbols, batch.as_of, batch.is_simulated)
    report.joined_symbols = sorted(symbols - stored_symbols)
    report.left_symbols = sorted(left_symbols)
    context.has_changed_catalog |= symbols != stored_symbols
