import { z } from 'zod';

import { lineupDetailsSchema, type LineupDetails } from '../../domain/records';

/** A text input holds the empty string where the record holds null. */
function createBlankableSchema(recordSchema: z.ZodNullable<z.ZodString>): z.ZodType<string | null, string> {
    return z
        .string()
        .transform((text) => text.trim() || null)
        .pipe(recordSchema);
}

export const detailsFormSchema = lineupDetailsSchema.extend({
    opponent: createBlankableSchema(lineupDetailsSchema.shape.opponent),
    competition: createBlankableSchema(lineupDetailsSchema.shape.competition),
    venue: createBlankableSchema(lineupDetailsSchema.shape.venue),
});

export type DetailsFormValues = z.input<typeof detailsFormSchema>;

export function createDetailsFormValues({
    title,
    gameDate,
    opponent,
    competition,
    venue,
}: Partial<LineupDetails>): DetailsFormValues {
    return {
        title: title ?? '',
        gameDate: gameDate ?? null,
        opponent: opponent ?? '',
        competition: competition ?? '',
        venue: venue ?? '',
    };
}
