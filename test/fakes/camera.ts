import type { Camera } from '../../src/services/cameraTypes';

export function createFakeCamera(): jest.Mocked<Camera> {
    return {};
}
