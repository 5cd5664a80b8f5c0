import logging
import time

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger(__name__)


class NoStoreMiddleware:
    """Forbid caching, so that a revoked or expired share survives in no proxy or device cache."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_header(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)["Cache-Control"] = "no-store"
            await send(message)

        await self.app(scope, receive, send_with_header)


class AccessLogMiddleware:
    """Log each response by route template. uvicorn's access log would hold the code and the client's address."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            await send(message)
            if message["type"] == "http.response.start":
                route_template = scope["route"].path if "route" in scope else "-"
                duration_ms = (time.perf_counter() - start_time) * 1000
                logger.info("%s %s %d %.1f ms", scope["method"], route_template, message["status"], duration_ms)

        await self.app(scope, receive, send_and_log)
