from typing import Annotated

from fastapi import APIRouter, Header, Path, Request, Response
from pydantic_core import to_json

from nineup_server.routes.responses import describe_errors
from nineup_server.schemas import CODE_PATTERN, CreateShareRequest, CreateShareResponse, GetShareResponse
from nineup_server.services.clients import compute_client_key
from nineup_server.state import get_state

router = APIRouter(prefix="/shares")

Code = Annotated[str, Path(pattern=CODE_PATTERN)]
RevokeToken = Annotated[
    str, Header(alias="X-Revoke-Token", description="A random secret, such as a UUID, that revokes the share.")
]

# OpenAPI links from an export to the operations on its code. Schemathesis follows them to reach 200 and 204.
SHARE_LINKS = {
    "getShare": {"operationId": "getShare", "parameters": {"code": "$response.body#/code"}},
    "revokeShare": {
        "operationId": "revokeShare",
        "parameters": {"code": "$response.body#/code", "X-Revoke-Token": "$request.header.X-Revoke-Token"},
    },
}


def get_client_key(request: Request) -> bytes:
    host = request.client.host if request.client else ""
    return compute_client_key(host, get_state(request).settings.client_hash_secret.get_secret_value())


@router.post(
    "",
    operation_id="createShare",
    status_code=201,
    responses={201: {"links": SHARE_LINKS}, **describe_errors(400, 409, 413, 422, 429, 503)},
)
async def create_share(
    request: Request, body: CreateShareRequest, revoke_token: RevokeToken = ""
) -> CreateShareResponse:
    """Store the payload under a random four-digit code for seven days."""
    return await get_state(request).share_service.create_share(get_client_key(request), body, revoke_token)


@router.get(
    "/{code}", operation_id="getShare", response_model=GetShareResponse, responses=describe_errors(404, 429, 503)
)
async def get_share(request: Request, code: Code) -> Response:
    """Return a live share. Each distinct code counts once a day against the client's lookup limits."""
    share = await get_state(request).share_service.get_share(get_client_key(request), code)
    # The stored JSON was validated on export, so it is embedded without being parsed again.
    content = b'{"schemaVersion":%d,"payload":%b,"expiresAt":%b}' % (
        share.schema_version,
        share.payload_json,
        to_json(share.expires_at),
    )
    return Response(content, media_type="application/json")


@router.delete("/{code}", operation_id="revokeShare", status_code=204, responses=describe_errors(404, 503))
async def revoke_share(request: Request, code: Code, revoke_token: RevokeToken = "") -> None:
    """Delete a share, given the revoke token that it was created with."""
    await get_state(request).share_service.revoke_share(code, revoke_token)
