import type { components } from './api/schema';

export type CreateShareRequest = components['schemas']['CreateShareRequest'];
export type CreateShareResponse = components['schemas']['CreateShareResponse'];
export type GetShareResponse = components['schemas']['GetShareResponse'];

export class ShareApiError extends Error {
    /** The HTTP status, or null when no response arrived: a timeout, a network error or airplane mode. */
    readonly status: number | null;
    readonly retryAfterSeconds: number | null;

    constructor(status: number | null, retryAfterSeconds: number | null = null) {
        super(status === null ? 'The share server sent no response.' : `The share server responded with status ${status}.`);
        this.status = status;
        this.retryAfterSeconds = retryAfterSeconds;
    }
}

/** A failed request rejects with `ShareApiError`. */
export interface ShareApi {
    /** False in a build that has no server address. */
    isConfigured: boolean;
    createShare: (request: CreateShareRequest, revokeToken: string) => Promise<CreateShareResponse>;
    getShare: (code: string) => Promise<GetShareResponse>;
    revokeShare: (code: string, revokeToken: string) => Promise<void>;
}
