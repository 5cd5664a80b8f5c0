import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import type { Team } from '../../domain/records';
import { selectLineups, selectRoster, selectTeams, useAppSelector } from '../../state';
import { useAppTheme } from '../../styles/theme';
import { Card, Icon, ListRow } from '../common';
import { FormSection } from '../forms';
import { MovePlayersSheet } from './MovePlayersSheet';
import { NewTeamSheet } from './NewTeamSheet';
import { TeamMenu } from './TeamMenu';
import { useTeamDeletion } from './useTeamDeletion';

type OpenSheet = { kind: 'new' } | { kind: 'menu' | 'move' | 'moveThenDelete'; team: Team };

function TeamRow({ team, onPress }: { team: Team; onPress: () => void }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const playerCount = useAppSelector((state) => selectRoster(state, team.id).length);
    const lineupCount = useAppSelector((state) => selectLineups(state).filter(({ teamId }) => teamId === team.id).length);
    return (
        <>
            <ListRow
                icon="shield-outline"
                title={team.name}
                description={`${t('common.playerCount', { count: playerCount })} · ${t('teams.lineupCount', { count: lineupCount })}`}
                trailing={<Icon name="dots-vertical" color={colors.onSurfaceVariant} />}
                onPress={onPress}
            />
            <Divider />
        </>
    );
}

export function TeamsSection(): ReactElement {
    const { t } = useTranslation();
    const teams = useAppSelector(selectTeams);
    const [sheet, setSheet] = useState<OpenSheet | null>(null);
    const requestDeletion = useTeamDeletion((team) => setSheet({ kind: 'moveThenDelete', team }));
    const closeSheet = (): void => setSheet(null);

    return (
        <FormSection title={t('teams.teams')} hint={teams.length === 0 ? t('teams.noTeams') : undefined}>
            <Card>
                {teams.map((team) => (
                    <TeamRow key={team.id} team={team} onPress={() => setSheet({ kind: 'menu', team })} />
                ))}
                <ListRow icon="plus" title={t('teams.new')} onPress={() => setSheet({ kind: 'new' })} />
            </Card>
            {sheet?.kind === 'new' && <NewTeamSheet onDismiss={closeSheet} />}
            {sheet?.kind === 'menu' && (
                <TeamMenu
                    team={sheet.team}
                    onMovePlayers={() => setSheet({ kind: 'move', team: sheet.team })}
                    onDelete={() => requestDeletion(sheet.team)}
                    onDismiss={closeSheet}
                />
            )}
            {sheet?.kind === 'move' && <MovePlayersSheet sourceTeam={sheet.team} onDismiss={closeSheet} />}
            {sheet?.kind === 'moveThenDelete' && (
                <MovePlayersSheet sourceTeam={sheet.team} onMoved={() => requestDeletion(sheet.team)} onDismiss={closeSheet} />
            )}
        </FormSection>
    );
}
