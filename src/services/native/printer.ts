import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import type { EmbeddedFont } from '../../documents/html';
import { FONT_ASSETS } from '../../styles/fonts';
import { PRINT_FONT_FAMILIES } from '../../styles/print';
import type { Printer } from '../outputTypes';
import { renameTemporaryFile } from './temporaryFiles';

const IOS_CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

/** The web views that render PDFs cannot read the app's files on both platforms, so the font goes into a data URL. */
async function loadFont(family: keyof typeof FONT_ASSETS): Promise<EmbeddedFont> {
    const { localUri, uri } = await Asset.fromModule(FONT_ASSETS[family]).downloadAsync();
    return { family, url: `data:font/ttf;base64,${await new File(localUri ?? uri).base64()}` };
}

export const printer: Printer = {
    loadFonts: () => Promise.all(Object.values(PRINT_FONT_FAMILIES).map(loadFont)),
    createPdf: async ({ html, fileName, width, height }) => {
        // Without `textZoom`, Android scales the text by the system font size.
        const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
        return renameTemporaryFile(uri, fileName);
    },
    printPdf: async ({ uri, isLandscape }) => {
        try {
            await printAsync({ uri, orientation: isLandscape ? 'landscape' : 'portrait' });
        } catch (error) {
            const isCancellation = error instanceof Error && 'code' in error && error.code === IOS_CANCELLATION_CODE;
            if (!isCancellation) {
                throw error;
            }
        }
    },
};
