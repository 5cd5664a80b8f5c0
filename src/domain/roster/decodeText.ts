import { legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding.js';
import type { chardet } from 'jschardet';

/** WHATWG decoder labels by jschardet's canonical encoding name. */
const DECODER_LABELS: Record<string, string> = {
    'utf-8': 'utf-8',
    'utf-8-sig': 'utf-8',
    'utf-16': 'utf-16le',
    'utf-16-le': 'utf-16le',
    'utf-16-be': 'utf-16be',
    cp932: 'shift_jis',
    cp1252: 'windows-1252',
};

const DETECTION_OPTIONS = {
    includeEncodings: Object.keys(DECODER_LABELS),
    compatNames: false,
    // By default only the first 200,000 bytes count, and the first non-ASCII name can come later.
    maxBytes: Number.MAX_SAFE_INTEGER,
};

function loadDetector(): typeof chardet {
    // jschardet tests each candidate encoding with the global decoder, and Expo's supports only UTF-8.
    Object.assign(globalThis, { TextDecoder });
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Defers 1 MB of code until a file is opened.
    return require('jschardet').chardet;
}

/** Returns null when jschardet takes `bytes` for a binary format. */
export function decodeText(bytes: Uint8Array): string | null {
    const { encoding } = loadDetector().detect(bytes, DETECTION_OPTIONS);
    return encoding && legacyHookDecode(bytes, DECODER_LABELS[encoding]);
}

/**
 * jschardet inflates 23 MB of models at its first non-empty input, which blocks for seconds without a JIT. Call this once the
 * system's file picker is opening: the picker is native, so it stays responsive meanwhile.
 */
export async function preloadDetector(): Promise<void> {
    decodeText(Uint8Array.of(0x20));
}
