import { getNextTagColor, type Player, type Tag } from '../records';
import { createSearchKey } from '../text';
import { parsePositions } from './positionWords';
import { findRowErrors, readRows, toRosterPlayer, type RosterPlayer, type RowError } from './rows';
import type { ColumnRole, RosterRow, RosterTable } from './types';

const BLANK_ROW: RosterRow = { name: '', nameReading: '', jerseyNumber: '', positions: '', tags: '', bats: null, throws: null };

/** An edit replaces only its own row, so validation runs for that row alone and the others keep their identity. */
export interface ReviewRow {
    /** The row's index. Rows are only ever appended. */
    id: number;
    values: RosterRow;
    /** The typed values, which persist when the column roles change. */
    edits: Partial<RosterRow>;
    /** The checkbox state that the coach set, or null for the default. */
    selectionOverride: boolean | null;
    player: RosterPlayer;
    nameKey: string;
    errors: RowError[];
    unknownPositionWords: string[];
}

export interface Review {
    /** The source of the first `table.records.length` rows. */
    table: RosterTable;
    rows: ReviewRow[];
    skippedLines: string[];
    isEdited: boolean;
}

export type ReviewAction =
    | { type: 'edit'; id: number; edits: Partial<RosterRow> }
    | { type: 'select'; ids: number[]; isSelected: boolean }
    | { type: 'changeRoles'; roles: ColumnRole[] }
    | { type: 'appendTable'; table: RosterTable }
    | { type: 'appendRow'; skippedLineIndex?: number };

type Duplicate = 'onTeam' | 'inList';

export interface RowStatus {
    row: ReviewRow;
    duplicate: Duplicate | null;
    /** True for the rows that the import saves. */
    isSelected: boolean;
}

function createRow(
    id: number,
    sourceValues: RosterRow,
    edits: Partial<RosterRow> = {},
    selectionOverride: boolean | null = null
): ReviewRow {
    const values = { ...sourceValues, ...edits };
    const player = toRosterPlayer(values);
    return {
        id,
        values,
        edits,
        selectionOverride,
        player,
        nameKey: createSearchKey(player.name),
        errors: findRowErrors(player),
        unknownPositionWords: parsePositions(values.positions).unknownWords,
    };
}

function appendRows(rows: ReviewRow[], newRows: RosterRow[]): ReviewRow[] {
    return [...rows, ...newRows.map((values, index) => createRow(rows.length + index, values))];
}

export function createReview(table: RosterTable): Review {
    return { table, rows: appendRows([], readRows(table)), skippedLines: table.skippedLines, isEdited: false };
}

function getReviewChanges({ table, rows, skippedLines }: Review, action: ReviewAction): Partial<Review> {
    switch (action.type) {
        case 'edit': {
            const { id, values, edits, selectionOverride } = rows[action.id];
            const editedRow = createRow(id, values, { ...edits, ...action.edits }, selectionOverride);
            return { rows: rows.map((row) => (row.id === id ? editedRow : row)) };
        }
        case 'select': {
            const ids = new Set(action.ids);
            return { rows: rows.map((row) => (ids.has(row.id) ? { ...row, selectionOverride: action.isSelected } : row)) };
        }
        case 'changeRoles': {
            const changedTable = { ...table, roles: action.roles };
            const tableRows = readRows(changedTable);
            return {
                table: changedTable,
                rows: rows.map((row) =>
                    tableRows[row.id] ? createRow(row.id, tableRows[row.id], row.edits, row.selectionOverride) : row
                ),
            };
        }
        case 'appendTable':
            return {
                rows: appendRows(rows, readRows(action.table)),
                skippedLines: [...skippedLines, ...action.table.skippedLines],
            };
        case 'appendRow': {
            const { skippedLineIndex = -1 } = action;
            return {
                rows: appendRows(rows, [{ ...BLANK_ROW, name: skippedLines[skippedLineIndex] ?? '' }]),
                skippedLines: skippedLines.filter((_, index) => index !== skippedLineIndex),
            };
        }
    }
}

export function updateReview(review: Review, action: ReviewAction): Review {
    return { ...review, ...getReviewChanges(review, action), isEdited: true };
}

/** A valid row is selected by default unless its name is in `rosterNameKeys`, or an earlier row has its name and number. */
export function getRowStatuses(rows: ReviewRow[], rosterNameKeys: ReadonlySet<string>): RowStatus[] {
    const listedKeys = new Set<string>();
    return rows.map((row) => {
        if (row.errors.length > 0) {
            return { row, duplicate: null, isSelected: false };
        }
        const key = `${row.player.jerseyNumber} ${row.nameKey}`;
        const duplicate = rosterNameKeys.has(row.nameKey) ? 'onTeam' : listedKeys.has(key) ? 'inList' : null;
        listedKeys.add(key);
        return { row, duplicate, isSelected: row.selectionOverride ?? duplicate === null };
    });
}

/** Replaces tag names with ids. A name that matches none of `existingTags` gives one new tag, however many players have it. */
export function resolveTags(
    rosterPlayers: RosterPlayer[],
    existingTags: Tag[],
    generateId: () => string
): { players: (Omit<RosterPlayer, 'tagNames'> & Pick<Player, 'tagIds'>)[]; newTags: Tag[] } {
    const tagIdsByKey = new Map(existingTags.map(({ id, name }) => [createSearchKey(name), id]));
    const newTags: Tag[] = [];

    function findOrCreateTagId(name: string): string {
        const existingId = tagIdsByKey.get(createSearchKey(name));
        if (existingId) {
            return existingId;
        }
        const id = generateId();
        newTags.push({ id, name, color: getNextTagColor(existingTags.length + newTags.length) });
        tagIdsByKey.set(createSearchKey(name), id);
        return id;
    }

    return {
        players: rosterPlayers.map(({ tagNames, ...fields }) => ({ ...fields, tagIds: tagNames.map(findOrCreateTagId) })),
        newTags,
    };
}
