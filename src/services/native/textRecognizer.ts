import type { TextRecognizer } from '../cameraTypes';

export const textRecognizer: TextRecognizer = {};
