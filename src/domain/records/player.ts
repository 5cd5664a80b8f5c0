import { z } from 'zod';

import { ROSTER_POSITIONS, rosterPositionSchema } from '../positions';
import {
    createOptionalTextSchema,
    createRequiredTextSchema,
    idSchema,
    jerseyNumberSchema,
    MAX_NAME_LENGTH,
    timestampSchema,
} from './fields';

const rosterPositionsSchema = z.array(rosterPositionSchema).max(ROSTER_POSITIONS.length);

export const playerSchema = z.object({
    id: idSchema,
    teamId: idSchema,
    name: createRequiredTextSchema(MAX_NAME_LENGTH),
    /** The phonetic reading (ふりがな) that the member sheet prints above the name. */
    nameReading: createOptionalTextSchema(MAX_NAME_LENGTH),
    jerseyNumber: jerseyNumberSchema,
    /** The first position is the primary one. */
    positions: rosterPositionsSchema,
    /** Positions that the inning planner never assigns to this player. */
    blockedPositions: rosterPositionsSchema,
    bats: z.enum(['R', 'L', 'S']).nullable(),
    throws: z.enum(['R', 'L']).nullable(),
    tagIds: z.array(idSchema),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
});

export const playerSnapshotSchema = playerSchema.pick({ name: true, nameReading: true, jerseyNumber: true });

export type Player = z.infer<typeof playerSchema>;
export type PlayerSnapshot = z.infer<typeof playerSnapshotSchema>;

export const PLAYER_DEFAULTS: Omit<Player, 'id' | 'teamId' | 'name' | 'createdAt' | 'updatedAt'> = {
    nameReading: '',
    jerseyNumber: '',
    positions: [],
    blockedPositions: [],
    bats: null,
    throws: null,
    tagIds: [],
};
