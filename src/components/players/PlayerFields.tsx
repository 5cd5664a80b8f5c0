import type { ReactElement } from 'react';
import { Controller, FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { findPlayerByNumber } from '../../domain/players';
import { MAX_NAME_LENGTH, type Player } from '../../domain/records';
import { selectRoster, selectTeams, useAppSelector } from '../../state';
import { Banner, TextField } from '../common';
import { TeamField } from '../teams/TeamField';
import { HandField } from './HandField';
import { NameAndNumberFields } from './NameAndNumberFields';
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

export function PlayerFields({ form, player }: PlayerFieldsProps): ReactElement {
    const { t } = useTranslation();
    const teams = useAppSelector(selectTeams);
    const { control } = form;

    return (
        <FormProvider {...form}>
            <NameAndNumberFields autoFocus={!player} />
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
            <HandField name="bats" />
            <HandField name="throws" />
            <TextField control={control} name="nameReading" label={t('players.form.nameReading')} lengthLimit={MAX_NAME_LENGTH} />
        </FormProvider>
    );
}
