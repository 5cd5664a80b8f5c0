import { commitLineupEdit, previewLineupEdit, selectHistory, selectLineup, type AppStore } from '..';
import { buildFullLineup, buildRoster, buildTag, buildTeam } from '../../../test/builders';
import { createSeededStorage, type StorageSeed } from '../../../test/createSeededStorage';
import type { FakeAsyncStorage } from '../../../test/fakes/asyncStorage';
import { openStore } from '../../../test/openStore';
import type { Lineup } from '../../domain/records';

export const LINEUP_ID = 'lineup-1';

/** One team of 13 players, the first two tagged, and one full lineup titled "Edit 0". */
export function buildSeed(): Required<Omit<StorageSeed, 'shares' | 'settings'>> {
    return {
        teams: [buildTeam()],
        tags: [buildTag()],
        players: buildRoster(13).map((player, index) => ({ ...player, tagIds: index < 2 ? ['tag-1'] : [] })),
        lineups: [buildFullLineup(buildRoster(9), { title: 'Edit 0' })],
    };
}

export async function openSeededStore(overrides: StorageSeed = {}): Promise<{ store: AppStore; storage: FakeAsyncStorage }> {
    const storage = createSeededStorage({ ...buildSeed(), ...overrides });
    return { store: await openStore(storage), storage };
}

export function editLineup(store: AppStore, changes: Partial<Lineup>, lineupId = LINEUP_ID): void {
    const result = store.dispatch(
        previewLineupEdit(lineupId, (lineup) => ({
            status: 'applied',
            lineup: { ...lineup, ...changes },
            description: { key: 'edited', params: {} },
            warnings: [],
        }))
    );
    if (result.status === 'applied') {
        store.dispatch(commitLineupEdit(result));
    }
}

/** Sets the title to "Edit n" for each n from `first` to `last`. */
export function editTitles(store: AppStore, first: number, last: number): void {
    for (let editNumber = first; editNumber <= last; editNumber += 1) {
        editLineup(store, { title: `Edit ${editNumber}` });
    }
}

export function getTitle(store: AppStore): string | undefined {
    return selectLineup(store.getState(), LINEUP_ID)?.title;
}

/** Oldest first. */
export function getEntryTitles(store: AppStore): string[] {
    return selectHistory(store.getState(), LINEUP_ID)
        .entries.map(({ snapshot }) => snapshot.title)
        .reverse();
}
