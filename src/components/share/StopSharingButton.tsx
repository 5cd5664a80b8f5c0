import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActiveShare } from '../../domain/records';
import { useConfirm } from '../../hooks/useConfirm';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useAdapters } from '../../services/adapters';
import { removeActiveShare, useAppDispatch } from '../../state';
import { Button } from '../common';
import { hasStatus } from './failures';

export function StopSharingButton({ share: { id, code, revokeToken } }: { share: ActiveShare }): ReactElement {
    const { t } = useTranslation();
    const { shareApi } = useAdapters();
    const dispatch = useAppDispatch();
    const requestConfirmation = useConfirm();
    const showSnackbar = useSnackbar();
    const [isRevoking, setIsRevoking] = useState(false);

    async function stopSharing(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: t('share.code.stopTitle', { code }),
            message: t('share.code.stopMessage'),
            confirmLabel: t('share.code.stop'),
            isDestructive: true,
        });
        if (!isConfirmed) {
            return;
        }
        setIsRevoking(true);
        try {
            await shareApi.revokeShare(code, revokeToken);
        } catch (error) {
            // 404 means that the code has already expired or been revoked.
            if (!hasStatus(error, 404)) {
                setIsRevoking(false);
                showSnackbar(t(hasStatus(error, null) ? 'share.code.stopOffline' : 'share.code.stopFailed'));
                return;
            }
        }
        dispatch(removeActiveShare(id));
        showSnackbar(t('share.code.stopped', { code }));
    }

    return (
        <Button
            variant="destructive"
            icon="link-variant-off"
            label={t('share.code.stop')}
            isLoading={isRevoking}
            onPress={stopSharing}
        />
    );
}
