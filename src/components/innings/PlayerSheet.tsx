import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { setAttendance } from '../../domain/lineup';
import { MAX_INNING } from '../../domain/records';
import { getAvailability } from '../../domain/rotation/inningGrid';
import { setAvailability } from '../../domain/rotation/planEdits';
import type { ApplyEdit } from '../../hooks/useLineupEdit';
import { SectionHeader, Sheet, ToggleRow } from '../common';
import { describeAvailability } from './availabilityText';
import { BlockedPositionsField } from './BlockedPositionsField';
import { InningPicker } from './InningPicker';
import type { PlanView, PlanViewRow } from './planView';

interface PlayerSheetProps {
    view: PlanView;
    row: PlanViewRow;
    applyEdit: ApplyEdit;
    onDismiss: () => void;
}

function AvailabilityPickers({ view, row: { playerId }, applyEdit }: Omit<PlayerSheetProps, 'onDismiss'>): ReactElement {
    const { t } = useTranslation();
    const { inningCount } = view.grid;
    const { firstInning, lastInning } = getAvailability(view.lineup, playerId);
    return (
        <>
            <InningPicker
                title={t('innings.availability.firstInning')}
                min={1}
                max={inningCount}
                value={firstInning}
                onChange={(inning) =>
                    applyEdit(
                        setAvailability(playerId, {
                            firstInning: inning,
                            lastInning: lastInning < inning ? MAX_INNING : lastInning,
                        })
                    )
                }
            />
            <InningPicker
                title={t('innings.availability.lastInning')}
                min={Math.min(firstInning, inningCount)}
                max={inningCount}
                value={Math.min(lastInning, inningCount)}
                // A player who stays for the last inning also stays for any inning that is added later.
                onChange={(inning) =>
                    applyEdit(setAvailability(playerId, { firstInning, lastInning: inning === inningCount ? MAX_INNING : inning }))
                }
            />
        </>
    );
}

/** When one player can play in this game, and where that player never plays. */
export function PlayerSheet({ view, row, applyEdit, onDismiss }: PlayerSheetProps): ReactElement {
    const { t } = useTranslation();
    const { playerId, player } = row;
    const isAbsent = view.lineup.absentPlayerIds.includes(playerId);

    function handleAbsenceChange(isNowAbsent: boolean): void {
        onDismiss();
        applyEdit(setAttendance({ playerId, isPresent: !isNowAbsent }));
    }

    return (
        <Sheet title={player.name} subtitle={describeAvailability(t, view, playerId)} onDismiss={onDismiss}>
            {!view.isFinished && (
                <>
                    <ToggleRow
                        icon="account-off-outline"
                        title={t(view.lineup.game ? 'innings.availability.out' : 'innings.availability.absent')}
                        isOn={isAbsent}
                        onChange={handleAbsenceChange}
                    />
                    {!isAbsent && <AvailabilityPickers view={view} row={row} applyEdit={applyEdit} />}
                </>
            )}
            {player.isOnRoster && (
                <>
                    <SectionHeader title={t('innings.blocked.title')} />
                    <BlockedPositionsField player={player} />
                </>
            )}
        </Sheet>
    );
}
