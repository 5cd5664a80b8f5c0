import { createFirstEntry } from '../src/domain/history';
import { DEFAULT_SETTINGS, type ActiveShare, type Settings } from '../src/domain/records';
import type { RecordSet } from '../src/state/persistence';
import {
    encodePage,
    encodeValue,
    FIRST_HISTORY_INDEX,
    getRecordKey,
    SETTINGS_ID,
    type RecordKind,
} from '../src/state/persistence/format';
import type { KeyValuePair } from '../src/state/persistence/keyValueStorage';
import { FakeAsyncStorage } from './fakes/asyncStorage';

export interface StorageSeed extends Partial<RecordSet> {
    shares?: ActiveShare[];
    settings?: Partial<Settings>;
}

function encodeRecord(kind: RecordKind, id: string, data: unknown): KeyValuePair {
    return [getRecordKey(kind, id), encodeValue(data)];
}

/** Returns a fake storage that holds `seed`. Each lineup has the history entry 0. */
export function createSeededStorage(seed: StorageSeed = {}, platform?: 'android' | 'ios'): FakeAsyncStorage {
    const { teams = [], tags = [], players = [], lineups = [], shares = [], settings } = seed;
    const pairs = [
        ...(settings ? [encodeRecord('settings', SETTINGS_ID, { ...DEFAULT_SETTINGS, ...settings })] : []),
        ...teams.map((team) => encodeRecord('team', team.id, team)),
        ...tags.map((tag) => encodeRecord('tag', tag.id, tag)),
        ...players.map((player) => encodeRecord('player', player.id, player)),
        ...shares.map((share) => encodeRecord('share', share.id, share)),
        ...lineups.flatMap((lineup, index) => [
            encodeRecord('lineup', lineup.id, { lineup, history: FIRST_HISTORY_INDEX }),
            encodePage([createFirstEntry(`entry-${index}`, lineup, 'created', lineup.createdAt)]),
        ]),
    ];
    return new FakeAsyncStorage(pairs, platform);
}
