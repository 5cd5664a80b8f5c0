import type { InningCell, InningGridRow } from './inningGrid';
import { createInningSet, NO_INNINGS, type InningSet } from './inningSet';

/** One player's game in the form that the rules read. */
export interface PlayerInnings {
    inningCount: number;
    /** False for a player who misses any inning; the rules on equal playing time exempt that player. */
    isFullGame: boolean;
    sitting: InningSet;
    pitching: InningSet;
    catching: InningSet;
    /** Includes `pitching` and `catching`. */
    infield: InningSet;
    outfield: InningSet;
    /** The innings of `pitching` that another pitcher finished. */
    relieved: InningSet;
}

export function summarizeInnings(cells: readonly InningCell[], appearances: InningGridRow['batteryAppearances']): PlayerInnings {
    let isFullGame = true;
    let sitting = NO_INNINGS;
    let pitching = NO_INNINGS;
    let catching = NO_INNINGS;
    let infield = NO_INNINGS;
    let outfield = NO_INNINGS;
    let relieved = NO_INNINGS;
    const inningCount = cells.length;
    for (let index = 0, inning = 1; index < inningCount; index++, inning <<= 1) {
        switch (cells[index]) {
            case 'sitting':
                sitting |= inning;
                break;
            case 'P':
                pitching |= inning;
                break;
            case 'C':
                catching |= inning;
                break;
            case '1B':
            case '2B':
            case '3B':
            case 'SS':
                infield |= inning;
                break;
            case 'absent':
                isFullGame = false;
                break;
            case 'unplanned':
                break;
            default:
                outfield |= inning;
        }
    }
    for (let index = 0; index < appearances.length; index++) {
        const inning = createInningSet(appearances[index].inning);
        if (appearances[index].position === 'C') {
            catching |= inning;
        } else {
            relieved |= inning & ~pitching;
            pitching |= inning;
        }
    }
    return { inningCount, isFullGame, sitting, pitching, catching, infield: infield | pitching | catching, outfield, relieved };
}
