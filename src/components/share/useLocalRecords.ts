import { createSelector } from '@reduxjs/toolkit';

import type { SharePayload } from '../../domain/share';
import { selectLineups, selectPlayers, selectTags, selectTeams, useAppSelector } from '../../state';

const selectRecords = createSelector(
    [selectTeams, selectTags, selectPlayers, selectLineups],
    (teams, tags, players, lineups): SharePayload => ({ teams, tags, players, lineups })
);

export function useLocalRecords(): SharePayload {
    return useAppSelector(selectRecords);
}
