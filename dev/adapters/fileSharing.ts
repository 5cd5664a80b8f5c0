import type { FileSharing } from '../../src/services/outputTypes';

const fileNamesByUri = new Map<string, string>();

/** Stands in for a temporary file: resolves to an object URL whose download is named `fileName`. */
export function createTemporaryFile(fileName: string, content: Blob): string {
    const uri = URL.createObjectURL(content);
    fileNamesByUri.set(uri, fileName);
    return uri;
}

/** Downloads a file and copies a text, in place of the system share sheet. */
export const fileSharing: FileSharing = {
    writeTextFile: async (fileName, text) => createTemporaryFile(fileName, new Blob([text])),
    shareFile: async ({ uri }) => {
        const link = document.createElement('a');
        link.href = uri;
        link.download = fileNamesByUri.get(uri) ?? '';
        link.click();
    },
    shareText: (text) => navigator.clipboard.writeText(text),
};
