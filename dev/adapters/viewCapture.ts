import { toBlob } from 'html-to-image';

import type { ViewCapture } from '../../src/services/outputTypes';
import { createTemporaryFile } from './fileSharing';

export const viewCapture: ViewCapture = {
    capturePng: async (view, { fileName, width }) => {
        // In react-native-web, the ref of a view is its DOM element.
        const element = view as unknown as HTMLElement;
        const image = await toBlob(element, { pixelRatio: width / element.offsetWidth });
        if (image === null) {
            throw new Error(`html-to-image returned no image for ${fileName}`);
        }
        return createTemporaryFile(fileName, image);
    },
};
