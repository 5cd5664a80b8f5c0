import type { TextRecognizer } from '../../src/services/cameraTypes';

export const textRecognizer: TextRecognizer = {};
