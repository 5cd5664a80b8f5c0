import { filetypeextension } from 'magic-bytes.js';

import { decodeText } from './decodeText';
import { parseRosterText } from './parseRoster';
import { MAX_FILE_BYTES, type RosterError, type RosterResult } from './types';

const SIGNATURE_BYTE_COUNT = 64;
const ERRORS_BY_EXTENSION: [RosterError, string[]][] = [
    ['spreadsheet', ['xlsx', 'xls']],
    ['pdf', ['pdf']],
    ['image', ['jpg', 'jpeg', 'png', 'gif', 'heic', 'heif', 'webp', 'tif', 'tiff', 'avif']],
    ['document', ['rtf']],
];
const MARKUP_START = /^\s*(?:<(?:!doctype|\?xml|html|table)|\[?\s?\{\s*")/i;

function findFileTypeError(bytes: Uint8Array): RosterError | undefined {
    const fileExtensions = filetypeextension(bytes.subarray(0, SIGNATURE_BYTE_COUNT));
    return ERRORS_BY_EXTENSION.find(([, extensions]) => extensions.some((extension) => fileExtensions.includes(extension)))?.[0];
}

export function parseRosterFile(bytes: Uint8Array): RosterResult {
    const error = bytes.length > MAX_FILE_BYTES ? 'tooLarge' : findFileTypeError(bytes);
    if (error) {
        return { error };
    }
    const text = decodeText(bytes);
    if (text === null) {
        return { error: 'binary' };
    }
    return MARKUP_START.test(text) ? { error: 'document' } : parseRosterText(text);
}
