import TextRecognition, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';
import { NativeModules } from 'react-native';

import { getFrameCorners } from '../../domain/roster/recognizedRows';
import type { TextRecognizer } from '../cameraTypes';

export const textRecognizer: TextRecognizer = {
    isAvailable: () => Boolean(NativeModules.TextRecognition),
    recognizeLines: async ({ uri }) => {
        // The Japanese model also reads Latin script.
        const { blocks } = await TextRecognition.recognize(uri, TextRecognitionScript.JAPANESE);
        return blocks
            .flatMap(({ lines }) => lines)
            .flatMap(({ text, cornerPoints, frame }) => {
                const corners = cornerPoints ?? (frame && getFrameCorners(frame));
                return corners ? { text, corners } : [];
            });
    },
};
