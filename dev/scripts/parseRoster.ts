// Usage: npm run parse-roster -- FILE...
// Prints one JSON line for each file: the rows that the review table shows, or the reason for the refusal.
import { readFileSync } from 'node:fs';

import { parseRosterFile } from '../../src/domain/roster/parseRosterFile';
import { findRowErrors, readRows, toRosterPlayer } from '../../src/domain/roster/rows';

for (const path of process.argv.slice(2)) {
    const result = parseRosterFile(readFileSync(path));
    if ('error' in result) {
        console.log(JSON.stringify(result));
        continue;
    }
    const rows = readRows(result.table)
        .map(toRosterPlayer)
        .map((player) => {
            const { tagNames, jerseyNumber, ...fields } = player;
            return { ...fields, jerseyNumber: jerseyNumber || null, tags: tagNames, isValid: findRowErrors(player).length === 0 };
        });
    console.log(JSON.stringify({ rows }));
}
