import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPlayerLabel, resolvePlayer } from '../../domain/lineup';
import { PITCHER_ORDER, type Substitution } from '../../domain/records';
import { Banner, JerseyBadge, ListRow, PositionBadge, SectionHeader, Sheet } from '../common';
import type { EditorContext } from '../editor/editorContext';

export function SubstitutionLogSheet({ editor: { lineup, roster, setSheet } }: { editor: EditorContext }): ReactElement {
    const { t } = useTranslation();
    const { substitutions } = lineup;

    function renderSubstitution(
        { order, inPlayerId, outPlayerId, kind, position, inning }: Substitution,
        index: number
    ): ReactElement {
        const { name, jerseyNumber } = resolvePlayer(lineup, roster, inPlayerId);
        const isFirstOfInning = index === 0 || substitutions[index - 1].inning !== inning;
        const details = [
            t('editor.substituteFor', { player: getPlayerLabel(lineup, roster, outPlayerId) }),
            order !== PITCHER_ORDER && t('editor.battingOrder', { order }),
            kind !== 'substitute' && t(`gameDay.changes.${kind}`),
        ];
        return (
            <Fragment key={index}>
                {isFirstOfInning && (
                    <SectionHeader title={inning === null ? t('gameDay.log.beforeGame') : t('gameDay.game.inning', { inning })} />
                )}
                <ListRow
                    accessible
                    title={name}
                    description={details.filter(Boolean).join(' · ')}
                    leading={<JerseyBadge jerseyNumber={jerseyNumber} />}
                    trailing={kind === 'substitute' && position && <PositionBadge position={position} />}
                />
            </Fragment>
        );
    }

    return (
        <Sheet title={t('gameDay.log.title')} onDismiss={() => setSheet(null)}>
            {substitutions.length === 0 && <Banner tone="neutral" icon="swap-horizontal" message={t('gameDay.log.empty')} />}
            {substitutions.map(renderSubstitution)}
        </Sheet>
    );
}
