import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { getInningLineup } from '../../domain/rotation/inningGrid';
import { SPACING } from '../../styles/metrics';
import { Button, Sheet } from '../common';
import { LineupField } from '../field/LineupField';
import type { PlanView } from './planView';

function getInningStatus({ lineup, grid }: PlanView, inning: number): 'played' | 'inProgress' | 'planned' {
    if (inning <= grid.completedInningCount) {
        return 'played';
    }
    return inning === lineup.game?.inning ? 'inProgress' : 'planned';
}

interface InningSheetProps {
    view: PlanView;
    initialInning: number;
    onDismiss: () => void;
}

/** Shows one inning's defense on the field. */
export function InningSheet({ view, initialInning, onDismiss }: InningSheetProps): ReactElement {
    const { t } = useTranslation();
    const [inning, setInning] = useState(initialInning);
    const sittingNames = view.rows.filter(({ cells }) => cells[inning - 1] === 'sitting').map(({ shortName }) => shortName);
    const footer = (
        <>
            <Button
                variant="outlined"
                label={t('innings.inningSheet.previous')}
                disabled={inning === 1}
                onPress={() => setInning(inning - 1)}
                style={styles.button}
            />
            <Button
                variant="outlined"
                label={t('innings.inningSheet.next')}
                disabled={inning === view.grid.inningCount}
                onPress={() => setInning(inning + 1)}
                style={styles.button}
            />
        </>
    );

    return (
        <Sheet
            title={t('innings.inning', { inning })}
            subtitle={t(`innings.inningSheet.${getInningStatus(view, inning)}`)}
            footer={footer}
            onDismiss={onDismiss}
        >
            <LineupField lineup={getInningLineup(view.lineup, inning)} roster={view.roster} />
            {sittingNames.length > 0 && (
                <Text variant="bodyLarge" style={styles.sitting}>
                    {t('innings.inningSheet.sitting', { players: sittingNames.join(t('common.listSeparator')) })}
                </Text>
            )}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    button: { flex: 1 },
    sitting: { paddingTop: SPACING.md },
});
