// Usage: npm run replay-games -- FILE
// Replays each game of a JSON array through the editor's edits, and prints its final lineup as one JSON line.
import { readFileSync } from 'node:fs';

import { z } from 'zod';

import {
    createLineup,
    findSlotByOrder,
    makeChanges,
    movePlayer,
    setPitcherAsDh,
    startGame,
    startNextInning,
    type EditContext,
    type LineupChange,
    type LineupEdit,
    type SubstitutionKind,
} from '../../src/domain/lineup';
import { ROSTER_POSITIONS, type RosterPosition } from '../../src/domain/positions';
import { PITCHER_ORDER, PLAYER_DEFAULTS, TEAM_DEFAULTS, type Lineup } from '../../src/domain/records';

const starterSchema = z.object({ playerId: z.string(), name: z.string(), order: z.int(), position: z.enum(ROSTER_POSITIONS) });
const changeSchema = starterSchema.extend({ batch: z.int(), inning: z.int(), position: z.enum([...ROSTER_POSITIONS, 'PH', 'PR']) });
const gameSchema = z.object({ dhMode: z.boolean(), starters: z.array(starterSchema), changes: z.array(changeSchema) });

type GameRecord = z.infer<typeof gameSchema>;
type ChangeRecord = z.infer<typeof changeSchema>;

const NOW = new Date().toISOString();
const TEAM = { ...TEAM_DEFAULTS, id: 'team', name: 'Team', createdAt: NOW };
const DETAILS = { title: 'Replay', gameDate: null, opponent: null, competition: null, venue: null };
const SUBSTITUTION_KINDS: Partial<Record<ChangeRecord['position'], SubstitutionKind>> = { PH: 'pinchHitter', PR: 'pinchRunner' };

function createContext({ starters, changes }: GameRecord): EditContext {
    const namesById = new Map([...starters, ...changes].map(({ playerId, name }) => [playerId, name]));
    const roster = [...namesById].map(([id, name]) => ({
        ...PLAYER_DEFAULTS,
        id,
        teamId: TEAM.id,
        name,
        createdAt: NOW,
        updatedAt: NOW,
    }));
    return { team: TEAM, roster, now: NOW };
}

/** Confirms every warning, as a coach can. */
function applyEdit(lineup: Lineup, edit: LineupEdit, context: EditContext): Lineup {
    const result = edit(lineup, context);
    if (result.status === 'refused') {
        throw new Error(`The edit was refused: ${JSON.stringify(result.reason)}`);
    }
    return result.status === 'applied' ? result.lineup : lineup;
}

/** Each batter takes the first empty slot, so the edits are in batting order, after the non-batting pitcher. */
function createStarterEdits({ starters }: GameRecord): LineupEdit[] {
    const pitcherId = starters.find(({ order }) => order === PITCHER_ORDER)?.playerId;
    return [...starters]
        .sort((first, second) => first.order - second.order)
        .map(({ playerId, position }) =>
            position === 'DH' && playerId === pitcherId ? setPitcherAsDh() : movePlayer({ playerId, to: position })
        );
}

/** Converts a batch to each player's entry, followed by one move for the last position that it gives to each batting slot. */
function convertBatch(lineup: Lineup, batch: readonly ChangeRecord[]): LineupChange[] {
    const entries: LineupChange[] = [];
    const playerIdsByOrder = new Map<number, string>();
    const positionsByOrder = new Map<number, RosterPosition>();
    for (const { order, playerId, position } of batch) {
        if (playerId !== (playerIdsByOrder.get(order) ?? findSlotByOrder(lineup, order)?.playerId)) {
            entries.push({ type: 'enter', order, playerId, kind: SUBSTITUTION_KINDS[position] });
            playerIdsByOrder.set(order, playerId);
        }
        if (order !== PITCHER_ORDER && position !== 'PH' && position !== 'PR') {
            positionsByOrder.set(order, position);
        }
    }
    return [...entries, ...[...positionsByOrder].map(([order, position]): LineupChange => ({ type: 'move', order, position }))];
}

function replayGame(game: GameRecord): Lineup {
    const context = createContext(game);
    const emptyLineup = createLineup({
        ...context,
        id: 'lineup',
        teamId: TEAM.id,
        details: DETAILS,
        dhMode: game.dhMode,
        lineups: [],
    });
    let lineup = [...createStarterEdits(game), startGame()].reduce((result, edit) => applyEdit(result, edit, context), emptyLineup);
    for (const batchIndex of new Set(game.changes.map(({ batch }) => batch))) {
        const batch = game.changes.filter((change) => change.batch === batchIndex);
        while (lineup.game && lineup.game.inning < batch[0].inning) {
            lineup = applyEdit(lineup, startNextInning(), context);
        }
        lineup = applyEdit(lineup, makeChanges(convertBatch(lineup, batch)), context);
    }
    return lineup;
}

for (const game of z.array(gameSchema).parse(JSON.parse(readFileSync(process.argv[2], 'utf8')))) {
    try {
        const { dhMode, pitcherPlayerId, slots } = replayGame(game);
        console.log(JSON.stringify({ dhMode, pitcherPlayerId, slots }));
    } catch (error) {
        console.log(JSON.stringify({ error: String(error) }));
    }
}
