import { planImport, resolveAllConflicts, type SharePayload } from '..';
import { buildFullLineup, buildLineup, buildPlayer, buildRoster, buildTag, buildTeam } from '../../../../test/builders';
import { getBatterIds } from '../../lineup';
import type { Lineup, Player } from '../../records';
import { buildRecords, importPayload, mergeRecords, NO_RECORDS } from './helpers';

const LATER = '2027-04-08T09:00:00.000Z';
/** The receiving device after its first import of `buildRecords()`. */
const LOCAL = importPayload(buildRecords());

function keepBoth(...ids: string[]) {
    return new Map(ids.map((id) => [id, 'keepBoth' as const]));
}

function buildTeamRecords(players: Player[], lineups: Lineup[] = []): SharePayload {
    return { teams: [buildTeam()], tags: [], players, lineups };
}

describe('a weekly re-import', () => {
    it('adds nothing when nothing changed', () => {
        expect(importPayload(buildRecords(), LOCAL)).toEqual(NO_RECORDS);
    });

    it('adds a lineup with the same title and another date, on the existing team and players', () => {
        const added = importPayload(buildRecords({ lineups: [buildFullLineup(undefined, { gameDate: '2027-04-17' })] }), LOCAL);

        expect(added).toMatchObject({ ...NO_RECORDS, lineups: [{ title: 'Spring opener', teamId: LOCAL.teams[0].id }] });
        expect(getBatterIds(added.lineups[0])).toEqual(getBatterIds(LOCAL.lineups[0]));
    });

    it('adds a new player to the existing team, with the existing tag', () => {
        const added = importPayload(buildRecords({ players: buildRoster(11, { tagIds: ['tag-1'] }) }), LOCAL);

        expect(added.players).toMatchObject([{ name: 'Ivy Lund', teamId: LOCAL.teams[0].id, tagIds: [LOCAL.tags[0].id] }]);
    });

    it('keeps both versions of a lineup that the sender has edited', () => {
        const added = importPayload(buildRecords({ lineups: [buildLineup({ updatedAt: LATER })] }), LOCAL);

        expect(added.lineups).toMatchObject([{ title: 'Spring opener (2)' }]);
    });

    it('does not add that edited version a second time', () => {
        const payload = buildRecords({ lineups: [buildLineup({ updatedAt: LATER })] });

        expect(importPayload(payload, mergeRecords(LOCAL, importPayload(payload, LOCAL)))).toEqual(NO_RECORDS);
    });

    it('skips a lineup that the receiver has edited since', () => {
        const localRecords = { ...LOCAL, lineups: [{ ...LOCAL.lineups[0], updatedAt: LATER }] };

        expect(importPayload(buildRecords(), localRecords)).toEqual(NO_RECORDS);
    });

    it('keeps both of two lineups that each coach made separately', () => {
        const localRecords = { ...LOCAL, lineups: [{ ...LOCAL.lineups[0], createdAt: LATER, updatedAt: LATER }] };

        expect(importPayload(buildRecords(), localRecords).lineups).toHaveLength(1);
    });

    it('shows the local number of a skipped player in the new lineup', () => {
        const players = buildRoster(9, { jerseyNumber: '99' });

        const [lineup] = importPayload(buildTeamRecords(players, [buildFullLineup(players, { title: 'Final' })]), LOCAL).lineups;

        expect(lineup.playerSnapshots).toEqual(LOCAL.lineups[0].playerSnapshots);
    });
});

describe('matching names', () => {
    it('ignores case, width and spaces', () => {
        const payload = { ...NO_RECORDS, teams: [buildTeam({ name: 'ＨＡＷＫＳ' })], players: [buildPlayer({ name: 'kenota' })] };

        expect(importPayload(payload, LOCAL)).toEqual(NO_RECORDS);
    });

    it('does not match a player of another team', () => {
        const payload = { ...NO_RECORDS, teams: [buildTeam({ name: 'Dockers' })], players: [buildPlayer()] };

        expect(importPayload(payload, LOCAL).players).toMatchObject([{ name: 'Ken Ota' }]);
    });

    it('matches only the namesake with the same number, and adds the other', () => {
        const namesakes = [buildPlayer({ id: 'first', jerseyNumber: '30' }), buildPlayer({ id: 'second', jerseyNumber: '7' })];

        expect(importPayload(buildTeamRecords(namesakes), LOCAL).players).toMatchObject([{ name: 'Ken Ota', jerseyNumber: '30' }]);
    });

    it('never puts one existing player in two slots', () => {
        const namesakes = buildRoster(9, { name: 'Ken Ota', jerseyNumber: '7' });

        const added = importPayload(buildTeamRecords(namesakes, [buildFullLineup(namesakes, { title: 'Final' })]), LOCAL);

        expect(added.players).toHaveLength(8);
        expect(new Set(getBatterIds(added.lineups[0])).size).toBe(9);
    });

    it('pairs the games of a doubleheader by creation time', () => {
        const [first, second] = [buildLineup(), buildLineup({ id: 'lineup-2', createdAt: LATER, updatedAt: LATER })];

        const plan = planImport(buildTeamRecords([], [first, second]), buildTeamRecords([], [second]), new Map());

        expect(plan.lineups.map(({ conflict }) => conflict?.existingRecord)).toEqual([undefined, second]);
    });
});

describe('keep both', () => {
    it('gives a team that is kept twice its whole roster and lineup under their own names', () => {
        const added = importPayload(buildRecords(), LOCAL, keepBoth('team-1'));

        expect(added.teams).toMatchObject([{ name: 'Hawks (2)' }]);
        expect(added.players.map(({ name }) => name)).toEqual(LOCAL.players.map(({ name }) => name));
        expect(added.lineups).toMatchObject([{ title: 'Spring opener', teamId: added.teams[0].id }]);
    });

    it('takes the next number that neither device uses', () => {
        const localRecords = { ...NO_RECORDS, tags: [buildTag(), buildTag({ id: 'tag-2', name: 'Pitchers (2)' })] };
        const payload = { ...NO_RECORDS, tags: [buildTag(), buildTag({ id: 'tag-3', name: 'Pitchers (3)' })] };

        const added = importPayload(payload, localRecords, keepBoth('tag-1'));

        expect(added.tags.map(({ name }) => name)).toEqual(['Pitchers (4)', 'Pitchers (3)']);
    });

    it.each([
        ['x'.repeat(20), `${'x'.repeat(16)} (2)`],
        [`x${'𠮷'.repeat(9)}`, `x${'𠮷'.repeat(7)} (2)`],
    ])('shortens %s to fit its number', (name, expectedName) => {
        const records = { ...NO_RECORDS, tags: [buildTag({ name })] };

        expect(importPayload(records, records, resolveAllConflicts(records, 'keepBoth')).tags[0].name).toBe(expectedName);
    });

    it('numbers a player who has the same name and jersey number', () => {
        expect(importPayload(buildRecords(), LOCAL, keepBoth('player-6')).players).toMatchObject([{ name: 'Ken Ota(2)' }]);
    });

    it('keeps the name of a player whose jersey number differs', () => {
        const payload = buildTeamRecords([buildPlayer({ jerseyNumber: '30' })]);

        expect(importPayload(payload, LOCAL, keepBoth('player-1')).players).toMatchObject([{ name: 'Ken Ota' }]);
    });
});

it('gives a deleted player one new id across lineups, and keeps the name', () => {
    const lineups = [buildFullLineup(), buildFullLineup(undefined, { id: 'lineup-2', title: 'Final' })];

    const added = importPayload(buildTeamRecords(buildRoster(8), lineups));

    const [firstId, secondId] = added.lineups.map((lineup) => getBatterIds(lineup)[8]);
    expect(firstId).toBe(secondId);
    expect(firstId).not.toBe('player-9');
    expect(added.lineups[0].playerSnapshots[firstId].name).toBe('Max Weller');
});
