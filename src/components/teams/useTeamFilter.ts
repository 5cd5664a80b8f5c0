import { useState } from 'react';

import type { Team } from '../../domain/records';

/** Returns the team that a list is filtered by, and its setter. The filter is off once that team is deleted or is the only one. */
export function useTeamFilter(teams: Team[]): [Team | undefined, (teamId: string | null) => void] {
    const [teamId, setTeamId] = useState<string | null>(null);
    return [teams.length > 1 ? teams.find(({ id }) => id === teamId) : undefined, setTeamId];
}
