import type { ShareApi } from '../../src/services/shareApiTypes';

export function createFakeShareApi(): jest.Mocked<ShareApi> {
    return {};
}
