import { z } from 'zod';

import { idSchema, timestampSchema } from './fields';
import { lineupSchema } from './lineup';

const seqSchema = z.int().min(0);

/** A key of the `changes` translations with its parameters, so that the text follows the app language. */
const changeDescriptionSchema = z.object({
    key: z.string(),
    params: z.record(z.string(), z.union([z.string(), z.number()])),
});

export const historyEntrySchema = z.object({
    id: idSchema,
    lineupId: idSchema,
    seq: seqSchema,
    at: timestampSchema,
    description: changeDescriptionSchema,
    snapshot: lineupSchema,
    /** The entry whose snapshot Undo applies while this entry is the newest. */
    undoSeq: seqSchema.nullable(),
    /** The entry whose snapshot Redo applies while this entry is the newest. */
    redoSeq: seqSchema.nullable(),
});

export type ChangeDescription = z.infer<typeof changeDescriptionSchema>;
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
