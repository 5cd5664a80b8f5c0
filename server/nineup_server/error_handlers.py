from fastapi import FastAPI, HTTPException, Request, Response, status
from fastapi.exception_handlers import http_exception_handler
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse

from nineup_server.errors import (
    DatabaseUnavailableError,
    InvalidPayloadError,
    NoFreeCodeError,
    PayloadTooLargeError,
    RateLimitExceededError,
    ServiceError,
    ShareNotFoundError,
)

STATUS_CODE_BY_ERROR: dict[type[ServiceError], int] = {
    ShareNotFoundError: status.HTTP_404_NOT_FOUND,
    NoFreeCodeError: status.HTTP_409_CONFLICT,
    PayloadTooLargeError: status.HTTP_413_CONTENT_TOO_LARGE,
    InvalidPayloadError: status.HTTP_422_UNPROCESSABLE_CONTENT,
    RateLimitExceededError: status.HTTP_429_TOO_MANY_REQUESTS,
    DatabaseUnavailableError: status.HTTP_503_SERVICE_UNAVAILABLE,
}


async def handle_service_error(_request: Request, error: ServiceError) -> JSONResponse:
    response = JSONResponse({"detail": str(error)}, STATUS_CODE_BY_ERROR[type(error)])
    if isinstance(error, RateLimitExceededError):
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    return response


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    """Report the first error only. FastAPI's handler echoes the input, which may not be serializable."""
    first_error = error.errors()[0]
    if first_error["loc"] == ("path", "code"):
        return await handle_service_error(request, ShareNotFoundError())
    location = ".".join(str(part) for part in first_error["loc"])
    return await handle_service_error(request, InvalidPayloadError(f"{location}: {first_error['msg']}"))


async def handle_method_not_allowed(request: Request, error: HTTPException) -> Response:
    """Complete the Allow header, in which the router lists only the first route of the path."""
    response = await http_exception_handler(request, error)
    documented_methods = request.app.openapi()["paths"].get(request.scope["route"].path, {})
    allowed_methods = {*response.headers["Allow"].split(", "), *map(str.upper, documented_methods)}
    response.headers["Allow"] = ", ".join(sorted(allowed_methods))
    return response


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(status.HTTP_405_METHOD_NOT_ALLOWED)(handle_method_not_allowed)
    app.exception_handler(ServiceError)(handle_service_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
