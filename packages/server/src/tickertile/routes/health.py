from http import HTTPStatus

from fastapi import APIRouter, Response

from tickertile.routes.dependencies import ContextDependency
from tickertile.schemas.health import Health
from tickertile.services.health import check_health

router = APIRouter(tags=["health"])


@router.get("/health", responses={HTTPStatus.SERVICE_UNAVAILABLE.value: {"model": Health}})
def get_health(context: ContextDependency, response: Response) -> Health:
    """The state of the database, the worker and the feed. The status is 503 without a database."""
    health = check_health(context.database, context.has_feed, context.clock())
    if health.database == "down":
        response.status_code = HTTPStatus.SERVICE_UNAVAILABLE
    return health
