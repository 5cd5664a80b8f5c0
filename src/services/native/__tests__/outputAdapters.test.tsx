import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { fileSharing } from '../fileSharing';
import { printer } from '../printer';
import { viewCapture } from '../viewCapture';

const mockMove = jest.fn();

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-asset', () => ({
    Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///cache/font.ttf' }) }) },
}));
jest.mock('expo-file-system', () => ({
    Paths: { cache: 'file:///cache' },
    File: function MockFile(...segments: string[]) {
        const uri = segments.join('/');
        return {
            uri,
            base64: async () => btoa(uri),
            move: async (destination: { uri: string }, options: object) => mockMove(uri, destination.uri, options),
        };
    },
}));

beforeEach(() => jest.resetAllMocks());

describe('printer', () => {
    const request = { html: '<!DOCTYPE html>', fileName: 'Hawks.pdf', width: 595, height: 842 };

    beforeEach(() => jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'file:///print/1234.pdf', numberOfPages: 1 }));

    it('passes the page size in points and turns off text zoom', async () => {
        await printer.createPdf(request);

        expect(printToFileAsync).toHaveBeenCalledWith({ html: '<!DOCTYPE html>', width: 595, height: 842, textZoom: 100 });
    });

    it('renames the PDF, replacing an earlier one', async () => {
        await expect(printer.createPdf(request)).resolves.toBe('file:///cache/Hawks.pdf');

        expect(mockMove).toHaveBeenCalledWith('file:///print/1234.pdf', 'file:///cache/Hawks.pdf', { overwrite: true });
    });

    it('loads the fonts as data URLs', async () => {
        const url = `data:font/ttf;base64,${btoa('file:///cache/font.ttf')}`;

        await expect(printer.loadFonts()).resolves.toContainEqual({ family: 'BarlowCondensed_700Bold', url });
    });

    it.each([
        [false, 'portrait'],
        [true, 'landscape'],
    ])('with isLandscape %s, prints the file in %s', async (isLandscape, orientation) => {
        await printer.printPdf({ uri: 'file:///cache/Hawks.pdf', isLandscape });

        expect(printAsync).toHaveBeenCalledWith({ uri: 'file:///cache/Hawks.pdf', orientation });
    });

    it('treats a cancelled print as no error', async () => {
        jest.mocked(printAsync).mockRejectedValue(
            Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' })
        );

        await expect(printer.printPdf({ uri: 'file:///cache/Hawks.pdf', isLandscape: false })).resolves.toBeUndefined();
    });

    it('rejects when printing is unavailable', async () => {
        jest.mocked(printAsync).mockRejectedValue(new Error('PrintManager is not available'));

        await expect(printer.printPdf({ uri: 'file:///cache/Hawks.pdf', isLandscape: false })).rejects.toThrow('PrintManager');
    });
});

describe('viewCapture', () => {
    const view = {} as View;
    const request = { fileName: 'Hawks.png', width: 1080, height: 1350 };
    const isIos = Platform.OS === 'ios';

    beforeEach(() => {
        jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
        jest.mocked(captureRef).mockResolvedValue(isIos ? '/captures/1234.png' : 'file:///captures/1234.png');
    });

    it('passes the size in points on iOS and in pixels on Android', async () => {
        await viewCapture.capturePng(view, request);

        const platformOptions = isIos ? { width: 360, height: 450, useRenderInContext: true } : { width: 1080, height: 1350 };
        expect(captureRef).toHaveBeenCalledWith(view, { format: 'png', result: 'tmpfile', ...platformOptions });
    });

    it('renames the image from a file URI', async () => {
        await expect(viewCapture.capturePng(view, request)).resolves.toBe('file:///cache/Hawks.png');

        expect(mockMove).toHaveBeenCalledWith('file:///captures/1234.png', 'file:///cache/Hawks.png', { overwrite: true });
    });
});

it('passes the MIME type to the system share sheet', async () => {
    await fileSharing.shareFile({ uri: 'file:///cache/Hawks.pdf', mimeType: 'application/pdf' });

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/Hawks.pdf', { mimeType: 'application/pdf' });
});
