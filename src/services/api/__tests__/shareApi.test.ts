import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { createShareApi } from '../shareApi';

const REQUEST = { schemaVersion: 1, payload: { teams: [{ name: '青葉ホークス' }], players: [], tags: [], lineups: [] } };

let server: Server;

async function startServer(listener: RequestListener) {
    server = createServer(listener).listen(0, '127.0.0.1');
    await once(server, 'listening');
    return createShareApi(`http://127.0.0.1:${(server.address() as AddressInfo).port}/`);
}

afterEach(() => {
    server.closeAllConnections();
    server.close();
});

it('posts the payload with the revoke token', async () => {
    const shareApi = await startServer(async (request, response) => {
        const { method, url, headers } = request;
        response.end(JSON.stringify({ method, url, token: headers['x-revoke-token'], body: await json(request) }));
    });

    expect(await shareApi.createShare(REQUEST, 'secret')).toEqual({
        method: 'POST',
        url: '/shares',
        token: 'secret',
        body: REQUEST,
    });
});

it.each([404, 409, 413, 503])('keeps status %i', async (status) => {
    const shareApi = await startServer((_request, response) => response.writeHead(status).end());

    await expect(shareApi.getShare('0042')).rejects.toMatchObject({ status, retryAfterSeconds: null });
});

it('reads Retry-After', async () => {
    const shareApi = await startServer((_request, response) => response.writeHead(429, { 'Retry-After': '90' }).end());

    await expect(shareApi.getShare('0042')).rejects.toMatchObject({ status: 429, retryAfterSeconds: 90 });
});

it('reports a dropped connection with no status', async () => {
    const shareApi = await startServer((request) => request.socket.destroy());

    await expect(shareApi.getShare('0042')).rejects.toMatchObject({ status: null });
});
