import type { ShareApi } from '../shareApiTypes';

export function createShareApi(_baseUrl: string | undefined): ShareApi {
    return {};
}
