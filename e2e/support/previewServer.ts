import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

import { PROJECT_DIRECTORY, runExpo } from '../../dev/scripts/expoCli';

/** Resolves to `PREVIEW_URL` if it is set. Otherwise builds the preview and serves it on loopback until this process exits. */
export async function servePreview(): Promise<string> {
    if (process.env.PREVIEW_URL) {
        return process.env.PREVIEW_URL;
    }
    const previewDirectory = path.join(PROJECT_DIRECTORY, 'dev');
    runExpo(['export', '--platform', 'web'], previewDirectory);
    const server = createServer(sirv(path.join(previewDirectory, 'dist'), { single: true }));
    await once(server.listen(0, '127.0.0.1').unref(), 'listening');
    return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
