import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState, Screen } from '../common';
import { BackupActions } from './BackupActions';
import { FailureState } from './FailureState';
import { ImportPreview } from './ImportPreview';
import { useBackOverride } from './useBackOverride';
import { useBackup } from './useBackup';
import { useLocalRecords } from './useLocalRecords';

export function BackupScreen(): ReactElement {
    const { t } = useTranslation();
    const records = useLocalRecords();
    const { state, saveBackup, openBackup, setState } = useBackup();

    function showActions(): void {
        setState({ status: 'idle' });
    }

    useBackOverride('kind' in state || state.status === 'preview', showActions);

    function renderContent(): ReactElement {
        switch (state.status) {
            case 'reading':
                return <LoadingState message={t('share.backup.loading')} />;
            case 'saveFailed':
                return (
                    <FailureState
                        failure={{ kind: state.kind }}
                        onRetry={() => saveBackup(records)}
                        alternative={{ label: t('common.cancel'), onPress: showActions }}
                    />
                );
            case 'openFailed':
                return (
                    <FailureState
                        failure={{ kind: state.kind }}
                        alternative={{ label: t('share.backup.changeFile'), onPress: openBackup }}
                    />
                );
            case 'preview':
                return (
                    <ImportPreview
                        payload={state.payload}
                        onRefused={() => setState({ status: 'openFailed', fileName: state.fileName, kind: 'damaged' })}
                    />
                );
            default:
                return (
                    <BackupActions records={records} status={state.status} onSave={() => saveBackup(records)} onOpen={openBackup} />
                );
        }
    }

    return (
        <Screen
            title={t(state.status === 'preview' ? 'share.preview.title' : 'share.backup.title')}
            subtitle={'fileName' in state ? state.fileName : undefined}
        >
            {renderContent()}
        </Screen>
    );
}
