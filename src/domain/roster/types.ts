import type { Player } from '../records';

export const MAX_ROW_COUNT = 500;
export const MAX_FILE_MEGABYTES = 5;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

export const COLUMN_ROLES = [
    'name',
    'firstName',
    'lastName',
    'jerseyNumber',
    'positions',
    'tags',
    'nameReading',
    'bats',
    'throws',
    'batsThrows',
    'throwsBats',
    'ignored',
] as const;

export type ColumnRole = (typeof COLUMN_ROLES)[number];

export interface RosterRecord {
    cells: string[];
    /** The heading that the record is listed under, such as "Pitchers". It gives the positions when no cell does. */
    section: string;
}

/** A roster split into columns. The coach can change `roles`, and the rows are then read again. */
export interface RosterTable {
    /** Empty when the source has no header row. */
    headers: string[];
    roles: ColumnRole[];
    records: RosterRecord[];
    /** Titles and notes that are not rows, so that the review can list what was left out. */
    skippedLines: string[];
}

/** One row of the review table. The text fields hold what the coach sees and edits, valid or not. */
export interface RosterRow extends Pick<Player, 'name' | 'nameReading' | 'jerseyNumber' | 'bats' | 'throws'> {
    positions: string;
    tags: string;
}

export type RosterError = 'empty' | 'tooLarge' | 'tooManyRows' | 'spreadsheet' | 'pdf' | 'image' | 'document' | 'binary';

export type RosterResult = { table: RosterTable } | { error: RosterError };
