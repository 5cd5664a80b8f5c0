import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from typing import Any

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from nineup_server.database import Database
from nineup_server.error_handlers import add_error_handlers
from nineup_server.middleware import AccessLogMiddleware, NoStoreMiddleware
from nineup_server.routes import health, shares
from nineup_server.services.payloads import MAX_BODY_BYTES
from nineup_server.services.purge import create_purge_scheduler
from nineup_server.services.shares import ShareService
from nineup_server.settings import Settings
from nineup_server.state import AppState


class ShareApi(FastAPI):
    def openapi(self) -> dict[str, Any]:
        """Omit the 422 that FastAPI documents for any parameter: a malformed code gets 404."""
        document = super().openapi()
        for operation in document["paths"]["/shares/{code}"].values():
            operation["responses"].pop("422", None)
        for schema_name in ("HTTPValidationError", "ValidationError"):
            document["components"]["schemas"].pop(schema_name, None)
        return document


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or Settings()

    @asynccontextmanager
    async def lifespan(_app: FastAPI) -> AsyncIterator[dict[str, AppState]]:
        database = Database(settings)
        scheduler = create_purge_scheduler(database)
        scheduler.start()
        # Parsing a large export triggers full garbage collections, which would otherwise scan every imported module.
        gc.freeze()
        yield {"app_state": AppState(settings, database, ShareService(database, settings))}
        scheduler.shutdown()
        await database.close()

    app = ShareApi(
        title="Nineup share API",
        version=version("nineup-server"),
        lifespan=lifespan,
        redirect_slashes=False,
        # The documentation pages load scripts from a CDN.
        docs=None,
        # Spans and validation logs would hold codes and payloads.
        telemetry={"tracing": False, "logs": False},
    )
    app.include_router(shares.router)
    app.include_router(health.router)
    add_error_handlers(app)

    # Innermost first. FastAPI's max_body_size option is outermost, so its 413 would lack the headers added below.
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    if settings.cors_origin_regex:
        app.add_middleware(
            CORSMiddleware,
            allow_origin_regex=settings.cors_origin_regex,
            allow_methods=["GET", "POST", "DELETE"],
            allow_headers=["X-Revoke-Token"],
            expose_headers=["Retry-After"],
        )
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(AccessLogMiddleware)
    return app
