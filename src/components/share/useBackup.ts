import { useState } from 'react';

import { preloadDetector } from '../../domain/roster/decodeText';
import { MAX_BACKUP_BYTES, parseBackup, serializeBackup, type SharePayload } from '../../domain/share';
import { useRunExclusively } from '../../hooks/useRunExclusively';
import { formatIsoDate } from '../../i18n/dates';
import { useAdapters } from '../../services/adapters';
import type { PickedFile } from '../../services/deviceTypes';
import type { FailureKind } from './failures';

type BackupState =
    | { status: 'idle' | 'saving' | 'picking' }
    | { status: 'saveFailed'; kind: FailureKind }
    | { status: 'reading'; fileName: string }
    | { status: 'openFailed'; fileName?: string; kind: FailureKind }
    | { status: 'preview'; fileName: string; payload: SharePayload };

interface Backup {
    state: BackupState;
    saveBackup: (records: SharePayload) => Promise<void>;
    openBackup: () => Promise<void>;
    setState: (state: BackupState) => void;
}

async function readBackup({ name: fileName, byteCount, readBytes }: PickedFile): Promise<BackupState> {
    if (byteCount > MAX_BACKUP_BYTES) {
        return { status: 'openFailed', fileName, kind: 'fileTooLarge' };
    }
    const result = parseBackup(await readBytes());
    return 'payload' in result
        ? { status: 'preview', fileName, payload: result.payload }
        : { status: 'openFailed', fileName, kind: result.error };
}

export function useBackup(): Backup {
    const { filePicker, fileSharing } = useAdapters();
    const runExclusively = useRunExclusively();
    const [state, setState] = useState<BackupState>({ status: 'idle' });

    async function saveBackup(records: SharePayload): Promise<void> {
        const text = serializeBackup(records);
        if (text === null) {
            setState({ status: 'saveFailed', kind: 'backupTooLarge' });
            return;
        }
        setState({ status: 'saving' });
        try {
            const uri = await fileSharing.writeTextFile(`nineup-backup-${formatIsoDate(new Date())}.json`, text);
            // The share sheet resolves on cancellation too, so no success message follows.
            await fileSharing.shareFile({ uri, mimeType: 'application/json' });
            setState({ status: 'idle' });
        } catch {
            setState({ status: 'saveFailed', kind: 'saveFailed' });
        }
    }

    async function openBackup(): Promise<void> {
        setState({ status: 'picking' });
        try {
            const [file] = await Promise.all([filePicker.pickFile(), preloadDetector()]);
            if (file === null) {
                setState({ status: 'idle' });
                return;
            }
            setState({ status: 'reading', fileName: file.name });
            setState(await readBackup(file));
        } catch {
            setState({ status: 'openFailed', kind: 'readFailed' });
        }
    }

    return {
        state,
        saveBackup: (records) => runExclusively(() => saveBackup(records)),
        openBackup: () => runExclusively(openBackup),
        setState,
    };
}
