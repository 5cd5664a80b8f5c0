import type { ColumnRole, RosterTable } from './types';
import { isJapanese } from './values';

/** Pairs of roles that fill the same field. */
const EXCLUSIVE_ROLES: ColumnRole[][] = [
    ['name', 'firstName'],
    ['name', 'lastName'],
    ['batsThrows', 'throwsBats'],
    ...(['bats', 'throws'] as const).flatMap((hand): ColumnRole[][] => [
        [hand, 'batsThrows'],
        [hand, 'throwsBats'],
    ]),
];

export function isNameRole(role: ColumnRole | undefined): boolean {
    return role === 'name' || role === 'firstName' || role === 'lastName';
}

/** Returns whether several columns can have `role`. */
export function isRepeatableRole(role: ColumnRole): boolean {
    return role === 'positions' || role === 'tags' || role === 'nameReading';
}

/** Assigns `role` to the column at `columnIndex`, and ignores the columns that it replaces. */
export function changeColumnRole(roles: ColumnRole[], columnIndex: number, role: ColumnRole): ColumnRole[] {
    const isReplaced = (other: ColumnRole): boolean =>
        other === role ? !isRepeatableRole(role) : EXCLUSIVE_ROLES.some((pair) => pair.includes(role) && pair.includes(other));
    return roles.map((other, index) => (index === columnIndex ? role : isReplaced(other) ? 'ignored' : other));
}

/** Returns the first name pair that may be reversed, as "Ota,Ken" is when no header labels the two columns. */
export function findAmbiguousName({ headers, roles, records }: RosterTable): { firstName: string; lastName: string } | null {
    const [firstIndex, lastIndex] = [roles.indexOf('firstName'), roles.indexOf('lastName')];
    if (headers[firstIndex] && headers[lastIndex]) {
        return null;
    }
    const names = records.map(({ cells }) => ({ firstName: cells[firstIndex], lastName: cells[lastIndex] }));
    // A Japanese name is always written family name first.
    return names.find(({ firstName, lastName }) => firstName && lastName && !isJapanese(firstName + lastName)) ?? null;
}

export function swapNameRoles(roles: ColumnRole[]): ColumnRole[] {
    return roles.map((role) => (role === 'firstName' ? 'lastName' : role === 'lastName' ? 'firstName' : role));
}
