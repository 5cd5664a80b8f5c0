import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findByName } from '../../domain/players';
import { MAX_NAME_LENGTH, teamSchema, type Team } from '../../domain/records';
import { createTeam, selectTeams, useAppDispatch, useAppSelector, type AppThunk } from '../../state';
import { SPACING } from '../../styles/metrics';
import { Button } from './Button';
import { Chip, ChipGroup } from './Chip';
import { TextField } from './TextField';

const newTeamSchema = teamSchema.pick({ name: true });

/** Returns the id of the team named `name`, creating that team if there is none. */
export function findOrCreateTeamId(name: string): AppThunk<string> {
    return (dispatch, getState) => (findByName(selectTeams(getState()), name) ?? dispatch(createTeam(name))).id;
}

interface TeamChipsProps {
    teams: Team[];
    teamId: string | null;
    isCreating: boolean;
    onSelect: (team: Team) => void;
    onCreate: () => void;
}

/** One radio chip for each team, and one for a new team. */
export function TeamChips({ teams, teamId, isCreating, onSelect, onCreate }: TeamChipsProps): ReactElement {
    const { t } = useTranslation();
    return (
        <ChipGroup>
            {teams.map((team) => (
                <Chip
                    key={team.id}
                    role="radio"
                    label={team.name}
                    isSelected={!isCreating && team.id === teamId}
                    onPress={() => onSelect(team)}
                />
            ))}
            <Chip
                role="radio"
                icon="plus"
                label={t('common.teamPicker.newTeam')}
                isSelected={isCreating}
                onPress={() => !isCreating && onCreate()}
            />
        </ChipGroup>
    );
}

interface TeamPickerProps {
    teamId: string | null;
    onChange: (teamId: string) => void;
}

/** Chooses a team, or creates one at once. Inside a form, use `TeamField`, which needs no "Add team" button. */
export function TeamPicker({ teamId, onChange }: TeamPickerProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const teams = useAppSelector(selectTeams);
    const [isCreating, setIsCreating] = useState(false);
    const { control, handleSubmit, reset } = useForm({ resolver: zodResolver(newTeamSchema), defaultValues: { name: '' } });

    function chooseTeam(chosenTeamId: string): void {
        setIsCreating(false);
        reset();
        onChange(chosenTeamId);
    }

    const submitTeam = handleSubmit(({ name }) => chooseTeam(dispatch(findOrCreateTeamId(name))));

    return (
        <View style={styles.picker}>
            {teams.length > 0 && (
                <TeamChips
                    teams={teams}
                    teamId={teamId}
                    isCreating={isCreating}
                    onSelect={({ id }) => chooseTeam(id)}
                    onCreate={() => setIsCreating(true)}
                />
            )}
            {(isCreating || teams.length === 0) && (
                <View style={styles.newTeam}>
                    <TextField
                        control={control}
                        name="name"
                        label={t('common.teamPicker.teamName')}
                        lengthLimit={MAX_NAME_LENGTH}
                        autoFocus={isCreating}
                        autoCapitalize="words"
                        returnKeyType="done"
                        onSubmitEditing={() => submitTeam()}
                        style={styles.name}
                    />
                    <Button
                        variant="outlined"
                        label={t('common.teamPicker.add')}
                        onPress={() => submitTeam()}
                        style={styles.addButton}
                    />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    picker: { gap: SPACING.xs },
    newTeam: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
    name: { flex: 1 },
    addButton: { marginTop: SPACING.xs },
});
