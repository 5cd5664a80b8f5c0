import { useState } from 'react';

import { countPayloadBytes, createEnvelope, MAX_PAYLOAD_BYTES, summarizePayload, type SharePayload } from '../../domain/share';
import { useRunExclusively } from '../../hooks/useRunExclusively';
import { useAdapters } from '../../services/adapters';
import { addActiveShare, useAppDispatch } from '../../state';
import { getRequestFailure, hasStatus, type Failure } from './failures';

type ExportState = { status: 'idle' | 'loading' } | { status: 'failed'; failure: Failure } | { status: 'done'; shareId: string };

interface Export {
    state: ExportState;
    exportPayload: (payload: SharePayload) => Promise<void>;
    reset: () => void;
}

export function useExport(): Export {
    const { shareApi, generateId } = useAdapters();
    const dispatch = useAppDispatch();
    const runExclusively = useRunExclusively();
    const [state, setState] = useState<ExportState>({ status: 'idle' });

    async function exportPayload(payload: SharePayload): Promise<void> {
        const byteCount = countPayloadBytes(payload);
        if (byteCount > MAX_PAYLOAD_BYTES) {
            setState({ status: 'failed', failure: { kind: 'exportTooLarge', byteCount } });
            return;
        }
        setState({ status: 'loading' });
        try {
            const revokeToken = generateId();
            const { code, expiresAt } = await shareApi.createShare(createEnvelope(payload), revokeToken);
            // The share is stored even if the user has left the screen, so that its code can still be revoked.
            const { id } = dispatch(addActiveShare({ code, expiresAt, revokeToken, ...summarizePayload(payload) }));
            setState({ status: 'done', shareId: id });
        } catch (error) {
            // A proxy can have a lower size limit than the server.
            const failure: Failure = hasStatus(error, 413) ? { kind: 'exportRefused' } : getRequestFailure(error, 'exportFailed');
            setState({ status: 'failed', failure });
        }
    }

    return {
        state,
        exportPayload: (payload) => runExclusively(() => exportPayload(payload)),
        reset: () => setState({ status: 'idle' }),
    };
}
