import { isNameRole, isRepeatableRole } from './columnRoles';
import { HEADER_RANKS, matchHeader, type HeaderMatch } from './headers';
import { isPositionText } from './positionWords';
import type { ColumnRole } from './types';
import { assignRole, extendName, getColumns, isNameColumn, isPositionColumn, type Column } from './valueRoles';
import { hasKanji, isCheckMark, isIndexSequence, isJapanese, isJerseyNumber, isMajority } from './values';

function rankHeaders(headers: string[], columns: Column[]): HeaderMatch[] {
    const isJapaneseForm = headers.some(isJapanese);
    return columns.map((column, index) => {
        if (column.some(isCheckMark) && isPositionText(headers[index] ?? '')) {
            return { role: 'positions', rank: HEADER_RANKS.specific };
        }
        const match = matchHeader(headers[index] ?? '') ?? { role: 'ignored', rank: 0 };
        if (match.rank === HEADER_RANKS.generic && column.length > 2 && isIndexSequence(column)) {
            // Japanese forms number their rows under "No."; elsewhere 1, 2, 3 can be jersey numbers.
            return { role: isJapaneseForm && !isJapanese(headers[index]) ? 'ignored' : match.role, rank: 0 };
        }
        if (match.role === 'nameReading' && isMajority(column, hasKanji)) {
            // "氏名(ふりがな)" heads either the readings, or names together with their readings.
            return { role: 'name', rank: 0 };
        }
        // "Jersey" can head sizes, and an empty column must not displace a filled one.
        const isUnusable = column.length === 0 || (match.role === 'jerseyNumber' && !column.some(isJerseyNumber));
        return isUnusable ? { ...match, rank: -1 } : match;
    });
}

/** Keeps either the full name column or the first and last name columns. */
function resolveNameRoles(roles: ColumnRole[], ranks: number[]): ColumnRole[] {
    const [nameRank, firstNameRank, lastNameRank] = (['name', 'firstName', 'lastName'] as const).map(
        (role) => ranks[roles.indexOf(role)] ?? -Infinity
    );
    if (lastNameRank >= nameRank) {
        // Beside "Surname" alone, "Name" is the first name.
        const replacement = roles.includes('firstName') ? 'ignored' : 'firstName';
        return roles.map((role) => (role === 'name' ? replacement : role));
    }
    return nameRank >= firstNameRank ? roles.map((role) => (isNameRole(role) && role !== 'name' ? 'ignored' : role)) : roles;
}

export function getRolesFromHeaders(headers: string[], rows: string[][]): ColumnRole[] {
    const columns = getColumns(rows);
    const matches = rankHeaders(headers, columns);
    const bestRoles = matches.map(({ role, rank }, index): ColumnRole => {
        const hasBetterColumn = matches.some(
            (other, otherIndex) => other.role === role && (other.rank > rank || (other.rank === rank && otherIndex < index))
        );
        return hasBetterColumn && !isRepeatableRole(role) ? 'ignored' : role;
    });
    const roles = resolveNameRoles(
        bestRoles,
        matches.map(({ rank }) => rank)
    );
    if (!roles.some(isNameRole)) {
        assignRole(roles, columns, 'name', isNameColumn);
    }
    // A header that spanned two merged cells leaves the second one empty.
    if (!headers[roles.indexOf('name') + 1]) {
        extendName(roles, columns);
    }
    assignRole(roles, columns, 'positions', isPositionColumn);
    return roles;
}
