import json
from collections.abc import Collection, Mapping

from nineup_server.errors import InvalidPayloadError, PayloadTooLargeError

MAX_PAYLOAD_BYTES = 900 * 1024
MAX_PAYLOAD_DEPTH = 32
# Leaves room for a payload of MAX_PAYLOAD_BYTES sent with whitespace or with Japanese text as \uXXXX escapes.
MAX_BODY_BYTES = 2 * 1024 * 1024


def check_depth(payload: Mapping[str, object]) -> None:
    containers: list[Collection[object]] = [payload]
    for _ in range(MAX_PAYLOAD_DEPTH):
        containers = [
            child
            for container in containers
            for child in (container.values() if isinstance(container, dict) else container)
            if isinstance(child, (dict, list))
        ]
    if containers:
        raise InvalidPayloadError(f"payload is nested deeper than {MAX_PAYLOAD_DEPTH} levels")


def serialize_payload(payload: Mapping[str, object]) -> bytes:
    """Return payload as compact UTF-8 JSON, the form that is measured, stored and served."""
    check_depth(payload)
    try:
        text = json.dumps(payload, ensure_ascii=False, allow_nan=False, check_circular=False, separators=(",", ":"))
    except ValueError:
        raise InvalidPayloadError("payload contains NaN or a number outside the range of a double") from None
    # UTF-8 cannot encode a lone surrogate. backslashreplace writes it as \udXXX, exactly as JSON.stringify does.
    payload_json = text.encode(errors="backslashreplace")
    if len(payload_json) > MAX_PAYLOAD_BYTES:
        raise PayloadTooLargeError(f"payload is {len(payload_json)} bytes; the limit is {MAX_PAYLOAD_BYTES}")
    return payload_json
