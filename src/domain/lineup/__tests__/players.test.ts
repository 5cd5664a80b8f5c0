import { findInvariantViolations, formatPlayerLabel, getLineupIssues, getShortNames, refreshSnapshots, resolvePlayer } from '..';
import { buildFullLineup, buildPlayer, buildRoster } from '../../../../test/builders';
import type { Lineup } from '../../records';

describe('resolvePlayer', () => {
    const renamedRoster = [buildPlayer({ id: 'player-6', name: 'Kenji Ota' })];

    it('shows the current name of a roster player', () => {
        expect(resolvePlayer(buildFullLineup(), renamedRoster, 'player-6')).toMatchObject({ name: 'Kenji Ota', isOnRoster: true });
    });

    it('shows the last refreshed name of a deleted player', () => {
        const lineup = refreshSnapshots(buildFullLineup(), renamedRoster);

        expect(resolvePlayer(lineup, [], 'player-6')).toMatchObject({ name: 'Kenji Ota', isOnRoster: false, isGuest: false });
    });
});

describe('getShortNames', () => {
    it.each([
        [
            ['Ken Ota', 'Ichiro'],
            ['Ota', 'Ichiro'],
        ],
        [['Ken Griffey, Jr.'], ['Griffey']],
        [['佐藤　健'], ['佐藤']],
        [
            ['Ken Ota', 'Jun Ota'],
            ['K. Ota', 'J. Ota'],
        ],
        [
            ['佐藤 健太', '佐藤 翔'],
            ['佐藤健', '佐藤翔'],
        ],
        [
            ['Ken Ota', 'Kai Ota'],
            ['Ken Ota', 'Kai Ota'],
        ],
    ])('shortens %j to %j', (names, expectedNames) => {
        expect([...getShortNames(names.map((name) => ({ id: name, name }))).values()]).toEqual(expectedNames);
    });
});

it('labels a player with no number by the full name', () => {
    expect(formatPlayerLabel({ name: 'Kai Ito', jerseyNumber: '' })).toBe('Kai Ito');
});

describe('an invalid lineup', () => {
    const [first, ...others] = buildRoster(8);
    const duplicateLineup = buildFullLineup([first, ...others, first]);
    const { slots } = buildFullLineup();

    it('has a duplicate player among its issues', () => {
        expect(getLineupIssues(duplicateLineup).duplicatePlayerIds).toEqual(['player-1']);
    });

    it.each<[string, Partial<Lineup>]>([
        ['no player repeats', duplicateLineup],
        ['no position other than EH repeats', { dhMode: true }],
        ['order is the slot index plus 1', { slots: [...slots].reverse() }],
        ['positions match outfielderCount', { outfielderCount: 4 }],
        ['each referenced player has a snapshot', { playerSnapshots: {} }],
        ['no absent player is placed before the game', { absentPlayerIds: ['player-1'] }],
    ])('breaks the invariant "%s"', (description, overrides) => {
        expect(findInvariantViolations(buildFullLineup(undefined, overrides))).toContain(`lineup: expected that ${description}`);
    });
});
