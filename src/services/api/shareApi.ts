import { create as createAxios, isAxiosError } from 'axios';

import { ShareApiError, type CreateShareResponse, type GetShareResponse, type ShareApi } from '../shareApiTypes';
import type { operations } from './schema';

const REQUEST_TIMEOUT_MS = 10_000;

type RevokeHeaders = NonNullable<operations['revokeShare']['parameters']['header']>;

function createRevokeHeaders(revokeToken: string): RevokeHeaders {
    return { 'X-Revoke-Token': revokeToken };
}

function throwShareApiError(error: unknown): never {
    if (!isAxiosError(error)) {
        throw error;
    }
    const retryAfterSeconds = Number(error.response?.headers['retry-after']);
    throw new ShareApiError(error.response?.status ?? null, retryAfterSeconds > 0 ? retryAfterSeconds : null);
}

export function createShareApi(baseUrl: string | undefined): ShareApi {
    const client = createAxios({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
    client.interceptors.response.use(undefined, throwShareApiError);

    return {
        isConfigured: Boolean(baseUrl),
        createShare: async (request, revokeToken) => {
            const response = await client.post<CreateShareResponse>('/shares', request, {
                headers: createRevokeHeaders(revokeToken),
            });
            return response.data;
        },
        getShare: async (code) => {
            const response = await client.get<GetShareResponse>(`/shares/${code}`);
            return response.data;
        },
        revokeShare: async (code, revokeToken) => {
            await client.delete(`/shares/${code}`, { headers: createRevokeHeaders(revokeToken) });
        },
    };
}
