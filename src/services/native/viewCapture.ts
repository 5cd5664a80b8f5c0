import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '../outputTypes';
import { renameTemporaryFile } from './temporaryFiles';

export const viewCapture: ViewCapture = {
    capturePng: async (view, { fileName, width, height }) => {
        if (Platform.OS === 'android') {
            return renameTemporaryFile(await captureRef(view, { format: 'png', result: 'tmpfile', width, height }), fileName);
        }
        // iOS takes the size in points and returns a bare path. Its default method leaves a view larger than the screen blank.
        const path = await captureRef(view, {
            format: 'png',
            result: 'tmpfile',
            width: width / PixelRatio.get(),
            height: height / PixelRatio.get(),
            useRenderInContext: true,
        });
        return renameTemporaryFile(`file://${path}`, fileName);
    },
};
