import { jerseyNumberSchema, type Player } from '../records';
import { createSearchKey } from '../text';

/** Returns the player of `roster` who wears `typedNumber`. A blank or invalid number matches nobody. */
export function findPlayerByNumber(roster: Player[], typedNumber: string): Player | undefined {
    const { data: jerseyNumber } = jerseyNumberSchema.safeParse(typedNumber);
    return jerseyNumber ? roster.find((player) => player.jerseyNumber === jerseyNumber) : undefined;
}

/** Returns the record whose name has the same search key as `name`. */
export function findByName<NamedRecord extends { name: string }>(records: NamedRecord[], name: string): NamedRecord | undefined {
    const nameKey = createSearchKey(name);
    return records.find((record) => createSearchKey(record.name) === nameKey);
}

/** An unchanged `currentName` is always available, because an import can leave two records with one name. */
export function isNameAvailable(records: { name: string }[], name: string, currentName = ''): boolean {
    return createSearchKey(name) === createSearchKey(currentName) || findByName(records, name) === undefined;
}
