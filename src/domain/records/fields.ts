import { z } from 'zod';

/** The version of stored values, share payloads and backup files. */
export const FORMAT_VERSION = 1;

export const MAX_NAME_LENGTH = 40;
export const MAX_TAG_NAME_LENGTH = 20;
export const MAX_TITLE_LENGTH = 60;

// Each `error` below is a key of the `validation` translations, so forms and stored data share one set of rules.

export function createRequiredTextSchema(maxLength: number): z.ZodString {
    return z.string().trim().min(1, { error: 'required' }).max(maxLength, { error: 'tooLong' });
}

/** An optional text field holds the empty string when it is blank. */
export function createOptionalTextSchema(maxLength: number): z.ZodString {
    return z.string().trim().max(maxLength, { error: 'tooLong' });
}

export const idSchema = z.string().regex(/^[\w-]{1,36}$/);
export const timestampSchema = z.iso.datetime({ offset: true });

/** A string, because `0`, `00` and `07` differ. Empty for a player with no number; full-width digits are normalized. */
export const jerseyNumberSchema = z
    .string()
    .normalize('NFKC')
    .trim()
    .regex(/^\d{0,3}$/, { error: 'jerseyNumber' });
