import { z } from 'zod';

import { createOptionalTextSchema, createRequiredTextSchema, idSchema, MAX_NAME_LENGTH, timestampSchema } from './fields';

export const reentryRuleSchema = z.enum(['never', 'startersOnce', 'free']);

/** The fair-play rules of the inning planner. */
export const rotationRulesSchema = z.object({
    benchOrder: z.boolean(),
    consecutiveBench: z.boolean(),
    infieldByFourthInning: z.boolean(),
    outfieldMinimum: z.boolean(),
    /** Null turns the limit off. */
    maxPitcherInnings: z.int().min(1).max(9).nullable(),
    pitcherReturn: z.boolean(),
    pitchAfterCatching: z.boolean(),
    pitcherCatcherBan: z.boolean(),
});

export const teamSchema = z.object({
    id: idSchema,
    name: createRequiredTextSchema(MAX_NAME_LENGTH),
    managerName: createOptionalTextSchema(MAX_NAME_LENGTH),
    captainName: createOptionalTextSchema(MAX_NAME_LENGTH),
    reentryRule: reentryRuleSchema,
    rotationRules: rotationRulesSchema,
    createdAt: timestampSchema,
});

export type ReentryRule = z.infer<typeof reentryRuleSchema>;
export type RotationRules = z.infer<typeof rotationRulesSchema>;
export type Team = z.infer<typeof teamSchema>;

export const TEAM_DEFAULTS: Omit<Team, 'id' | 'name' | 'createdAt'> = {
    managerName: '',
    captainName: '',
    reentryRule: 'never',
    rotationRules: {
        benchOrder: true,
        consecutiveBench: true,
        infieldByFourthInning: true,
        outfieldMinimum: true,
        maxPitcherInnings: 2,
        pitcherReturn: true,
        pitchAfterCatching: true,
        pitcherCatcherBan: false,
    },
};
