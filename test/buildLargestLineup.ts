import { MAX_RECORDED_RESERVE_COUNT } from '../src/domain/lineup';
import {
    MAX_INNING,
    MAX_NAME_LENGTH,
    MAX_PLANNED_INNING_COUNT,
    MAX_SLOT_COUNT,
    MAX_SUBSTITUTION_COUNT,
    MAX_TITLE_LENGTH,
    type Lineup,
} from '../src/domain/records';
import { buildFullLineup, buildPlayer, NOW } from './builders';

function createRange(count: number): number[] {
    return Array.from({ length: count }, (_, index) => index + 1);
}

/** Builds a lineup at every limit of the schema, with a different player in each substitution and three-byte characters. */
export function buildLargestLineup(): Lineup {
    const name = '名'.repeat(MAX_NAME_LENGTH);
    const title = '題'.repeat(MAX_TITLE_LENGTH);
    const players = createRange(MAX_SLOT_COUNT + MAX_SUBSTITUTION_COUNT).map((number) =>
        buildPlayer({ id: String(number).padStart(36, '0'), name, nameReading: name, jerseyNumber: '999' })
    );
    const batters = players.slice(0, MAX_SLOT_COUNT);
    const lineup = buildFullLineup(batters, { title, opponent: name, competition: title, venue: title });
    const assignments = Object.fromEntries(batters.map(({ id }) => [id, 'LCF' as const]));
    const recordedPlayers = players.slice(0, MAX_SLOT_COUNT + 1 + MAX_RECORDED_RESERVE_COUNT);
    const completedInning = Object.fromEntries(recordedPlayers.map(({ id }) => [id, 'LCF' as const]));
    const getCells = (inningCount: number) =>
        createRange(inningCount).flatMap((inning) => batters.map(({ id }) => ({ inning, playerId: id })));
    return {
        ...lineup,
        playerSnapshots: buildFullLineup(players).playerSnapshots,
        absentPlayerIds: players.map(({ id }) => id),
        guestPlayerIds: batters.map(({ id }) => id),
        substitutions: players.slice(MAX_SLOT_COUNT).map(({ id }) => ({
            order: MAX_SLOT_COUNT,
            outPlayerId: id,
            inPlayerId: id,
            position: 'LCF',
            kind: 'pinchHitter',
            inning: MAX_INNING,
            at: NOW,
        })),
        game: {
            isFinished: false,
            inning: MAX_INNING,
            starters: { dhMode: false, slots: lineup.slots, pitcherPlayerId: null },
            completedInnings: createRange(MAX_INNING).map(() => completedInning),
            batteryAppearances: getCells(MAX_INNING).map((cell) => ({ ...cell, position: 'P' })),
        },
        inningPlan: {
            inningCount: MAX_PLANNED_INNING_COUNT,
            futureInnings: createRange(MAX_PLANNED_INNING_COUNT).map((inning) => ({ inning, assignments })),
            locks: getCells(MAX_PLANNED_INNING_COUNT),
            availability: Object.fromEntries(batters.map(({ id }) => [id, { firstInning: 1, lastInning: MAX_INNING }])),
        },
    };
}
