"""The nineup-server command."""

import sys

import uvicorn
from pydantic import ValidationError

from nineup_server.settings import Settings

LOG_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"default": {"format": "%(asctime)s %(levelname)s %(message)s"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {"nineup_server": {"level": "INFO"}, "uvicorn": {"level": "INFO"}},
}


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(problem['loc'][0]).upper()}: {problem['msg']}" for problem in error.errors()]
        sys.exit(f"Invalid environment variables. {'; '.join(problems)}")


def run_server() -> None:
    settings = load_settings()
    uvicorn.run(
        "nineup_server.app:create_app",
        factory=True,
        host=settings.api_host,
        port=settings.api_port,
        workers=settings.worker_count,
        # uvicorn's default trusts X-Forwarded-For from loopback.
        proxy_headers=bool(settings.trusted_proxies),
        forwarded_allow_ips=[str(network) for network in settings.trusted_proxies],
        # uvicorn logs the path, which holds the code, in its access log and for a WebSocket handshake.
        access_log=False,
        ws="none",
        log_config=LOG_CONFIG,
        server_header=False,
        timeout_graceful_shutdown=10,
    )
