from dataclasses import dataclass

from fastapi import Request

from nineup_server.database import Database
from nineup_server.services.shares import ShareService
from nineup_server.settings import Settings


@dataclass(frozen=True)
class AppState:
    """The objects that live as long as the application."""

    settings: Settings
    database: Database
    share_service: ShareService


def get_state(request: Request) -> AppState:
    state: AppState = request.state.app_state
    return state
