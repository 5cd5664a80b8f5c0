import { MAX_SLOT_COUNT, type InningPlan, type Lineup, type Player } from '../records';
import { getBatterIds, getMinSlotCount, getPlayerIdAtSpot, getSpots } from './alignment';
import { getCurrentInning } from './innings';
import { getBench } from './players';
import { refreshSnapshots } from './references';
import { resizeOrder } from './slots';

/** Before the game, an "Everyone bats" order has one slot for each present player. */
export function fitOrderToAttendance(lineup: Lineup, roster: readonly Player[]): Lineup {
    if (lineup.battingFormat !== 'everyone' || lineup.game) {
        return lineup;
    }
    const playerCount = getBatterIds(lineup).length + getBench(lineup, roster).length;
    const slotCount = Math.min(Math.max(playerCount, getMinSlotCount(lineup)), MAX_SLOT_COUNT);
    const emptySlots = lineup.slots.filter(({ playerId }) => playerId === null);
    return resizeOrder(lineup, slotCount, emptySlots);
}

function filterKeys<Value>(record: Record<string, Value>, keys: readonly string[]): Record<string, Value> {
    return Object.fromEntries(Object.entries(record).filter(([key]) => keys.includes(key)));
}

/** Removes the players who no longer bat from the plan, and releases the remaining innings of absent players. */
function pruneInningPlan(lineup: Lineup): InningPlan | null {
    const { inningPlan } = lineup;
    if (!inningPlan || lineup.battingFormat !== 'everyone') {
        return null;
    }
    const batterIds = getBatterIds(lineup);
    const presentIds = batterIds.filter((playerId) => !lineup.absentPlayerIds.includes(playerId));
    const currentInning = getCurrentInning(lineup);
    return {
        ...inningPlan,
        futureInnings: inningPlan.futureInnings.map((column) => ({
            ...column,
            assignments: filterKeys(column.assignments, presentIds),
        })),
        locks: inningPlan.locks.filter(({ inning, playerId }) =>
            (inning < currentInning ? batterIds : presentIds).includes(playerId)
        ),
        availability: filterKeys(inningPlan.availability, batterIds),
    };
}

/** Updates the fields that depend on who is in the lineup: the order's length, vacant positions, the plan and the snapshots. */
export function normalizeLineup(lineup: Lineup, roster: readonly Player[]): Lineup {
    const spots = getSpots(lineup);
    return refreshSnapshots(
        {
            ...fitOrderToAttendance(lineup, roster),
            vacantPositions: lineup.vacantPositions.filter(
                (position) => spots.includes(position) && !getPlayerIdAtSpot(lineup, position)
            ),
            inningPlan: pruneInningPlan(lineup),
        },
        roster
    );
}
