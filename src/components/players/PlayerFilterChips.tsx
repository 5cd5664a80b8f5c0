import { memo, type ReactElement } from 'react';

import type { Tag, Team } from '../../domain/records';
import { ChipScroller } from '../common';
import { TagChips } from '../teams/TagChips';
import { TeamFilterChips } from '../teams/TeamFilterChips';

interface PlayerFilterChipsProps {
    teams: Team[];
    tags: Tag[];
    /** Null for all teams. */
    teamId: string | null;
    tagIds: string[];
    onChangeTeam: (teamId: string | null) => void;
    onChangeTags: (tagIds: string[]) => void;
}

/** Memoized, so that a search keystroke does not render a chip for each team and tag. */
export const PlayerFilterChips = memo(function PlayerFilterChips({
    teams,
    tags,
    teamId,
    tagIds,
    onChangeTeam,
    onChangeTags,
}: PlayerFilterChipsProps): ReactElement {
    return (
        <ChipScroller>
            {teams.length > 1 && <TeamFilterChips teams={teams} teamId={teamId} onChange={onChangeTeam} />}
            <TagChips tags={tags} tagIds={tagIds} onChange={onChangeTags} />
        </ChipScroller>
    );
});
