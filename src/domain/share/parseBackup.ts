import { decodeText } from '../roster/decodeText';
import { parseEnvelope, type ParseResult } from './payload';

/** Validates the untrusted content of a backup file. Never throws. */
export function parseBackup(bytes: Uint8Array): ParseResult {
    const text = decodeText(bytes) ?? '';
    try {
        return parseEnvelope(JSON.parse(text));
    } catch {
        // A file that names the envelope's first key is a backup that was truncated or edited, not some other file.
        return { error: text.includes('"schemaVersion"') ? 'damaged' : 'unrecognized' };
    }
}
