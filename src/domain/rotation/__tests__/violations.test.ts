import { buildPlayer } from '../../../../test/builders';
import { TEAM_DEFAULTS, type RotationRules } from '../../records';
import type { InningCell, InningGrid, InningGridRow } from '../inningGrid';
import { reviewPlan } from '../violations';

const NO_RULES: RotationRules = {
    benchOrder: false,
    consecutiveBench: false,
    infieldByFourthInning: false,
    outfieldMinimum: false,
    maxPitcherInnings: null,
    pitcherReturn: false,
    pitchAfterCatching: false,
    pitcherCatcherBan: false,
};
const CELLS_BY_SYMBOL: Record<string, InningCell> = { '-': 'sitting', x: 'absent', '?': 'unplanned' };

/** Builds players a, b, ... from rows such as "P - x ?", where the symbols are those of `CELLS_BY_SYMBOL`. */
function buildGrid(rowTexts: string[], batteryAppearances: InningGridRow['batteryAppearances'] = []): InningGrid {
    const rows = rowTexts.map((text, index) => ({
        playerId: 'abc'[index],
        order: index + 1,
        cells: text.split(' ').map((symbol) => CELLS_BY_SYMBOL[symbol] ?? symbol),
        lockedInnings: [],
        batteryAppearances: index === 0 ? batteryAppearances : [],
        benchCount: 0,
    }));
    return {
        inningCount: rows[0].cells.length,
        currentInning: 1,
        completedInningCount: 0,
        positions: [],
        vacantPositions: [],
        rows,
    };
}

function getViolatedInnings(rules: Partial<RotationRules>, grid: InningGrid) {
    return reviewPlan(grid, { ...NO_RULES, ...rules }, []).violations.map(({ inning }) => inning);
}

describe('rules on one player', () => {
    it.each<[Partial<RotationRules>, string, number[]]>([
        [{ consecutiveBench: true }, '- SS - SS', []],
        [{ consecutiveBench: true }, 'SS - - -', [3, 4]],
        [{ consecutiveBench: true }, 'x - - SS', [3]],
        [{ infieldByFourthInning: true }, 'LF - LF C LF', []],
        [{ infieldByFourthInning: true }, 'LF - LF RF SS', [4]],
        [{ infieldByFourthInning: true }, 'LF - LF', [3]],
        [{ infieldByFourthInning: true }, 'LF - LF RF x', []],
        [{ infieldByFourthInning: true }, 'LF ? LF RF SS', []],
        [{ outfieldMinimum: true }, 'SS RCF SS', []],
        [{ outfieldMinimum: true }, 'SS - P', [3]],
        [{ outfieldMinimum: true }, 'x SS P', []],
        [{ outfieldMinimum: true }, 'SS ? P', []],
        [{ maxPitcherInnings: 2 }, 'P P SS', []],
        [{ maxPitcherInnings: 2 }, 'P P ? P P', [4, 5]],
        [{ pitcherReturn: true }, 'SS P P P', []],
        [{ pitcherReturn: true }, 'P - P P', [3]],
        [{ pitcherReturn: true }, 'P ? P', []],
        [{ pitchAfterCatching: true }, 'C C C P C', []],
        [{ pitchAfterCatching: true }, 'C C - C C P', [6]],
        [{ pitcherCatcherBan: true }, 'P P SS', []],
        [{ pitcherCatcherBan: true }, 'P SS C', [3]],
        [{ pitcherCatcherBan: true }, 'C P SS', [2]],
        [{}, 'C C C C P - - P P', []],
    ])('with %j, "%s" is violated in innings %j', (rules, row, expectedInnings) => {
        expect(getViolatedInnings(rules, buildGrid([row]))).toEqual(expectedInnings);
    });
});

describe('a change during an inning', () => {
    const pitchedInning = (inning: number) => [{ inning, playerId: 'a', position: 'P' as const }];
    const caughtInning = (inning: number) => [{ inning, playerId: 'a', position: 'C' as const }];

    it('counts toward the pitching limit', () => {
        expect(getViolatedInnings({ maxPitcherInnings: 2 }, buildGrid(['P P SS'], pitchedInning(3)))).toEqual([3]);
    });

    it('makes the next inning a return for the relieved pitcher', () => {
        expect(getViolatedInnings({ pitcherReturn: true }, buildGrid(['SS P'], pitchedInning(1)))).toEqual([2]);
    });

    it('bars a catcher who moves to pitcher in the fourth inning caught', () => {
        expect(getViolatedInnings({ pitchAfterCatching: true }, buildGrid(['C C C P'], caughtInning(4)))).toEqual([4]);
    });

    it('allows a pitcher to move to catcher for a fourth inning caught', () => {
        expect(getViolatedInnings({ pitchAfterCatching: true }, buildGrid(['C C C C'], pitchedInning(4)))).toEqual([]);
    });
});

describe('bench order', () => {
    it('names the player who sits again too early', () => {
        const { violations } = reviewPlan(buildGrid(['SS SS SS', '- LF -']), { ...NO_RULES, benchOrder: true }, []);

        expect(violations).toEqual([{ rule: 'benchOrder', playerId: 'b', inning: 3 }]);
    });

    it('allows a second time in the inning of the last first time', () => {
        expect(getViolatedInnings({ benchOrder: true }, buildGrid(['SS SS -', '- LF -']))).toEqual([]);
    });

    it('applies to a third time too', () => {
        expect(getViolatedInnings({ benchOrder: true }, buildGrid(['SS - SS SS SS', '- LF - LF -']))).toEqual([5]);
    });

    it('ignores a player who misses part of the game', () => {
        expect(getViolatedInnings({ benchOrder: true }, buildGrid(['x SS SS', '- LF -']))).toEqual([]);
    });
});

it('reports a blocked center fielder at LCF', () => {
    const roster = [buildPlayer({ id: 'a', blockedPositions: ['CF'] })];

    expect(reviewPlan(buildGrid(['SS LCF']), NO_RULES, roster).violations).toEqual([
        { rule: 'blockedPosition', playerId: 'a', inning: 2 },
    ]);
});

it('reports an open position only while a player sits', () => {
    const grid: InningGrid = { ...buildGrid(['P P', '- x']), positions: ['P', 'C'] };

    expect(reviewPlan(grid, NO_RULES, []).openPositions).toEqual([{ position: 'C', inning: 1 }]);
});

it('reports nothing for a plan that has only its first inning', () => {
    const review = reviewPlan(buildGrid(['P ? ? ? ? ?', '- ? ? ? ? ?']), TEAM_DEFAULTS.rotationRules, []);

    expect(review).toEqual({ violations: [], openPositions: [], firstUnplannedInning: 2 });
});
