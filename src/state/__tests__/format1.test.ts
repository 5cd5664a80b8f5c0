import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
    loadHistory,
    selectActiveShares,
    selectHistory,
    selectLineup,
    selectLineups,
    selectPlayers,
    selectSettings,
    selectStorageStatus,
    selectTags,
    selectTeams,
    undoEdit,
} from '..';
import { FakeAsyncStorage } from '../../../test/fakes/asyncStorage';
import { openStore } from '../../../test/openStore';

// The fixture is what the app wrote in format 1, one [key, value] pair per line. Never regenerate it.
const PAIRS = readFileSync(path.join(__dirname, '../../../test/fixtures/format-1/storage.jsonl'), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

function openFixture() {
    return openStore(new FakeAsyncStorage(PAIRS.map(([key, value]) => [key, JSON.stringify(value)])));
}

function getFixtureData(keyPrefix: string) {
    return PAIRS.filter(([key]) => key.startsWith(keyPrefix)).map(([, value]) => value.data);
}

function sortById<Item extends { id: string }>(items: Item[]): Item[] {
    return [...items].sort((first, second) => (first.id < second.id ? -1 : 1));
}

it('opens every record with every field', async () => {
    const state = (await openFixture()).getState();

    expect(selectStorageStatus(state)).toMatchObject({ unreadableCount: 0, newerFormatCount: 0 });
    expect([selectSettings(state)]).toMatchObject(getFixtureData('settings/'));
    expect(selectTeams(state)).toMatchObject(getFixtureData('team/'));
    expect(selectTags(state)).toMatchObject(getFixtureData('tag/'));
    expect(selectActiveShares(state)).toMatchObject(getFixtureData('share/'));
    expect(sortById(selectPlayers(state))).toMatchObject(sortById(getFixtureData('player/')));
    expect(sortById(selectLineups(state))).toMatchObject(sortById(getFixtureData('lineup/').map(({ lineup }) => lineup)));
});

it.each(['game', 'plan'])('opens every history entry of the lineup "%s"', async (lineupId) => {
    const store = await openFixture();

    await store.dispatch(loadHistory(lineupId));

    const entries = getFixtureData(`history/${lineupId}/`).flat().reverse();
    expect(selectHistory(store.getState(), lineupId)).toMatchObject({ status: 'ready', entries });
});

it('opens a game in progress with its guest and substitutions', async () => {
    expect(selectLineup((await openFixture()).getState(), 'game')).toMatchObject({
        game: { inning: 2 },
        guestPlayerIds: ['guest-1'],
        substitutions: [{ inPlayerId: 'player-10' }, { inPlayerId: 'guest-1', kind: 'pinchHitter' }],
    });
});

it('undoes the last edit of a lineup that has an inning plan', async () => {
    const store = await openFixture();
    await store.dispatch(loadHistory('plan'));

    store.dispatch(undoEdit('plan'));

    expect(selectLineup(store.getState(), 'plan')).toMatchObject({
        outfielderCount: 3,
        inningPlan: { locks: [{ inning: 2, playerId: 'player-10' }] },
    });
});
