import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseRosterFile } from '../parseRosterFile';
import { findRowErrors, readRows, toRosterPlayer } from '../rows';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../../../test/fixtures/rosters');
const fileNames = readdirSync(FIXTURE_DIRECTORY).filter((fileName) => /\.(csv|txt)$/.test(fileName));

describe('roster fixtures', () => {
    it.each(fileNames)('reads %s', (fileName) => {
        const filePath = path.join(FIXTURE_DIRECTORY, fileName);
        const expected = JSON.parse(readFileSync(filePath.replace(/\.\w+$/, '.expected.json'), 'utf8'));

        const result = parseRosterFile(readFileSync(filePath));

        const players = 'table' in result ? readRows(result.table).map(toRosterPlayer) : [];
        const rows = players.map((player) => ({
            ...player,
            jerseyNumber: player.jerseyNumber || null,
            tags: player.tagNames,
            isValid: findRowErrors(player).length === 0,
        }));
        expect(rows).toMatchObject(expected.rows);
    });
});
