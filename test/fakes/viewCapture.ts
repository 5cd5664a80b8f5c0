import type { ViewCapture } from '../../src/services/outputTypes';

export function createFakeViewCapture(): jest.Mocked<ViewCapture> {
    return {};
}
