import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { selectTeams, useAppSelector } from '../../state';
import { ListRow, Sheet, ToggleRow } from '../common';
import { NewTeamSheet } from '../teams/NewTeamSheet';

interface TargetTeamSheetProps {
    teamId: string | null;
    onChange: (teamId: string) => void;
    onDismiss: () => void;
}

/** Chooses the team that the players join. With no teams, it opens as the form for a new one. */
export function TargetTeamSheet({ teamId, onChange, onDismiss }: TargetTeamSheetProps): ReactElement {
    const { t } = useTranslation();
    const teams = useAppSelector(selectTeams);
    const [isCreating, setIsCreating] = useState(teams.length === 0);
    if (isCreating) {
        return <NewTeamSheet onCreated={({ id }) => onChange(id)} onDismiss={onDismiss} />;
    }

    const title = t('rosterImport.review.chooseTeam');
    return (
        <Sheet title={title} onDismiss={onDismiss}>
            <View role="radiogroup" aria-label={title}>
                {teams.map(({ id, name }) => (
                    <ToggleRow
                        key={id}
                        role="radio"
                        icon="shield-outline"
                        title={name}
                        isOn={id === teamId}
                        onChange={() => {
                            onChange(id);
                            onDismiss();
                        }}
                    />
                ))}
            </View>
            <ListRow icon="plus" title={t('teams.new')} onPress={() => setIsCreating(true)} />
        </Sheet>
    );
}
