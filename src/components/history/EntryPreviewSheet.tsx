import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getSlotsWithPitcher } from '../../domain/lineup';
import type { HistoryEntry } from '../../domain/records';
import { useSnackbar } from '../../hooks/useSnackbar';
import { translateChange } from '../../i18n/messages';
import { useAdapters } from '../../services/adapters';
import { restoreEntry, selectEntryLineup, selectRoster, useAppDispatch, useAppSelector } from '../../state';
import { SPACING } from '../../styles/metrics';
import { Button, goBack, Sheet } from '../common';
import { SlotRow } from '../editor/SlotRow';
import { LineupField } from '../field/LineupField';

interface EntryPreviewSheetProps {
    entry: HistoryEntry;
    isCurrent: boolean;
    onDismiss: () => void;
}

export function EntryPreviewSheet({ entry, isCurrent, onDismiss }: EntryPreviewSheetProps): ReactElement {
    const { t } = useTranslation();
    const { haptics } = useAdapters();
    const dispatch = useAppDispatch();
    const showSnackbar = useSnackbar();
    const { lineupId, seq } = entry;
    const lineup = useAppSelector((state) => selectEntryLineup(state, lineupId, seq)) ?? entry.snapshot;
    const roster = useAppSelector((state) => selectRoster(state, lineup.teamId));

    function restoreLineup(): void {
        const isChanged = dispatch(restoreEntry(lineupId, seq));
        haptics.playTick();
        showSnackbar(isChanged ? t('changes.restored', { seq }) : t('history.alreadyCurrent'));
        onDismiss();
        goBack();
    }

    return (
        <Sheet
            title={t('history.entry', { seq })}
            subtitle={translateChange(t, entry.description)}
            onDismiss={onDismiss}
            footer={
                <Button
                    icon="restore"
                    label={t('history.restore')}
                    disabled={isCurrent}
                    onPress={restoreLineup}
                    style={styles.restoreButton}
                />
            }
        >
            <LineupField lineup={lineup} roster={roster} />
            <View style={styles.slots}>
                {getSlotsWithPitcher(lineup).map((slot) => (
                    <View key={slot.order} style={styles.slot}>
                        <SlotRow lineup={lineup} roster={roster} slot={slot} />
                    </View>
                ))}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    restoreButton: { flex: 1 },
    slots: { marginTop: SPACING.sm },
    slot: { flexDirection: 'row' },
});
