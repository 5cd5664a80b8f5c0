import { buildFullLineup } from '../../../test/builders';
import { applyEdits } from '../../../test/lineupEditing';
import { buildCaseModel, buildOutputCases, type OutputCase } from '../../../test/outputCases';
import { setAttendance, setDhMode, startGame, startNextInning, substitutePlayer } from '../../domain/lineup';
import { PITCHER_ORDER, type Lineup } from '../../domain/records';
import type { OutputModel } from '../outputModel';

const cases = buildOutputCases('en');

function buildModelWith(outputCase: OutputCase, overrides: Partial<Lineup>): OutputModel {
    return buildCaseModel({ ...outputCase, lineup: { ...outputCase.lineup, ...overrides } });
}

function getNames(rows: { player: { name: string } | null }[]) {
    return rows.map(({ player }) => player?.name ?? null);
}

describe('position labels', () => {
    it.each([
        ['letters', 'DH C 1B 2B 3B SS LF CF RF P'],
        ['numbers', 'DH 2 3 4 5 6 7 8 9 1'],
        ['kanji', 'DH 捕 一 二 三 遊 左 中 右 投'],
    ] as const)('prints %s, and always DH for the designated hitter', (labelStyle, expectedLabels) => {
        const { starterRows } = buildCaseModel(cases.designatedHitter, 'ja', labelStyle);

        expect(starterRows.map(({ positionLabel }) => positionLabel).join(' ')).toBe(expectedLabels);
    });

    it('keeps letters for the two center fielders, who have no number', () => {
        const { spots } = buildCaseModel(cases.twelveInRotation, 'en', 'numbers');

        expect(spots.map(({ positionLabel }) => positionLabel).join(' ')).toBe('1 2 3 4 5 6 7 LCF RCF 9');
    });

    it('applies to the dugout chart', () => {
        const { chart } = buildCaseModel(cases.twelveInRotation, 'en', 'numbers');

        expect(chart.rows[0].cells.map(({ label }) => label).join(' ')).toBe('1 LCF 3 9 5 SIT 7 2 RCF');
    });
});

describe('players', () => {
    it('lists a two-way pitcher both as DH and as pitcher, by the family name alone on the field', () => {
        const { starterRows, spots } = buildCaseModel(cases.twoWayPitcher);

        expect(getNames([starterRows[0], starterRows[9]])).toEqual(['Noah Kim', 'Noah Kim']);
        expect(spots.filter(({ shortName }) => shortName === 'Kim')).toHaveLength(2);
    });

    it('names a deleted player from the snapshot', () => {
        expect(buildCaseModel(cases.deletedPlayer).starterRows[0].player).toMatchObject({ name: 'Noah Kim', jerseyNumber: '18' });
    });

    it('names a guest', () => {
        expect(buildCaseModel(cases.guestAndVacantSpot).currentRows[7].player?.name).toBe('Mia Torres');
    });

    it('has no marker and no label for a spot that is vacant on purpose', () => {
        const { spots, currentRows } = buildCaseModel(cases.guestAndVacantSpot);

        expect(spots.map(({ positionLabel }) => positionLabel)).not.toContain('RF');
        expect(currentRows[8]).toEqual({ order: 9, player: null, positionLabel: '' });
    });

    it('has a blank marker for each open spot', () => {
        expect(getNames(buildCaseModel(cases.empty).spots)).toEqual(Array(9).fill(null));
    });
});

describe('absent players', () => {
    it('leaves them off the bench', () => {
        const { bench } = buildModelWith(cases.nineBatters, { absentPlayerIds: ['player-10'] });

        expect(bench.map(({ name }) => name)).toEqual(['Ivy Lund', 'Rin Sato', 'Ana Diaz']);
    });

    it('leaves a skipped slot blank', () => {
        const { starterRows, currentRows, spots } = buildModelWith(cases.fourSubstitutes, { absentPlayerIds: ['player-2'] });

        expect(getNames([...starterRows, ...currentRows, ...spots])).not.toContain('Sam Okafor');
    });

    it('leaves them out of the dugout chart', () => {
        const { chart } = buildModelWith(cases.twelveInRotation, { absentPlayerIds: ['player-12'] });

        expect(getNames(chart.rows)).not.toContain('Rin Sato');
    });

    it('keeps a starter who completed an inning before leaving', () => {
        const edits = [startGame(), startNextInning(), setAttendance({ playerId: 'player-2', isPresent: false })];

        const { starterRows } = buildModelWith(cases.nineBatters, applyEdits(buildFullLineup(), edits));

        expect(starterRows[1].player?.name).toBe('Sam Okafor');
    });

    it('keeps a starter who was replaced before leaving', () => {
        const { starterRows } = buildModelWith(cases.fourSubstitutes, { absentPlayerIds: ['player-4'] });

        expect(starterRows[3].player?.name).toBe('Jun Mori');
    });
});

describe('a started game', () => {
    it('lists each substitute beside the starter, in order of entry', () => {
        const { player, substitutes } = buildCaseModel(cases.fourSubstitutes).starterRows[3];

        expect(player?.name).toBe('Jun Mori');
        expect(substitutes.map((entry) => [entry.player.name, entry.positionLabel, entry.inning])).toEqual([
            ['Dev Patel', '2B', 2],
            ['Ivy Lund', 'PH', 3],
            ['Rin Sato', '2B', 4],
            ['Ana Diaz', '2B', 5],
        ]);
    });

    it('shows the current players on the field', () => {
        const { spots, phaseLabel } = buildCaseModel(cases.fourSubstitutes);

        expect(spots.find(({ positionLabel }) => positionLabel === '2B')?.shortName).toBe('Diaz');
        expect(phaseLabel).toBe('Lineup, inning 5');
    });

    it('keeps only unused players on the bench', () => {
        expect(buildCaseModel(cases.fourSubstitutes).bench.map(({ name }) => name)).toEqual([
            'Reserve R14',
            'Reserve R15',
            'Reserve R16',
        ]);
    });

    it('lists the relievers after the starting pitcher', () => {
        expect(buildCaseModel(cases.twentyBattersInGame).pitchers.map(({ name }) => name)).toEqual(['Reserve R21', 'Reserve R26']);
    });
});

it('treats a player who came in before the game as the starter', () => {
    const { starterRows } = buildModelWith(cases.fourSubstitutes, { game: null });

    expect(starterRows[3]).toMatchObject({ player: { name: 'Ana Diaz' }, substitutes: [] });
});

it('prints the reliever of a pitcher who stopped batting during the game', () => {
    const edits = [startGame(), setDhMode(true), substitutePlayer({ order: PITCHER_ORDER, playerId: 'player-10' })];

    const { starterRows } = buildModelWith(cases.designatedHitter, applyEdits(buildFullLineup(), edits));

    expect(getNames(starterRows.flatMap(({ substitutes }) => substitutes))).toEqual(['Dev Patel']);
});
