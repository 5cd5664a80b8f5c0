import { munkres } from 'munkres';

import { getRosterPosition, type SpotPosition } from '../positions';
import type { Lineup } from '../records';
import { countOpenExtraHitterSlots, getLineupPlayerIds, isSpotPosition } from './alignment';
import type { EditContext, LineupEdit } from './edit';
import { enterPlayer } from './entry';
import { finishEdit } from './finishEdit';
import { getCurrentInning, isPlayerAvailable } from './innings';
import { describeChange, refuseEdit } from './messages';
import { fitOrderToAttendance } from './normalize';
import { rotatePlayer } from './placement';
import { getBench, getExtraHitters, type LineupPlayer } from './players';
import { addExtraHitters, reserveSlot, updateSlot } from './slots';
import { getLineupIssues, getOpenPositions, hasIssues } from './validation';

// Each cost exceeds the largest sum of the smaller ones over 11 spots, so the assignment minimizes them in this order.
const BLOCKED_POSITION_COST = 1_000_000;
const UNLISTED_POSITION_COST = 10_000;
const SECONDARY_POSITION_COST = 100;

function getPositionCost(player: LineupPlayer, spot: SpotPosition): number {
    const position = getRosterPosition(spot);
    if (player.positions.includes(position)) {
        return player.positions[0] === position ? 0 : SECONDARY_POSITION_COST;
    }
    return player.blockedPositions.includes(position) ? BLOCKED_POSITION_COST : UNLISTED_POSITION_COST;
}

/** Returns pairs in `players` order. The spot index breaks ties, so that a short-handed team leaves the last spots open. */
function assignSpots(players: readonly LineupPlayer[], spots: readonly SpotPosition[]): [string, SpotPosition][] {
    const costs = players.map((player) => spots.map((spot, spotIndex) => getPositionCost(player, spot) + spotIndex));
    return munkres(costs)
        .sort(([firstIndex], [secondIndex]) => firstIndex - secondIndex)
        .map(([playerIndex, spotIndex]) => [players[playerIndex].id, spots[spotIndex]]);
}

function getEligibleBench(lineup: Lineup, { roster }: EditContext): LineupPlayer[] {
    return getBench(lineup, roster).filter(({ isOut }) => !isOut);
}

function fillEveryoneFormat(lineup: Lineup, context: EditContext): Lineup {
    const benchIds = getEligibleBench(lineup, context).map(({ id }) => id);
    const withBatters = addExtraHitters(lineup, benchIds);
    const inning = getCurrentInning(lineup);
    const candidates = getExtraHitters(withBatters, context.roster).filter(({ id }) => isPlayerAvailable(lineup, id, inning));
    return assignSpots(candidates, getOpenPositions(withBatters)).reduce(
        (result, [playerId, spot]) => rotatePlayer(result, playerId, spot) ?? result,
        withBatters
    );
}

function fillStandardFormat(lineup: Lineup, context: EditContext): Lineup {
    let next = lineup;
    for (const [playerId, spot] of assignSpots(getEligibleBench(lineup, context), getOpenPositions(lineup))) {
        const { lineup: reserved, order } = reserveSlot(next, spot);
        next = enterPlayer(reserved, { order, playerId }, context.now);
    }
    const extraHitters = getEligibleBench(next, context).slice(0, Math.max(countOpenExtraHitterSlots(next), 0));
    const emptySlots = next.slots.filter(({ playerId, position }) => playerId === null && !isSpotPosition(position));
    return extraHitters.reduce((result, { id: playerId }, index) => {
        const { order } = emptySlots[index];
        return enterPlayer(updateSlot(result, order, { position: 'EH' }), { order, playerId }, context.now);
    }, next);
}

function countPlacedPlayers(previous: Lineup, next: Lineup): number {
    const previousIds = getLineupPlayerIds(previous);
    const addedCount = getLineupPlayerIds(next).filter((playerId) => !previousIds.includes(playerId)).length;
    const fieldedCount = previous.slots.filter(
        ({ playerId, position }, index) => playerId && position !== next.slots[index].position
    ).length;
    return addedCount + fieldedCount;
}

/** Fills the open spots with as many players as possible at a position they play, primary first, and then the extra slots. */
export function autoFillLineup(): LineupEdit {
    return (lineup, context) => {
        const filled =
            lineup.battingFormat === 'everyone' ? fillEveryoneFormat(lineup, context) : fillStandardFormat(lineup, context);
        const count = countPlacedPlayers(lineup, filled);
        // Deleting a player from the roster can leave an empty slot that nobody is left to fill.
        const next = fitOrderToAttendance(filled, context.roster);
        if (count === 0 && hasIssues(getLineupIssues(next))) {
            return refuseEdit('benchEmpty');
        }
        return finishEdit(lineup, next, context, describeChange('autoFilled', { count }));
    };
}
