import { countUtf8Bytes, createEnvelope, type SharePayload } from './payload';
import { refreshAllSnapshots } from './snapshots';

export const MAX_BACKUP_BYTES = 20 * 1024 * 1024;

/** Returns the file's text, or null when it would exceed `MAX_BACKUP_BYTES` and so could not be opened again. */
export function serializeBackup({ teams, tags, players, lineups }: SharePayload): string | null {
    const text = JSON.stringify(createEnvelope({ teams, tags, players, lineups: refreshAllSnapshots(lineups, players) }));
    return countUtf8Bytes(text) > MAX_BACKUP_BYTES ? null : text;
}
