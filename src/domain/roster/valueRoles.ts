import { isHandPair } from './hands';
import { isPositionText, parsePositions } from './positionWords';
import type { ColumnRole } from './types';
import { hasLetter, isIndexSequence, isJapanese, isJerseyNumber, isKana, isMajority } from './values';

/** The columns of a roster with no header row. */
const DEFAULT_ROLES: ColumnRole[] = ['name', 'jerseyNumber', 'positions', 'tags'];
/** Text with digits is a name only if a word comes first: "Ken Ota 2", but not "U12" or "6年". */
const NAME = /^(?:\D+$|\p{L}{2})/u;
const NOT_A_NAME = /[@#]|^(?:tb[ad]|n\/a|no\.? ?\d+|未定|なし)$/i;
const HAND_LETTER = /^[RLS]$/;
/** 右 and 左 are also RF and LF. */
const JAPANESE_HANDS = /^[右左両](?:[/・][右左両])?$/;
const CONTACT_DETAIL = /@|\d{3}\D?\d{3}|\d+[/.-]\d+[/.-]\d/;

/** The non-empty values of a column. */
export type Column = string[];

export function getColumns(rows: string[][]): Column[] {
    const columnCount = Math.max(0, ...rows.map((cells) => cells.length));
    return Array.from({ length: columnCount }, (_, index) => rows.map((cells) => cells[index]).filter(Boolean));
}

export function isName(value: string): boolean {
    return NAME.test(value) && hasLetter(value) && !NOT_A_NAME.test(value) && !isPositionText(value) && !isHandPair(value);
}

export function isNameColumn(column: Column = []): boolean {
    return isMajority(column, isName);
}

export function isPositionColumn(column: Column = []): boolean {
    // A column of single letters can be a division or an initial.
    return isMajority(column, isPositionText) && column.some((value) => !/^[a-z右左]$/i.test(value));
}

function isHandColumn(column: Column): boolean {
    return isMajority(column, (value) => HAND_LETTER.test(value));
}

/** Assigns `role` to the first unassigned column that satisfies `predicate`, unless a column has that role. */
export function assignRole(roles: ColumnRole[], columns: Column[], role: ColumnRole, predicate: (column: Column) => boolean): void {
    const index = columns.findIndex((column, columnIndex) => roles[columnIndex] === 'ignored' && predicate(column));
    if (index >= 0 && !roles.includes(role)) {
        roles[index] = role;
    }
}

/** Reads the unlabelled column after the name as the reading or as the second half of the name. */
export function extendName(roles: ColumnRole[], columns: Column[]): void {
    const index = roles.indexOf('name');
    if (index < 0 || roles[index + 1] !== 'ignored' || !isNameColumn(columns[index + 1])) {
        return;
    }
    if (columns[index + 1].every(isKana) && !columns[index].every(isKana)) {
        roles[index + 1] = 'nameReading';
    } else if (isMajority(columns[index], (value) => !value.includes(' '))) {
        const isFamilyNameFirst = isMajority(columns[index], isJapanese);
        roles[index] = isFamilyNameFirst ? 'lastName' : 'firstName';
        roles[index + 1] = isFamilyNameFirst ? 'firstName' : 'lastName';
    }
}

function getDefaultRoles(columns: Column[]): ColumnRole[] | null {
    const offset = columns.findIndex((column) => column.length > 0);
    const [names, numbers = [], positions = [], tags = []] = columns.slice(offset);
    const isDefaultOrder =
        isNameColumn(names) &&
        (numbers.some(isJerseyNumber) || !numbers.some((value) => isName(value) || isPositionText(value))) &&
        ![numbers, tags].some((column) => isMajority(column, (value) => CONTACT_DETAIL.test(value) || isHandPair(value))) &&
        !isHandColumn(tags) &&
        (!isPositionColumn(tags) || positions.some((value) => isPositionText(value)));
    return isDefaultOrder ? columns.map((_, index) => DEFAULT_ROLES[index - offset] ?? 'ignored') : null;
}

/** Returns the default columns if the values fit them, and otherwise the role that each column's values suggest. */
export function getRolesFromValues(rows: string[][]): ColumnRole[] {
    const columns = getColumns(rows);
    const defaultRoles = getDefaultRoles(columns);
    if (defaultRoles) {
        return defaultRoles;
    }
    const roles = columns.map((): ColumnRole => 'ignored');
    const numberColumns = columns.filter((column) => isMajority(column, isJerseyNumber));
    const indexColumn = numberColumns.length > 1 ? numberColumns.find(isIndexSequence) : undefined;
    assignRole(roles, columns, 'name', isNameColumn);
    extendName(roles, columns);
    assignRole(roles, columns, 'jerseyNumber', (column) => numberColumns.includes(column) && column !== indexColumn);
    assignRole(roles, columns, 'batsThrows', (column) => isMajority(column, isHandPair));
    assignRole(roles, columns, 'bats', isHandColumn);
    assignRole(roles, columns, 'throws', isHandColumn);
    // An unquoted "P, 1B" spans several columns.
    columns.forEach((column, index) => {
        if (
            roles[index] === 'ignored' &&
            isMajority(column, isPositionText) &&
            !column.every((value) => JAPANESE_HANDS.test(value))
        ) {
            roles[index] = 'positions';
        }
    });
    const hasOnlyPositions = (column: Column): boolean => column.every((value) => parsePositions(value).positions.length > 0);
    assignRole(roles, columns, 'positions', (column) => column !== indexColumn && column.length > 0 && hasOnlyPositions(column));
    return roles;
}
