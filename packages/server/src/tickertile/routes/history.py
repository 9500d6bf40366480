from fastapi import APIRouter, Request, Response

from tickertile.history.figures import compute_history
from tickertile.routes.dependencies import ContextDependency, SessionDependency
from tickertile.schemas.history import History
from tickertile.services.history import get_series_version, load_series

router = APIRouter(tags=["history"])


@router.get("/history", response_model=History)
def get_history(
    request: Request, context: ContextDependency, session: SessionDependency
) -> Response:
    """The S&P 500's annual returns, bear markets, drawdowns and closes since 1926, oldest first."""
    body = context.body_cache.get_body(
        "history", get_series_version(session), lambda: compute_history(load_series(session))
    )
    return body.to_response(request)
