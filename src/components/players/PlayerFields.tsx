import type { ReactElement } from 'react';
import { Controller, FormProvider, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findPlayerByNumber } from '../../domain/players';
import { MAX_NAME_LENGTH, playerSchema, type Player } from '../../domain/records';
import { selectRoster, selectTeams, useAppSelector } from '../../state';
import { SPACING } from '../../styles/metrics';
import { Banner, SegmentedControl, TextField } from '../common';
import { FormSection, MoreDetails } from '../forms';
import { TeamField } from '../teams/TeamField';
import { PositionsField } from './PositionsField';
import { TagsField } from './TagsField';
import type { PlayerForm } from './usePlayerForm';

interface PlayerFieldsProps {
    form: PlayerForm;
    /** The stored record; undefined for a new player. */
    player?: Player;
}

function RepeatedNumberWarning({ form: { control }, player }: PlayerFieldsProps): ReactElement | null {
    const { t } = useTranslation();
    const [teamId, jerseyNumber] = useWatch({ control, name: ['teamId', 'jerseyNumber'] });
    const roster = useAppSelector((state) => (teamId === null ? undefined : selectRoster(state, teamId)));
    const teammates = roster?.filter(({ id }) => id !== player?.id) ?? [];
    const teammate = findPlayerByNumber(teammates, jerseyNumber);
    if (!teammate) {
        return null;
    }
    return (
        <Banner
            role="alert"
            tone="warning"
            message={t('players.form.repeatedNumber', { name: teammate.name, number: teammate.jerseyNumber })}
        />
    );
}

function HandField({ form: { control }, name }: { form: PlayerForm; name: 'bats' | 'throws' }): ReactElement {
    const { t } = useTranslation();
    const label = t(`players.form.${name}`);
    const hands = [null, ...playerSchema.shape[name].unwrap().options];
    const options = hands.map((hand) => ({ value: hand, label: t(`players.form.hands.${hand ?? 'none'}`) }));
    return (
        <FormSection title={label}>
            <Controller
                control={control}
                name={name}
                render={({ field }) => (
                    <SegmentedControl label={label} options={options} value={field.value} onChange={field.onChange} />
                )}
            />
        </FormSection>
    );
}

export function PlayerFields({ form, player }: PlayerFieldsProps): ReactElement {
    const { t } = useTranslation();
    const teams = useAppSelector(selectTeams);
    const { control } = form;
    const { errors } = useFormState({ control, name: 'nameReading' });

    return (
        <FormProvider {...form}>
            <View style={styles.identity}>
                <TextField
                    control={control}
                    name="name"
                    label={t('players.form.name')}
                    lengthLimit={MAX_NAME_LENGTH}
                    autoFocus={!player}
                    autoCapitalize="words"
                    returnKeyType="next"
                    submitBehavior="submit"
                    onSubmitEditing={() => form.setFocus('jerseyNumber')}
                    style={styles.name}
                />
                <TextField
                    control={control}
                    name="jerseyNumber"
                    label={t('players.form.number')}
                    inputMode="numeric"
                    style={styles.number}
                />
            </View>
            <RepeatedNumberWarning form={form} player={player} />
            <Controller
                control={control}
                name="positions"
                render={({ field }) => <PositionsField positions={field.value} onChange={field.onChange} />}
            />
            <TeamField teams={teams} />
            <Controller
                control={control}
                name="tagIds"
                render={({ field }) => <TagsField tagIds={field.value} onChange={field.onChange} />}
            />
            <HandField form={form} name="bats" />
            <HandField form={form} name="throws" />
            <MoreDetails isInitiallyExpanded={Boolean(player?.nameReading)} hasError={Boolean(errors.nameReading)}>
                <TextField
                    control={control}
                    name="nameReading"
                    label={t('players.form.nameReading')}
                    lengthLimit={MAX_NAME_LENGTH}
                />
            </MoreDetails>
        </FormProvider>
    );
}

const styles = StyleSheet.create({
    identity: { flexDirection: 'row', gap: SPACING.md },
    name: { flex: 1 },
    number: { width: 118 },
});
