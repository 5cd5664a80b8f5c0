import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Team } from '../../domain/records';
import { Chip } from '../common';

interface TeamFilterChipsProps {
    teams: Team[];
    /** Null for all teams. */
    teamId: string | null;
    onChange: (teamId: string | null) => void;
}

export function TeamFilterChips({ teams, teamId, onChange }: TeamFilterChipsProps): ReactElement {
    const { t } = useTranslation();
    return (
        <>
            <Chip role="radio" label={t('teams.allTeams')} isSelected={teamId === null} onPress={() => onChange(null)} />
            {teams.map(({ id, name }) => (
                <Chip key={id} role="radio" label={name} isSelected={id === teamId} onPress={() => onChange(id)} />
            ))}
        </>
    );
}
