import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { isNameAvailable } from '../../domain/players';
import { teamSchema } from '../../domain/records';
import { selectTeams, useAppSelector } from '../../state';

/** Returns the team name rules, which also reject the name of another team. Pass `currentName` when renaming. */
export function useTeamNameSchema(currentName?: string): z.ZodString {
    const { t } = useTranslation();
    const teams = useAppSelector(selectTeams);
    return teamSchema.shape.name.refine((name) => isNameAvailable(teams, name, currentName), t('teams.nameTaken'));
}
