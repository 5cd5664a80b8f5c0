import { z } from 'zod';

import { labelStyleSchema } from '../positions';

export const settingsSchema = z.object({
    theme: z.enum(['system', 'light', 'dark']),
    language: z.enum(['system', 'en', 'ja']),
    defaultDh: z.boolean(),
    labelStyle: labelStyleSchema,
});

export type Settings = z.infer<typeof settingsSchema>;
export type Language = Exclude<Settings['language'], 'system'>;

export const DEFAULT_SETTINGS: Settings = { theme: 'system', language: 'system', defaultDh: false, labelStyle: 'letters' };
