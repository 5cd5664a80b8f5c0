import { legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding.js';
import { chardet } from 'jschardet';

// jschardet tests each candidate encoding with the global decoder, and Expo's supports only UTF-8.
Object.assign(globalThis, { TextDecoder });

/** WHATWG decoder labels by jschardet's lowercase encoding name. */
const DECODER_LABELS: Record<string, string> = {
    'utf-8': 'utf-8',
    'utf-8-sig': 'utf-8',
    'utf-16': 'utf-16le',
    'utf-16-le': 'utf-16le',
    'utf-16-be': 'utf-16be',
    cp932: 'shift_jis',
    'windows-1252': 'windows-1252',
};

/** Returns null when `bytes` is not text. */
export function decodeText(bytes: Uint8Array): string | null {
    // By default only the first 200,000 bytes count, and the first non-ASCII name can come later.
    const { encoding } = chardet.detect(bytes, {
        includeEncodings: Object.keys(DECODER_LABELS),
        maxBytes: Number.MAX_SAFE_INTEGER,
    });
    return encoding && legacyHookDecode(bytes, DECODER_LABELS[encoding.toLowerCase()]);
}
