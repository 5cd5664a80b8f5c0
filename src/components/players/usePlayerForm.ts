import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { PLAYER_DEFAULTS, playerSchema, type Player, type Team } from '../../domain/records';
import type { AppThunk, NewPlayer } from '../../state';
import { createTeamChoice, resolveTeamId, teamChoiceSchema } from '../teams/TeamField';

const playerFormSchema = playerSchema
    .pick({ name: true, nameReading: true, jerseyNumber: true, positions: true, bats: true, throws: true, tagIds: true })
    .extend(teamChoiceSchema.shape);

export type PlayerFormValues = z.infer<typeof playerFormSchema>;
export type PlayerForm = UseFormReturn<PlayerFormValues>;

/** Without `player`, the form starts blank. */
export function usePlayerForm(team: Team | undefined, player?: Player): PlayerForm {
    return useForm({
        resolver: zodResolver(playerFormSchema),
        defaultValues: { ...PLAYER_DEFAULTS, name: '', ...player, ...createTeamChoice(team) },
    });
}

/** Converts submitted values to player fields, creating the team if the form names a new one. */
export function resolvePlayerFields({ teamId, teamName, ...fields }: PlayerFormValues): AppThunk<NewPlayer> {
    return (dispatch) => ({ ...fields, teamId: dispatch(resolveTeamId({ teamId, teamName })) });
}
