import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_PLANNED_INNING_COUNT } from '../../domain/records';
import { setInningCount } from '../../domain/rotation/planEdits';
import type { ApplyEdit } from '../../hooks/useLineupEdit';
import { useAppTheme } from '../../styles/theme';
import { Icon, JerseyBadge, ListRow, SectionHeader, Sheet } from '../common';
import { describeAvailability } from './availabilityText';
import { InningPicker } from './InningPicker';
import type { PlanView } from './planView';
import { PlayerSheet } from './PlayerSheet';

interface GameSheetProps {
    view: PlanView;
    applyEdit: ApplyEdit;
    onDismiss: () => void;
}

/** The length of the game, and who misses part of it. */
export function GameSheet({ view, applyEdit, onDismiss }: GameSheetProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { currentInning, inningCount } = view.grid;
    const [selectedPlayerId, setSelectedPlayerId] = useState<string | null>(null);
    const selectedRow = view.rows.find(({ playerId }) => playerId === selectedPlayerId);

    if (selectedRow) {
        return <PlayerSheet view={view} row={selectedRow} applyEdit={applyEdit} onDismiss={() => setSelectedPlayerId(null)} />;
    }
    return (
        <Sheet title={t('innings.gameSheet.title')} onDismiss={onDismiss}>
            {currentInning <= MAX_PLANNED_INNING_COUNT && (
                <InningPicker
                    title={t('innings.gameSheet.inningCount')}
                    min={currentInning}
                    max={MAX_PLANNED_INNING_COUNT}
                    value={inningCount}
                    onChange={(count) => applyEdit(setInningCount(count))}
                />
            )}
            <SectionHeader title={t('innings.gameSheet.arrivals')} />
            {view.rows.map(({ playerId, player }) => (
                <ListRow
                    key={playerId}
                    leading={<JerseyBadge jerseyNumber={player.jerseyNumber} />}
                    title={player.name}
                    description={describeAvailability(t, view, playerId)}
                    trailing={<Icon name="chevron-right" color={colors.onSurfaceVariant} />}
                    onPress={() => setSelectedPlayerId(playerId)}
                />
            ))}
        </Sheet>
    );
}
