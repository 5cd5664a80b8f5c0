import {
    copyLastLineup,
    createLineup,
    duplicateLineup,
    findLastLineup,
    movePlayer,
    setAttendance,
    setDhMode,
    setPositionVacant,
    startGame,
    substitutePlayer,
    updateDetails,
} from '..';
import { buildFullLineup, buildLineup, buildRoster, NOW } from '../../../../test/builders';
import { applyEdits, buildEditContext, formatSlots, runEdit } from '../../../../test/lineupEditing';
import type { Lineup } from '../../records';

const roster = buildRoster(13);
const details = { title: 'Week 2', gameDate: null, opponent: null, competition: null, venue: null };
const playedLineup = applyEdits(buildFullLineup(), [startGame(), substitutePlayer({ order: 4, playerId: 'player-12' })]);

describe('createLineup', () => {
    const createNextLineup = (lineups: Lineup[]) =>
        createLineup({ id: 'new', teamId: 'team-1', details, dhMode: true, lineups, roster, now: NOW });
    const everyoneLineup = buildFullLineup(buildRoster(10), { battingFormat: 'everyone' });

    it("gives a team's first lineup nine empty slots", () => {
        expect(createNextLineup([{ ...everyoneLineup, teamId: 'team-2' }])).toMatchObject({
            dhMode: true,
            slots: buildLineup().slots,
        });
    });

    it('remembers "Everyone bats", with a slot for each player and no DH', () => {
        const lineup = createNextLineup([everyoneLineup, buildLineup({ createdAt: '2026-01-01T00:00:00.000Z' })]);

        expect([lineup.battingFormat, lineup.slots.length, lineup.dhMode]).toEqual(['everyone', 13, false]);
    });
});

describe('duplicateLineup', () => {
    const options = { id: 'copy', title: 'Copy', roster, now: NOW };

    it('copies the starters of a played lineup, with no substitutions', () => {
        expect(duplicateLineup(playedLineup, options)).toMatchObject({
            slots: buildFullLineup().slots,
            substitutions: [],
            game: null,
        });
    });

    it('leaves the spot of a deleted player open', () => {
        expect(formatSlots(duplicateLineup(buildFullLineup(), { ...options, roster: roster.slice(1) }))).toMatch(/^-:P 2:C/);
    });

    it.each([
        [8, ['RF']],
        [9, []],
    ])('gives a roster of %i players the vacant positions %j', (playerCount, expectedPositions) => {
        const source = applyEdits(buildFullLineup(), [
            setAttendance({ playerId: 'player-9', isPresent: false }),
            setPositionVacant({ position: 'RF', isVacant: true }),
        ]);

        expect(duplicateLineup(source, { ...options, roster: buildRoster(playerCount) }).vacantPositions).toEqual(
            expectedPositions
        );
    });

    it('truncates a long title between characters', () => {
        expect(duplicateLineup(buildLineup(), { ...options, title: `${'a'.repeat(59)}𠮷` }).title).toBe('a'.repeat(59));
    });
});

describe('"Use last lineup"', () => {
    it('takes the newest other lineup that has players', () => {
        const lineups = [playedLineup, buildLineup({ id: 'empty', createdAt: '2028-01-01T00:00:00.000Z' })];

        expect(findLastLineup(lineups, { id: 'new', teamId: 'team-1' })).toBe(playedLineup);
    });

    it('copies the starters and leaves the spot of an absent player open', () => {
        const lineup = applyEdits(buildLineup(), [
            setAttendance({ playerId: 'player-6', isPresent: false }),
            copyLastLineup(playedLineup),
        ]);

        expect(formatSlots(lineup)).toBe('1:P 2:C 3:1B 4:2B 5:3B -:SS 7:LF 8:CF 9:RF');
    });

    it('adds the former DH and the reserves to the end of an "Everyone bats" order', () => {
        const dhLineup = applyEdits(buildFullLineup(), [setDhMode(true), movePlayer({ playerId: 'player-10', to: 'DH' })]);

        const { lineup } = runEdit(buildLineup({ battingFormat: 'everyone' }), copyLastLineup(dhLineup));

        expect(formatSlots(lineup)).toBe('1:P 2:C 3:1B 4:2B 5:3B 6:SS 7:LF 8:CF 9:RF 10:EH 11:EH 12:EH 13:EH');
    });

    it('leaves the spot of a player who is no longer on the roster open', () => {
        const { lineup } = runEdit(buildLineup(), copyLastLineup(playedLineup), buildEditContext({ roster: roster.slice(1) }));

        expect(formatSlots(lineup)).toMatch(/^-:P 2:C/);
    });

    it("keeps the new lineup's DH mode", () => {
        const { lineup } = runEdit(buildLineup({ dhMode: true }), copyLastLineup(playedLineup));

        expect([lineup.pitcherPlayerId, lineup.slots[0].position]).toEqual(['player-1', 'DH']);
    });
});

describe('updateDetails', () => {
    it('saves the details and the time of the edit', () => {
        const now = '2027-04-02T00:00:00.000Z';

        expect(runEdit(buildLineup(), updateDetails(details), buildEditContext({ now })).lineup).toMatchObject({
            ...details,
            updatedAt: now,
        });
    });

    it('changes nothing when the details are the same', () => {
        expect(updateDetails(details)(buildLineup(details), buildEditContext())).toEqual({ status: 'unchanged' });
    });
});
