import type { share } from '../../i18n/en/share';
import { ShareApiError } from '../../services/shareApiTypes';

export type FailureKind = keyof typeof share.failures;

export interface Failure {
    kind: FailureKind;
    /** The size of the refused payload, for `exportTooLarge`. */
    byteCount?: number;
    /** For `rateLimited`. */
    retryAfterSeconds?: number | null;
}

export function hasStatus(error: unknown, status: number | null): boolean {
    return error instanceof ShareApiError && error.status === status;
}

/** Returns the failure that `error` means for any request, or else `fallbackKind`. */
export function getRequestFailure(error: unknown, fallbackKind: FailureKind): Failure {
    if (error instanceof ShareApiError && error.status === 429) {
        return { kind: 'rateLimited', retryAfterSeconds: error.retryAfterSeconds };
    }
    return { kind: hasStatus(error, null) ? 'offline' : fallbackKind };
}
