import { z } from 'zod';

import { createRequiredTextSchema, idSchema, MAX_TAG_NAME_LENGTH } from './fields';

/** Color names rather than values, so that each theme has its own shade. */
export const TAG_COLORS = ['blue', 'orange', 'green', 'purple', 'red', 'teal', 'pink', 'gray'] as const;

export const tagSchema = z.object({
    id: idSchema,
    name: createRequiredTextSchema(MAX_TAG_NAME_LENGTH),
    color: z.enum(TAG_COLORS),
});

export type Tag = z.infer<typeof tagSchema>;
export type TagColor = Tag['color'];

/** Returns the default color of a new tag, cycling through `TAG_COLORS`. */
export function getNextTagColor(tagCount: number): TagColor {
    return TAG_COLORS[tagCount % TAG_COLORS.length];
}
