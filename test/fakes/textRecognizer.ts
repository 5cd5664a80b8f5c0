import type { TextRecognizer } from '../../src/services/cameraTypes';

export function createFakeTextRecognizer(): jest.Mocked<TextRecognizer> {
    return {};
}
