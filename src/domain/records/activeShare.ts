import { z } from 'zod';

import { idSchema, timestampSchema } from './fields';

/** A share code that this device created and can revoke. */
export const activeShareSchema = z.object({
    id: idSchema,
    code: z.string().regex(/^\d{4}$/),
    revokeToken: z.string(),
    expiresAt: timestampSchema,
    lineupTitles: z.array(z.string()),
    teams: z.array(z.object({ name: z.string(), playerCount: z.int().min(0) })),
});

export type ActiveShare = z.infer<typeof activeShareSchema>;
