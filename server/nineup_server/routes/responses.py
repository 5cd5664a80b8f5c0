"""OpenAPI descriptions of the error responses."""

from typing import Any

from nineup_server.schemas import ErrorResponse
from nineup_server.services.payloads import MAX_BODY_BYTES, MAX_PAYLOAD_BYTES, MAX_PAYLOAD_DEPTH
from nineup_server.services.shares import MAX_CLAIM_ATTEMPTS

ERROR_RESPONSES: dict[int, dict[str, Any]] = {
    400: {"description": "The body cannot be decoded or exceeds a limit of the JSON parser."},
    404: {"description": "The code is unknown, expired or revoked, or the revoke token does not match."},
    409: {"description": f"All {MAX_CLAIM_ATTEMPTS} random codes were in use. The request can be retried."},
    413: {
        "description": (
            f"The payload exceeds {MAX_PAYLOAD_BYTES} bytes as compact UTF-8 JSON, or the body exceeds "
            f"{MAX_BODY_BYTES} bytes. The response is plain text if Content-Length declares such a body."
        ),
        "content": {"text/plain": {"schema": {"type": "string"}}},
    },
    422: {
        "description": (
            "The body is malformed JSON, does not match the schema, contains a non-finite number, "
            f"or has a payload nested deeper than {MAX_PAYLOAD_DEPTH} levels."
        )
    },
    429: {
        "description": "The client has reached a rate limit.",
        "headers": {
            "Retry-After": {
                "description": "Seconds until the request is allowed.",
                "required": True,
                "schema": {"type": "integer", "minimum": 1},
            }
        },
    },
    503: {"description": "The database is unavailable. The request can be retried."},
}


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    return {status_code: {"model": ErrorResponse, **ERROR_RESPONSES[status_code]} for status_code in status_codes}
