import type { View } from 'react-native';

import type { EmbeddedFont } from '../documents/html';

export interface SharedFile {
    uri: string;
    mimeType: string;
}

export interface FileSharing {
    /** Writes a temporary file and resolves to its URI. */
    writeTextFile: (fileName: string, text: string) => Promise<string>;
    /** Opens the system share sheet. Resolves on cancellation too. */
    shareFile: (file: SharedFile) => Promise<void>;
    shareText: (text: string) => Promise<void>;
}

export interface PdfRequest {
    html: string;
    fileName: string;
    /** The page size in points. */
    width: number;
    height: number;
}

export interface Printer {
    /** Resolves to the fonts of `PRINT_FONT_FAMILIES`, with URLs that the PDF renderer can read. */
    loadFonts: () => Promise<EmbeddedFont[]>;
    /** Writes a temporary PDF file and resolves to its URI. */
    createPdf: (request: PdfRequest) => Promise<string>;
    /** Opens the system print dialog. Resolves on cancellation too, and rejects when printing is unavailable. */
    printPdf: (pdf: { uri: string; isLandscape: boolean }) => Promise<void>;
}

export interface CaptureRequest {
    fileName: string;
    /** The image size in pixels. */
    width: number;
    height: number;
}

export interface ViewCapture {
    /** Writes `view`, which is laid out at the requested size, to a temporary PNG file and resolves to its URI. */
    capturePng: (view: View, request: CaptureRequest) => Promise<string>;
}
