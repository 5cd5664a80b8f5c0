import type { RecognizedLine } from '../../src/domain/roster/recognizedRows';
import type { Photo, TextRecognizer } from '../../src/services/cameraTypes';

export function createFakeTextRecognizer(): jest.Mocked<TextRecognizer> {
    return {
        isAvailable: jest.fn(() => true),
        recognizeLines: jest.fn<Promise<RecognizedLine[]>, [Photo]>(async () => []),
    };
}
