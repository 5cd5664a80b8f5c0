"""Errors that the services raise. error_handlers.py maps each to an HTTP status."""


class ServiceError(Exception):
    """An expected failure, whose message is safe to send to the client."""


class InvalidPayloadError(ServiceError):
    pass


class PayloadTooLargeError(ServiceError):
    pass


class NoFreeCodeError(ServiceError):
    pass


class ShareNotFoundError(ServiceError):
    def __init__(self) -> None:
        super().__init__("Share not found or expired")


class RateLimitExceededError(ServiceError):
    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(f"Rate limit exceeded; retry after {retry_after_seconds} seconds")
        self.retry_after_seconds = retry_after_seconds


class DatabaseUnavailableError(ServiceError):
    def __init__(self) -> None:
        super().__init__("Database unavailable")
