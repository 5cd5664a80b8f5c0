import { readFileSync } from 'node:fs';
import path from 'node:path';

import iconv from 'iconv-lite';

import { createEnvelope, parseBackup, parseEnvelope, type SharePayload } from '..';
import { buildFullLineup, buildLineup, buildPlayer, buildRoster, buildTag } from '../../../../test/builders';
import { FORMAT_VERSION } from '../../records';
import { buildRecords } from './helpers';

// The fixture is a file that the app saved in format 1. Never regenerate it.
const FIXTURE_TEXT = readFileSync(path.join(__dirname, '../../../../test/fixtures/format-1/backup.json'), 'utf8');
const FIXTURE_PAYLOAD = JSON.parse(FIXTURE_TEXT).payload;

describe('parseEnvelope', () => {
    it('reports a newer version before it reads the payload', () => {
        expect(parseEnvelope({ schemaVersion: FORMAT_VERSION + 1, payload: 'unknown shape' })).toEqual({ error: 'newerVersion' });
    });

    it.each<[string, Partial<SharePayload>]>([
        ['an invalid record', { players: [buildPlayer({ name: '' })] }],
        ['a missing list', { tags: undefined }],
        ['a repeated id', { players: [buildPlayer(), buildPlayer()] }],
        ['one id on two kinds of record', { tags: [buildTag(), buildTag({ id: 'team-1' })] }],
        ['a player of an unknown team', { players: [buildPlayer({ teamId: 'unknown' })] }],
        ['a lineup of an unknown team', { lineups: [buildLineup({ teamId: 'unknown' })] }],
        ['an unknown tag', { tags: [] }],
        ['one player in two slots', { lineups: [buildFullLineup([...buildRoster(8), buildPlayer()])] }],
        ['a placed player with no snapshot', { lineups: [buildFullLineup(undefined, { playerSnapshots: {} })] }],
        ['a team id in a slot', { lineups: [buildFullLineup([...buildRoster(8), buildPlayer({ id: 'team-1' })])] }],
        ['__proto__ in a slot', { lineups: [buildFullLineup([...buildRoster(8), buildPlayer({ id: '__proto__' })])] }],
    ])('reports %s as damaged', (_description, overrides) => {
        expect(parseEnvelope(createEnvelope(buildRecords(overrides)))).toEqual({ error: 'damaged' });
    });
});

describe('parseBackup', () => {
    it('opens a format 1 file with every record and field', () => {
        expect(parseBackup(Buffer.from(FIXTURE_TEXT))).toMatchObject({ payload: FIXTURE_PAYLOAD });
    });

    it.each([
        ['with a byte-order mark', Buffer.from(`\ufeff${FIXTURE_TEXT}`)],
        ['as UTF-16', iconv.encode(FIXTURE_TEXT, 'utf-16')],
        ['as Shift_JIS', iconv.encode(FIXTURE_TEXT, 'shift_jis')],
        ['indented, with CRLF', Buffer.from(JSON.stringify(JSON.parse(FIXTURE_TEXT), null, '\t').replaceAll('\n', '\r\n'))],
        ['with a megabyte before its first Japanese name', Buffer.from(`${' '.repeat(1_000_000)}${FIXTURE_TEXT}`)],
    ])('opens the file saved again %s', (_description, bytes) => {
        expect(parseBackup(bytes)).toMatchObject({ payload: FIXTURE_PAYLOAD });
    });

    it('reports a truncated file as damaged', () => {
        expect(parseBackup(Buffer.from(FIXTURE_TEXT.slice(0, -1)))).toEqual({ error: 'damaged' });
    });

    it.each([
        ['an empty file', ''],
        ['a roster', 'Name,Number\nKen Ota,7'],
        ['other JSON', '{"name":"nineup"}'],
        ['deeply nested JSON', `${'['.repeat(100_000)}${']'.repeat(100_000)}`],
    ])('does not recognize %s', (_description, text) => {
        expect(parseBackup(Buffer.from(text))).toEqual({ error: 'unrecognized' });
    });
});
