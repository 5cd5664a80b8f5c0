import type { FilePicker } from '../../src/services/deviceTypes';

/** Opens the browser's file dialog. Resolves to null when the user cancels. */
export function chooseBrowserFile(accept: string): Promise<File | null> {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept, hidden: true });
    // A detached input can be garbage-collected while its dialog is open.
    document.body.append(input);
    return new Promise<File | null>((resolve) => {
        input.onchange = () => resolve(input.files?.[0] ?? null);
        input.oncancel = () => resolve(null);
        input.click();
    }).finally(() => input.remove());
}

export const filePicker: FilePicker = {
    pickFile: async () => {
        const file = await chooseBrowserFile('');
        return file && { name: file.name, byteCount: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
    },
};
