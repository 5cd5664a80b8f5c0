import type { ViewCapture } from '../../src/services/outputTypes';

export function createFakeViewCapture(): jest.Mocked<ViewCapture> {
    return { capturePng: jest.fn(async (_view, { fileName }) => `file:///cache/${fileName}`) };
}
