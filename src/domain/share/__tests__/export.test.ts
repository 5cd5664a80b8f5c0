import { countPayloadBytes, createExportPayload, extractCodeDigits, MAX_BACKUP_BYTES, serializeBackup, summarizePayload } from '..';
import { buildFullLineup, buildLineup, buildPlayer, buildRoster, buildTag, buildTeam } from '../../../../test/builders';
import { buildRecords, NO_RECORDS } from './helpers';

const DOCKERS = buildTeam({ id: 'team-2', name: 'Dockers' });
const DOCKER = buildPlayer({ id: 'docker', teamId: 'team-2', name: 'Kai Ito', tagIds: ['tag-2'] });
const RECORDS = buildRecords({
    teams: [buildTeam(), DOCKERS],
    tags: [buildTag(), buildTag({ id: 'tag-2', name: 'Lefties' })],
    players: [...buildRecords().players, DOCKER],
    lineups: [buildFullLineup(), buildLineup({ id: 'lineup-2', title: 'Scrimmage' })],
});

describe('createExportPayload', () => {
    it('sends a lineup with its team, players, bench and their tags, and nothing else', () => {
        expect(createExportPayload(RECORDS, new Set(['lineup-1']))).toEqual(buildRecords());
    });

    it('sends a team with its roster and without its lineups', () => {
        expect(createExportPayload(RECORDS, new Set(['team-1']))).toEqual(buildRecords({ lineups: [] }));
    });

    it('sends only the name and number of a placed player who moved to another team', () => {
        const lineups = [buildFullLineup([...buildRoster(8), DOCKER])];

        const payload = createExportPayload({ ...RECORDS, lineups }, new Set(['lineup-1']));

        expect(payload.lineups[0].playerSnapshots.docker).toEqual({ name: 'Kai Ito', nameReading: '', jerseyNumber: '' });
        expect(payload.players.map(({ id }) => id)).not.toContain('docker');
        expect(JSON.stringify(payload)).not.toMatch(/Dockers|Lefties/);
    });

    it('drops the snapshot of a player whom the lineup no longer refers to', () => {
        const lineups = [buildLineup({ playerSnapshots: { docker: { name: 'Kai Ito', nameReading: '', jerseyNumber: '' } } })];

        expect(JSON.stringify(createExportPayload({ ...RECORDS, lineups }, new Set(['lineup-1'])))).not.toContain('Kai Ito');
    });

    it('sends the current name of a renamed player, not the old one', () => {
        const players = RECORDS.players.map((player) => (player.name === 'Ken Ota' ? { ...player, name: 'Kenji Ota' } : player));

        expect(JSON.stringify(createExportPayload({ ...RECORDS, players }, new Set(['lineup-1'])))).not.toContain('Ken Ota');
    });
});

it('summarizes a payload by its titles and roster sizes', () => {
    expect(summarizePayload(RECORDS)).toEqual({
        lineupTitles: ['Spring opener', 'Scrimmage'],
        teams: [
            { name: 'Hawks', playerCount: 10 },
            { name: 'Dockers', playerCount: 1 },
        ],
    });
});

it('counts UTF-8 bytes, as the server does', () => {
    const payload = { ...NO_RECORDS, teams: [buildTeam({ name: '𠮷田ホークス' })] };

    expect(countPayloadBytes(payload)).toBe(Buffer.byteLength(JSON.stringify(payload)));
});

it('writes no backup that would be too large to open', () => {
    const player = buildPlayer({ name: '名'.repeat(40), nameReading: 'な'.repeat(40) });
    const playerCount = Math.ceil(MAX_BACKUP_BYTES / Buffer.byteLength(JSON.stringify(player)));

    expect(serializeBackup({ ...NO_RECORDS, players: Array(playerCount).fill(player) })).toBeNull();
});

it.each([
    ['0042', '0042'],
    ['40', '40'],
    ['４０７２', '4072'],
    [' 40 72\n', '4072'],
    ['4-0-7-2', '4072'],
    ['U12 game on 4/10, code 4072', '4072'],
    ['コードは「４０７２」です', '4072'],
    ['no digits', ''],
])('reads %j as the digits %j', (text, expectedDigits) => {
    expect(extractCodeDigits(text)).toBe(expectedDigits);
});
