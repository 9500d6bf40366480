from fastapi import FastAPI

from feed.control import create_control_router
from feed.faults import FaultInjector
from feed.quotes import QuoteBoard
from feed.routes import create_feed_router
from feed.simulation import Simulation
from tickertile.clock import Clock, get_current_time


def create_feed_app(simulation: Simulation, clock: Clock = get_current_time) -> FastAPI:
    board, faults = QuoteBoard(simulation), FaultInjector()
    app = FastAPI(title="Tickertile stand-in feed")
    app.middleware("http")(faults.handle_request)
    app.include_router(create_feed_router(simulation, board, clock))
    app.include_router(create_control_router(simulation, board, faults, clock))
    return app
