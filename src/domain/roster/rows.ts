import { playerSchema, tagSchema, type Player } from '../records';
import { createSearchKey } from '../text';
import { parseHandPair, parseHands, type Hands } from './hands';
import { formatPositionList, parsePositions } from './positionWords';
import type { ColumnRole, RosterRecord, RosterRow, RosterTable } from './types';
import { hasLetterOrDigit, joinName, matchGroups, normalizeText, parseJerseyNumber, parseName } from './values';

export interface RosterPlayer extends Pick<Player, 'name' | 'nameReading' | 'jerseyNumber' | 'positions' | 'bats' | 'throws'> {
    tagNames: string[];
}

export type RowError = 'nameMissing' | 'nameUndecodable' | 'nameTooLong' | 'jerseyNumber' | 'readingTooLong' | 'tagTooLong';

const REPLACEMENT_CHARACTER = '\ufffd';
const TAG_SEPARATORS = /[/;,、]/;
const NAME_WITH_NUMBER_PATTERNS = [/^#?(?<number>\d{1,3})[ .]+(?<name>\D+)$/, /^(?<name>\D+?) \(?#?(?<number>\d{1,3})\)?$/];

const ROW_RULES: [RowError, (player: RosterPlayer) => boolean][] = [
    ['nameMissing', ({ name }) => name !== ''],
    ['nameUndecodable', ({ name }) => !name.includes(REPLACEMENT_CHARACTER)],
    ['nameTooLong', ({ name }) => name === '' || playerSchema.shape.name.safeParse(name).success],
    ['jerseyNumber', ({ jerseyNumber }) => playerSchema.shape.jerseyNumber.safeParse(jerseyNumber).success],
    ['readingTooLong', ({ nameReading }) => playerSchema.shape.nameReading.safeParse(nameReading).success],
    ['tagTooLong', ({ tagNames }) => tagNames.every((tagName) => tagSchema.shape.name.safeParse(tagName).success)],
];

function parseTags(text: string): string[] {
    const tagNames = normalizeText(text).split(TAG_SEPARATORS).filter(hasLetterOrDigit);
    const keys = tagNames.map(createSearchKey);
    return tagNames.filter((_, index) => keys.indexOf(keys[index]) === index).map((tagName) => tagName.trim());
}

function readHands(getText: (role: ColumnRole) => string): Hands {
    if (getText('batsThrows')) {
        return parseHandPair(getText('batsThrows'), 'bats');
    }
    return getText('throwsBats') ? parseHandPair(getText('throwsBats'), 'throws') : parseHands(getText('bats'), getText('throws'));
}

function readRow({ cells, section }: RosterRecord, roles: ColumnRole[]): RosterRow {
    const getValues = (role: ColumnRole): string[] => cells.filter((cell, index) => cell && roles[index] === role);
    const getText = (role: ColumnRole): string => getValues(role).join(' ');

    // League sites put the number in the name's cell.
    const nameCell = roles.includes('jerseyNumber') ? undefined : matchGroups(getText('name'), NAME_WITH_NUMBER_PATTERNS);
    const { name, nameReading } = parseName(nameCell?.name ?? getText('name'));
    const positionTexts = getValues('positions').length > 0 ? getValues('positions') : [section];
    return {
        name: name || joinName(getText('firstName'), getText('lastName')),
        nameReading: getText('nameReading') || nameReading,
        jerseyNumber: nameCell?.number ?? parseJerseyNumber(getText('jerseyNumber')),
        positions: formatPositionList([...new Set(positionTexts.flatMap((text) => parsePositions(text).positions))]),
        tags: parseTags(getValues('tags').join(',')).join(', '),
        ...readHands(getText),
    };
}

export function readRows({ records, roles }: RosterTable): RosterRow[] {
    return records.map((record) => readRow(record, roles));
}

/** Returns the values that importing `row` saves. */
export function toRosterPlayer(row: RosterRow): RosterPlayer {
    return {
        name: normalizeText(row.name),
        nameReading: normalizeText(row.nameReading),
        jerseyNumber: normalizeText(row.jerseyNumber),
        positions: parsePositions(row.positions).positions,
        tagNames: parseTags(row.tags),
        bats: row.bats,
        throws: row.throws,
    };
}

export function findRowErrors(player: RosterPlayer): RowError[] {
    return ROW_RULES.filter(([, isSatisfied]) => !isSatisfied(player)).map(([error]) => error);
}
