import { Asset } from 'expo-asset';

import type { Printer } from '../../src/services/outputTypes';
import { FONT_ASSETS } from '../../src/styles/fonts';
import { PRINT_FONT_FAMILIES } from '../../src/styles/print';
import { createTemporaryFile } from './fileSharing';

/** A page cannot write a PDF, so the file is the HTML that a phone would convert. The browser's print dialog can save it as a PDF. */
export const printer: Printer = {
    loadFonts: async () =>
        Object.values(PRINT_FONT_FAMILIES).map((family) => ({
            family,
            url: new URL(Asset.fromModule(FONT_ASSETS[family]).uri, location.href).href,
        })),
    createPdf: async ({ html, fileName }) => createTemporaryFile(`${fileName}.html`, new Blob([html], { type: 'text/html' })),
    printPdf: async ({ uri }) => {
        const frame = Object.assign(document.createElement('iframe'), { src: uri, title: 'Print' });
        frame.style.cssText = 'position: fixed; visibility: hidden';
        await new Promise((resolve) => {
            frame.onload = resolve;
            document.body.append(frame);
        });
        await frame.contentDocument?.fonts.ready;
        frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
        frame.contentWindow?.print();
    },
};
