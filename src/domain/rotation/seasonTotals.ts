import { parseISO } from 'date-fns/parseISO';

import type { Game, Lineup } from '../records';
import { convertToCell, getPositionGroup, type PositionGroup } from './inningGrid';

export type SeasonCategory = PositionGroup | 'bench';
export type InningTotals = Record<SeasonCategory, number>;

export const SEASON_CATEGORIES: readonly SeasonCategory[] = ['pitcher', 'catcher', 'infield', 'outfield', 'bench'];
export const EMPTY_TOTALS: Readonly<InningTotals> = { pitcher: 0, catcher: 0, infield: 0, outfield: 0, bench: 0 };

interface SeasonTotals {
    /** The games with at least one completed inning. */
    gameCount: number;
    inningCount: number;
    totalsByPlayerId: Map<string, InningTotals>;
}

/** Each player counts once per inning. Any part of an inning as pitcher, or else as catcher, counts as that position. */
function getCategoriesByPlayerId(game: Game, inningIndex: number): Map<string, SeasonCategory> {
    const categories = new Map<string, SeasonCategory>();
    for (const [playerId, position] of Object.entries(game.completedInnings[inningIndex])) {
        const cell = convertToCell(position);
        categories.set(playerId, cell === 'sitting' ? 'bench' : getPositionGroup(cell));
    }
    for (const { inning, playerId, position } of game.batteryAppearances) {
        if (inning === inningIndex + 1 && categories.get(playerId) !== 'pitcher') {
            categories.set(playerId, getPositionGroup(position));
        }
    }
    return categories;
}

function hasCompletedInning(game: Game | null): game is Game {
    return game !== null && game.completedInnings.length > 0;
}

/** A season is a calendar year: that of `gameDate`, or of `createdAt` for a lineup with no date. */
export function getSeasonYear({ gameDate, createdAt }: Lineup): number {
    return parseISO(gameDate ?? createdAt).getFullYear();
}

/** Returns the years in which `lineups` have a completed inning, latest first. */
export function listSeasonYears(lineups: readonly Lineup[]): number[] {
    const years = lineups.filter(({ game }) => hasCompletedInning(game)).map(getSeasonYear);
    return [...new Set(years)].sort((first, second) => second - first);
}

/** Counts the completed innings of `lineups`; planned innings and the inning in progress do not count. */
export function getSeasonTotals(lineups: readonly Lineup[]): SeasonTotals {
    const games = lineups.map(({ game }) => game).filter(hasCompletedInning);
    const totalsByPlayerId = new Map<string, InningTotals>();
    for (const game of games) {
        game.completedInnings.forEach((_, inningIndex) => {
            getCategoriesByPlayerId(game, inningIndex).forEach((category, playerId) => {
                const totals = totalsByPlayerId.get(playerId) ?? { ...EMPTY_TOTALS };
                totals[category]++;
                totalsByPlayerId.set(playerId, totals);
            });
        });
    }
    const inningCount = games.reduce((sum, { completedInnings }) => sum + completedInnings.length, 0);
    return { gameCount: games.length, inningCount, totalsByPlayerId };
}

/** Returns the bench innings by player id in the other games of `lineup`'s team and season. */
export function getSeasonBenchCounts(lineups: readonly Lineup[], lineup: Lineup): Map<string, number> {
    const year = getSeasonYear(lineup);
    const { totalsByPlayerId } = getSeasonTotals(
        lineups.filter((other) => other.id !== lineup.id && other.teamId === lineup.teamId && getSeasonYear(other) === year)
    );
    return new Map([...totalsByPlayerId].map(([playerId, { bench }]) => [playerId, bench]));
}

export function countTotalInnings(totals: InningTotals): number {
    return SEASON_CATEGORIES.reduce((sum, category) => sum + totals[category], 0);
}
