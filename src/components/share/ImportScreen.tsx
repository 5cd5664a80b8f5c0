import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { parseEnvelope, type SharePayload } from '../../domain/share';
import { useAdapters } from '../../services/adapters';
import type { ShareApi } from '../../services/shareApiTypes';
import { LoadingState, Screen } from '../common';
import { CodeEntry } from './CodeEntry';
import { getRequestFailure, hasStatus, type Failure } from './failures';
import { FailureState } from './FailureState';
import { ImportPreview } from './ImportPreview';
import { useBackOverride } from './useBackOverride';

type ImportState =
    | { status: 'entry'; unknownCode?: string }
    | { status: 'loading'; code: string }
    | { status: 'failed'; code: string; failure: Failure }
    | { status: 'preview'; code: string; payload: SharePayload };

async function fetchShare(shareApi: ShareApi, code: string): Promise<ImportState> {
    try {
        const result = parseEnvelope(await shareApi.getShare(code));
        if ('payload' in result) {
            return { status: 'preview', code, payload: result.payload };
        }
        // The server always sends an envelope, so anything else came from a proxy or a Wi-Fi sign-in page.
        return { status: 'failed', code, failure: { kind: result.error === 'unrecognized' ? 'importFailed' : result.error } };
    } catch (error) {
        return hasStatus(error, 404)
            ? { status: 'entry', unknownCode: code }
            : { status: 'failed', code, failure: getRequestFailure(error, 'importFailed') };
    }
}

export function ImportScreen(): ReactElement {
    const { t } = useTranslation();
    const { shareApi } = useAdapters();
    const [state, setState] = useState<ImportState>({ status: 'entry' });

    function showEntry(): void {
        setState({ status: 'entry' });
    }

    useBackOverride(state.status === 'failed' || state.status === 'preview', showEntry);

    async function lookUpCode(code: string): Promise<void> {
        setState({ status: 'loading', code });
        setState(await fetchShare(shareApi, code));
    }

    function renderContent(): ReactElement {
        switch (state.status) {
            case 'entry':
                return <CodeEntry unknownCode={state.unknownCode} onSubmit={lookUpCode} />;
            case 'loading':
                return <LoadingState message={t('share.import.loading', { code: state.code })} />;
            case 'failed':
                return (
                    <FailureState
                        failure={state.failure}
                        onRetry={() => lookUpCode(state.code)}
                        alternative={{ label: t('share.import.changeCode'), onPress: showEntry }}
                    />
                );
            case 'preview':
                return (
                    <ImportPreview
                        payload={state.payload}
                        onRefused={() => setState({ status: 'failed', code: state.code, failure: { kind: 'damaged' } })}
                    />
                );
        }
    }

    return (
        <Screen
            title={t(state.status === 'preview' ? 'share.preview.title' : 'share.import.title')}
            subtitle={'code' in state ? t('share.import.source', { code: state.code }) : undefined}
        >
            {shareApi.isConfigured ? renderContent() : <FailureState failure={{ kind: 'notConfigured' }} />}
        </Screen>
    );
}
