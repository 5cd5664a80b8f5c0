import { parseRosterText } from '../src/domain/roster/parseRoster';
import { readRows } from '../src/domain/roster/rows';
import type { RosterResult } from '../src/domain/roster/types';

/** Returns each row as `name|number|positions|tags|bats and throws|reading`, without trailing empty fields. */
export function summarizeResult(result: RosterResult): string[] {
    if ('error' in result) {
        return [`error: ${result.error}`];
    }
    return readRows(result.table).map((row) => {
        const hands = row.bats || row.throws ? `${row.bats ?? '?'}${row.throws ?? '?'}` : '';
        return [row.name, row.jerseyNumber, row.positions, row.tags, hands, row.nameReading].join('|').replace(/\|+$/, '');
    });
}

export function summarizeLines(lines: string[]): string[] {
    return summarizeResult(parseRosterText(lines.join('\n')));
}
