from fastapi import APIRouter, Request
from sqlalchemy import select

from nineup_server.routes.responses import describe_errors
from nineup_server.schemas import HealthResponse
from nineup_server.state import get_state

router = APIRouter()


@router.get("/health", operation_id="getHealth", responses=describe_errors(503))
async def get_health(request: Request) -> HealthResponse:
    """Report whether the server can reach its database."""
    async with get_state(request).database.connect() as connection:
        await connection.execute(select(1))
    return HealthResponse(status="ok")
