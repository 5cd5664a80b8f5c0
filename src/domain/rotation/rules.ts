import { FIELDING_POSITIONS, getRosterPosition, type FieldingPosition } from '../positions';
import type { Player, RotationRules } from '../records';
import {
    createInningSet,
    dropFirstInnings,
    getFirstInning,
    getInningsFromFirst,
    getInningsThrough,
    NO_INNINGS,
    type InningSet,
} from './inningSet';
import type { PlayerInnings } from './playerInnings';

const INFIELD_DEADLINE_INNING = 4;
const CATCHING_INNINGS_THAT_BAR_PITCHING = 4;

// Each rule returns the innings in which it is violated. A violation is dated at the inning that makes it certain, so no later
// inning can cause or repair it.

function findConsecutiveBench({ sitting }: PlayerInnings): InningSet {
    return sitting & (sitting << 1);
}

function findMissedInfield({ infield, isFullGame, inningCount }: PlayerInnings): InningSet {
    const isMissed = isFullGame && (infield & getInningsThrough(INFIELD_DEADLINE_INNING)) === 0;
    return isMissed ? createInningSet(Math.min(INFIELD_DEADLINE_INNING, inningCount)) : NO_INNINGS;
}

function findMissedOutfield({ outfield, isFullGame, inningCount }: PlayerInnings): InningSet {
    return isFullGame && outfield === 0 ? createInningSet(inningCount) : NO_INNINGS;
}

function findExcessPitching({ pitching }: PlayerInnings, { maxPitcherInnings }: RotationRules): InningSet {
    return maxPitcherInnings === null ? NO_INNINGS : dropFirstInnings(pitching, maxPitcherInnings);
}

function findPitcherReturn({ pitching, relieved }: PlayerInnings): InningSet {
    const stintStarts = pitching & ~((pitching & ~relieved) << 1);
    return dropFirstInnings(stintStarts, 1);
}

function findPitchingAfterCatching({ pitching, catching, relieved }: PlayerInnings): InningSet {
    const barringInning = getFirstInning(dropFirstInnings(catching, CATCHING_INNINGS_THAT_BAR_PITCHING - 1));
    // A pitcher who is relieved and moves to catcher within `barringInning` pitched first.
    return pitching & getInningsFromFirst(barringInning) & ~(barringInning & relieved);
}

function findPitchingAndCatching({ pitching, catching }: PlayerInnings): InningSet {
    return (pitching & getInningsFromFirst(catching)) | (catching & getInningsFromFirst(pitching));
}

interface PlayerRule {
    name: Exclude<keyof RotationRules, 'benchOrder'>;
    findViolations: (innings: PlayerInnings, rules: RotationRules) => InningSet;
    /** The rule protects a pitcher's arm: it applies only to a player who pitches, and the planner weighs it more. */
    isPitchingRule: boolean;
    /** A violation is certain only once every earlier inning is planned. */
    needsEarlierInnings: boolean;
}

const PLAYER_RULES: PlayerRule[] = [
    { name: 'consecutiveBench', findViolations: findConsecutiveBench, isPitchingRule: false, needsEarlierInnings: false },
    { name: 'infieldByFourthInning', findViolations: findMissedInfield, isPitchingRule: false, needsEarlierInnings: true },
    { name: 'outfieldMinimum', findViolations: findMissedOutfield, isPitchingRule: false, needsEarlierInnings: true },
    { name: 'maxPitcherInnings', findViolations: findExcessPitching, isPitchingRule: true, needsEarlierInnings: false },
    { name: 'pitcherReturn', findViolations: findPitcherReturn, isPitchingRule: true, needsEarlierInnings: true },
    { name: 'pitchAfterCatching', findViolations: findPitchingAfterCatching, isPitchingRule: true, needsEarlierInnings: false },
    { name: 'pitcherCatcherBan', findViolations: findPitchingAndCatching, isPitchingRule: true, needsEarlierInnings: false },
];

export function getEnabledPlayerRules(rules: RotationRules): PlayerRule[] {
    return PLAYER_RULES.filter(({ name }) => Boolean(rules[name]));
}

/**
 * The one rule that compares players: nobody sits for the nth time before everyone has sat n - 1 times.
 * `sittingSets` has one entry per full-game player, and so has the result.
 */
export function findEarlyBench(sittingSets: readonly InningSet[]): InningSet[] {
    const violations = sittingSets.map(() => NO_INNINGS);
    const remainingSets = [...sittingSets];
    // Each pass handles every player's nth inning on the bench. The first is allowed in any inning.
    let allowedInnings = ~NO_INNINGS;
    for (let hasRemaining = true; hasRemaining;) {
        let nextAllowedInnings = ~NO_INNINGS;
        hasRemaining = false;
        for (let index = 0; index < remainingSets.length; index++) {
            const inning = getFirstInning(remainingSets[index]);
            violations[index] |= inning & ~allowedInnings;
            nextAllowedInnings &= getInningsFromFirst(inning);
            remainingSets[index] &= ~inning;
            hasRemaining ||= remainingSets[index] !== 0;
        }
        allowedInnings = nextAllowedInnings;
    }
    return violations;
}

/** A block on CF covers LCF and RCF too. A batter with no `player` record has no blocked position. */
export function getBlockedPositions(player: Pick<Player, 'blockedPositions'> | undefined): FieldingPosition[] {
    return FIELDING_POSITIONS.filter((position) => player?.blockedPositions.includes(getRosterPosition(position)));
}
