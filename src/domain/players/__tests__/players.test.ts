import fc from 'fast-check';

import { buildPlayer, buildRoster, buildTeam } from '../../../../test/builders';
import type { Player } from '../../records';
import { findPlayerByNumber, isNameAvailable } from '../duplicates';
import { createPlayerIndex, filterPlayers, type PlayerFilter } from '../search';

const PLAYERS = [
    buildPlayer({ name: 'Ken Ota', jerseyNumber: '7', tagIds: ['pitchers'] }),
    buildPlayer({ name: 'José Peña', jerseyNumber: '17', tagIds: ['pitchers', 'lefties'] }),
    buildPlayer({ name: "Liam O'Neil", jerseyNumber: '70', teamId: 'team-2' }),
    buildPlayer({ name: '太田 健', nameReading: 'おおた けん' }),
];

function searchNames(filter: Partial<PlayerFilter>, players: Player[] = PLAYERS) {
    return filterPlayers(createPlayerIndex(players), { query: '', teamId: null, tagIds: [], ...filter }).map(({ name }) => name);
}

describe('filterPlayers', () => {
    it.each([
        ['case', 'KEN', 'Ken Ota'],
        ['accents', 'jose pena', 'José Peña'],
        ['character width', 'ＯＴＡ', 'Ken Ota'],
        ['word order', 'ota ken', 'Ken Ota'],
        ['the apostrophe style', 'o’neil', "Liam O'Neil"],
        ['a missing space', '太田健', '太田 健'],
        ['an ideographic space', '健　太田', '太田 健'],
        ['the kana script of the reading', 'ｵｵﾀ', '太田 健'],
    ])('ignores %s', (_difference, query, expectedName) => {
        expect(searchNames({ query })).toEqual([expectedName]);
    });

    it.each(['7', '#7', '７'])('matches %s as a prefix of the jersey number', (query) => {
        expect(searchNames({ query })).toEqual(['Ken Ota', "Liam O'Neil"]);
    });

    it('requires every word of the query to match', () => {
        expect(searchNames({ query: 'ken 17' })).toEqual([]);
    });

    it('treats regular expression syntax as text', () => {
        expect(searchNames({ query: '(.*' })).toEqual([]);
    });

    it('returns every player for a blank query', () => {
        expect(searchNames({ query: '  ' })).toHaveLength(PLAYERS.length);
    });

    it('filters by team', () => {
        expect(searchNames({ teamId: 'team-2' })).toEqual(["Liam O'Neil"]);
    });

    it('requires every selected tag', () => {
        expect(searchNames({ tagIds: ['pitchers', 'lefties'] })).toEqual(['José Peña']);
    });

    it('finds any player by their own name', () => {
        fc.assert(
            fc.property(fc.string({ unit: 'grapheme', minLength: 1, maxLength: 20 }), (name) => {
                expect(searchNames({ query: name }, [buildPlayer({ name })])).toEqual([name]);
            }),
            { seed: 1, numRuns: 500 }
        );
    });
});

describe('findPlayerByNumber', () => {
    it('normalizes full-width digits', () => {
        expect(findPlayerByNumber(buildRoster(9), '１８')?.name).toBe('Noah Kim');
    });

    it('distinguishes 0 from 00', () => {
        expect(findPlayerByNumber([buildPlayer({ jerseyNumber: '00' })], '0')).toBeUndefined();
    });

    it('does not match two blank numbers', () => {
        expect(findPlayerByNumber([buildPlayer({ jerseyNumber: '' })], '')).toBeUndefined();
    });
});

describe('isNameAvailable', () => {
    it('rejects a name that differs only in case', () => {
        expect(isNameAvailable([buildTeam({ name: 'Hawks' })], 'hawks')).toBe(false);
    });

    it('accepts the current name when another record has it too', () => {
        expect(isNameAvailable([buildTeam(), buildTeam({ id: 'team-2' })], 'Hawks', 'Hawks')).toBe(true);
    });
});
