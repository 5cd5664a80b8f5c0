import { z } from 'zod';

import { fieldingPositionSchema, positionSchema } from '../positions';
import { createRequiredTextSchema, idSchema, MAX_NAME_LENGTH, MAX_TITLE_LENGTH, timestampSchema } from './fields';
import { playerSnapshotSchema } from './player';

export const MIN_SLOT_COUNT = 9;
export const MAX_SLOT_COUNT = 20;
export const MAX_PLANNED_INNING_COUNT = 9;
export const MAX_INNING = 30;
export const MAX_SUBSTITUTION_COUNT = 200;
export const MAX_GUEST_COUNT = 20;
/** The `order` of the pitcher who does not bat. */
export const PITCHER_ORDER = 0;

const inningSchema = z.int().min(1).max(MAX_INNING);

const slotSchema = z.object({
    /** The index in `slots` plus 1. */
    order: z.int().min(1).max(MAX_SLOT_COUNT),
    playerId: idSchema.nullable(),
    /** An empty slot can keep a position; the next player placed at that position takes the slot. */
    position: positionSchema.nullable(),
});

/** Who bats where and plays what. */
const alignmentSchema = z.object({
    dhMode: z.boolean(),
    slots: z.array(slotSchema).min(MIN_SLOT_COUNT).max(MAX_SLOT_COUNT),
    /** Null unless `dhMode` is true. */
    pitcherPlayerId: idSchema.nullable(),
});

const substitutionSchema = z.object({
    order: z.int().min(PITCHER_ORDER).max(MAX_SLOT_COUNT),
    outPlayerId: idSchema,
    inPlayerId: idSchema,
    /** The position that the incoming player took. */
    position: positionSchema.nullable(),
    kind: z.enum(['substitute', 'pinchHitter', 'pinchRunner']),
    /** Null for a substitution before the game started. */
    inning: inningSchema.nullable(),
    at: timestampSchema,
});

/** Positions by player id for one inning. A present player who does not field has `EH`; an absent player has no entry. */
const inningAssignmentsSchema = z.record(idSchema, positionSchema);

const gameSchema = z.object({
    isFinished: z.boolean(),
    inning: inningSchema,
    starters: alignmentSchema,
    /** Index 0 is inning 1. Holds the innings before `inning`, and `inning` too once the game is finished. */
    completedInnings: z.array(inningAssignmentsSchema).max(MAX_INNING),
    /** Pitchers and catchers who were replaced during an inning; the rotation rules still count that inning. */
    batteryAppearances: z.array(z.object({ inning: inningSchema, playerId: idSchema, position: z.enum(['P', 'C']) })),
});

const inningPlanSchema = z.object({
    inningCount: z.int().min(1).max(MAX_PLANNED_INNING_COUNT),
    /** Only innings after the current one: the current inning is `slots`. A player with no entry is not planned yet. */
    futureInnings: z.array(z.object({ inning: inningSchema, assignments: inningAssignmentsSchema })).max(MAX_PLANNED_INNING_COUNT),
    /** Cells that "Fill innings" must not change. */
    locks: z.array(z.object({ inning: inningSchema, playerId: idSchema })),
    /** Players who arrive late or leave early, by player id. */
    availability: z.record(idSchema, z.object({ firstInning: inningSchema, lastInning: inningSchema })),
});

export const lineupDetailsSchema = z.object({
    title: createRequiredTextSchema(MAX_TITLE_LENGTH),
    /** `yyyy-MM-dd` in the device's calendar; never converted through UTC. */
    gameDate: z.iso.date().nullable(),
    opponent: createRequiredTextSchema(MAX_NAME_LENGTH).nullable(),
    competition: createRequiredTextSchema(MAX_TITLE_LENGTH).nullable(),
    venue: createRequiredTextSchema(MAX_TITLE_LENGTH).nullable(),
});

const lineupObjectSchema = z.object({
    id: idSchema,
    teamId: idSchema,
    ...lineupDetailsSchema.shape,
    ...alignmentSchema.shape,
    /** With `everyone`, every present player bats and fielders rotate freely. Otherwise slots past the fielders are extra hitters. */
    battingFormat: z.enum(['standard', 'everyone']),
    outfielderCount: z.literal([3, 4]),
    /** Positions that a short-handed team leaves open on purpose; each also excuses one empty slot. */
    vacantPositions: z.array(fieldingPositionSchema),
    absentPlayerIds: z.array(idSchema),
    /** Players who exist only in this lineup; `playerSnapshots` holds their names. */
    guestPlayerIds: z.array(idSchema).max(MAX_GUEST_COUNT),
    substitutions: z.array(substitutionSchema).max(MAX_SUBSTITUTION_COUNT),
    /** Name and number by player id, for each player that the lineup refers to. Shown once the player record is gone. */
    playerSnapshots: z.record(idSchema, playerSnapshotSchema),
    /** Null until "Start game". */
    game: gameSchema.nullable(),
    inningPlan: inningPlanSchema.nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
});

/** Compiled, because validating lineups is most of the work of start-up, of reading a history and of an import. */
export const lineupSchema = z.compile(lineupObjectSchema);

export type LineupSlot = z.infer<typeof slotSchema>;
export type Alignment = z.infer<typeof alignmentSchema>;
export type Substitution = z.infer<typeof substitutionSchema>;
export type InningAssignments = z.infer<typeof inningAssignmentsSchema>;
export type Game = z.infer<typeof gameSchema>;
export type InningPlan = z.infer<typeof inningPlanSchema>;
export type LineupDetails = z.infer<typeof lineupDetailsSchema>;
export type Lineup = z.infer<typeof lineupSchema>;

export const LINEUP_DEFAULTS: Omit<Lineup, 'id' | 'teamId' | 'title' | 'slots' | 'createdAt' | 'updatedAt'> = {
    gameDate: null,
    opponent: null,
    competition: null,
    venue: null,
    dhMode: false,
    pitcherPlayerId: null,
    battingFormat: 'standard',
    outfielderCount: 3,
    vacantPositions: [],
    absentPlayerIds: [],
    guestPlayerIds: [],
    substitutions: [],
    playerSnapshots: {},
    game: null,
    inningPlan: null,
};
