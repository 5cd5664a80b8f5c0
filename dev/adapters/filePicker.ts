import type { FilePicker } from '../../src/services/deviceTypes';

/** Opens the browser's file dialog. Resolves to null when the user cancels. */
export function chooseBrowserFile(accept: string): Promise<File | null> {
    return new Promise((resolve) => {
        const input = document.createElement('input');
        input.type = 'file';
        input.accept = accept;
        input.onchange = () => resolve(input.files?.[0] ?? null);
        input.oncancel = () => resolve(null);
        input.click();
    });
}

export const filePicker: FilePicker = {
    pickFile: async () => {
        const file = await chooseBrowserFile('');
        return file && { name: file.name, byteCount: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
    },
};
