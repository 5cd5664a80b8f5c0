import { isNameRole } from './columnRoles';
import { getRolesFromHeaders } from './headerRoles';
import { matchHeader, scoreHeader } from './headers';
import { isPositionText, parsePositions } from './positionWords';
import { isTitle, parseSectionHeading } from './titles';
import type { ColumnRole, RosterTable } from './types';
import { getRolesFromValues } from './valueRoles';
import { isCheckMark, isJerseyNumber } from './values';

/** The header is searched for in this many rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;
const TOTAL_LABEL = /^(?:(?:team |grand )?totals?|team|合計|計):?$/i;
const DITTO_MARK = /^(?:〃|同上)$/;

function joinCells(cells: string[]): string {
    return cells.filter(Boolean).join(' ');
}

/** Returns whether `cells` labels columns: a repeated header, or one level of a header that takes two rows. */
function isHeaderRow(cells: string[], headers: string[]): boolean {
    const hasRepeatedLabel = cells.some(
        (cell, index) => cell.length > 1 && cell.toLowerCase() === headers[index]?.toLowerCase() && matchHeader(cell)
    );
    return hasRepeatedLabel && !cells.some((cell, index) => isJerseyNumber(cell) && cell !== headers[index]);
}

/** Returns the header cells and the index of the first row that belongs to the table, or null when there is no header. */
function findHeader(rows: string[][]): { headers: string[]; startIndex: number } | null {
    const scores = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(scoreHeader);
    const bestIndex = scores.indexOf(Math.max(...scores));
    if (!scores[bestIndex]) {
        return null;
    }
    // In a two-row header, 姓 and 名 are below 氏名, and the other labels stay in the upper row.
    const upperIndex = [bestIndex - 1, bestIndex].find((index) => scores[index] > 0 && scores[index + 1] > 0);
    if (upperIndex !== undefined && !isHeaderRow(rows[upperIndex], rows[upperIndex + 1])) {
        const [upperRow, lowerRow] = rows.slice(upperIndex);
        const length = Math.max(upperRow.length, lowerRow.length);
        return {
            headers: Array.from({ length }, (_, index) => lowerRow[index] || upperRow[index] || ''),
            startIndex: upperIndex + 2,
        };
    }
    const headers = rows[bestIndex];
    return { headers, startIndex: rows.findIndex((cells, index) => index === bestIndex || isHeaderRow(cells, headers)) };
}

/** Forms print two lists side by side under repeated headers. Returns the rows with the right list moved below the left one. */
function stackSideBySideLists(headers: string[], rows: string[][]): string[][] {
    const [numberOffset, nameOffset] = [['jerseyNumber'], ['name', 'lastName']].map((roles) => {
        const index = headers.findIndex((header) => roles.includes(matchHeader(header)?.role ?? ''));
        return index < 0 ? 0 : headers.indexOf(headers[index], index + 1) - index;
    });
    if (nameOffset <= 0 || nameOffset !== numberOffset) {
        return rows;
    }
    const listCount = Math.ceil(headers.length / nameOffset);
    return Array.from({ length: listCount }, (_, index) => index * nameOffset)
        .flatMap((start) => rows.map((cells) => cells.slice(start, start + nameOffset)))
        .filter((cells) => cells.some(Boolean));
}

/** Returns whether a row whose only value is `text`, in a column with `role`, describes a player. */
function isPlayerValue(text: string, role: ColumnRole | undefined): boolean {
    if (isNameRole(role)) {
        return !isTitle(text) && !parseSectionHeading(text);
    }
    return role === 'jerseyNumber' ? isJerseyNumber(text) : role === 'positions' && parsePositions(text).positions.length > 0;
}

/** Returns the value that a ditto mark, a check mark under a position, or a web table's "Pos.: SS" stands for. */
function resolveCell(cell: string, header = '', cellAbove = ''): string {
    if (DITTO_MARK.test(cell)) {
        return cellAbove;
    }
    if (isCheckMark(cell) && isPositionText(header)) {
        return header;
    }
    const label = `${header}: `;
    return cell.startsWith(label) ? cell.slice(label.length) : cell;
}

function readRecords(rows: string[][], headers: string[], roles: ColumnRole[]): RosterTable {
    const table: RosterTable = { headers, roles, records: [], skippedLines: [] };
    const nameIndex = roles.findIndex(isNameRole);
    let section = '';
    for (const cells of rows) {
        const text = joinCells(cells);
        const soleIndex = cells.indexOf(text);
        if (isHeaderRow(cells, headers)) {
            // League sites head the name column with the position of each section.
            section = parseSectionHeading(cells[nameIndex] ?? '') || (matchHeader(cells[nameIndex] ?? '') ? section : '');
        } else if (soleIndex < 0 ? !TOTAL_LABEL.test(cells[nameIndex] ?? '') : isPlayerValue(text, roles[soleIndex])) {
            const cellsAbove = table.records.at(-1)?.cells;
            table.records.push({
                cells: cells.map((cell, index) => resolveCell(cell, headers[index], cellsAbove?.[index])),
                section,
            });
        } else if (!isJerseyNumber(text)) {
            section = parseSectionHeading(text);
            table.skippedLines.push(text);
        }
    }
    return table;
}

function hasSeveralValues(cells: string[]): boolean {
    return cells.filter(Boolean).length > 1;
}

/** Returns null when the rows have neither a header nor a column of names, and so have to be read as lines. */
export function readTable(rows: string[][]): RosterTable | null {
    const header = findHeader(rows);
    if (!header) {
        const roles = getRolesFromValues(rows.filter(hasSeveralValues));
        return roles.some(isNameRole) ? readRecords(rows, [], roles) : null;
    }
    const { headers, startIndex } = header;
    const tableRows = stackSideBySideLists(headers, rows.slice(startIndex));
    const playerRows = tableRows.filter((cells) => !isHeaderRow(cells, headers));
    const roles = getRolesFromHeaders(
        headers,
        playerRows.some(hasSeveralValues) ? playerRows.filter(hasSeveralValues) : playerRows
    );
    const table = readRecords(tableRows, headers, roles);
    const titleRows = rows.slice(0, startIndex).filter((cells) => !scoreHeader(cells));
    return { ...table, skippedLines: [...titleRows.map(joinCells), ...table.skippedLines] };
}
