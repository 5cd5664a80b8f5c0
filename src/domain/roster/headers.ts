import { createSearchKey } from '../text';
import { isNameRole } from './columnRoles';
import { isPositionText } from './positionWords';
import type { ColumnRole } from './types';
import { isJerseyNumber } from './values';

/** When several columns match one role, the highest rank takes precedence: "Player First Name" over "First Name", "背番号" over "No.". */
export const HEADER_RANKS = { generic: 1, specific: 2, playerPrefix: 3 } as const;

export interface HeaderMatch {
    role: ColumnRole;
    rank: number;
}

// Patterns match a whole header key: lowercase, in hiragana, with no spaces, accents or punctuation other than "#".
const PLAYER =
    '(?:player|athlete|participant|child|kid|student|member|registrant)s?|選手|部員|団員|児童|生徒|参加者|めんばー|お子(?:様|さま|さん)|子(?:供|ども)';
const READING =
    'ふりがな|よみがな|読みがな|読み仮名|振り仮名|よみかた|読み方|よみ|読み|かな|かたかな|ひらがな|reading|furigana|kana';
const JAPANESE_NAME = '氏名|お?名前|姓名|姓|名';
const NUMBER = '#|no|nos|num|nbr|nr|number|nummer|numero';
const ORDINAL = 'primary|secondary|main|other|alt|alternate|additional|preferred|default|fielding|field|defensive|1st|2nd|3rd';
const JAPANESE_ORDINAL = 'めいん|さぶ|主な?|希望|登録|第[1-3一二三](?:希望)?';

const SYNONYMS: [ColumnRole, string, number?][] = [
    ['name', `(?:full|display|roster)?names?|lastfirst|firstlast|firstandlastname|${PLAYER}|氏名|お?名前|なまえ|姓名|登録名`],
    [
        'name',
        '(?:選手|部員|めんばー)名|nameof(?:player|child|athlete)|namelastfirst|lastnamefirstname|nombre|jugador|batters?|hitters?|who|打者',
    ],
    ['name', 'pitchers|catchers|infielders|outfielders'],
    ['firstName', '(?:legal)?(?:first|given|f)(?:name)?|forename|vorname|prenom|名|下の名前'],
    ['lastName', '(?:legal)?(?:last|l)(?:name|initial)?|familyname|surname|nachname|apellidos?|姓|氏|苗字|名字'],
    ['nameReading', `(?:${JAPANESE_NAME}|name)?(?:${READING})(?:${JAPANESE_NAME})?|せい|めい|しめい`],
    ['jerseyNumber', `(?:jersey|uniform|uni|shirt|squad|back)(?:${NUMBER})|背番号?|背(?:${NUMBER})|ゆにふぉーむ番号|ぜっけん`],
    ['jerseyNumber', `${NUMBER}|jersey|uniform|uni|un|dorsal|番号|なんばー`, HEADER_RANKS.generic],
    [
        'jerseyNumber',
        `.*(?:(?:jersey|uniform)(?:number|#)|背番号).*|(?:preferred|assigned|requested)(?:${NUMBER})`,
        HEADER_RANKS.generic,
    ],
    ['positions', '(?:what|which|favou?rite).*position.*'],
    ['positions', `(?:${ORDINAL})?(?:pos|posn|positions?|posicion)(?:played|preferences?|[1-9])?|plays|fielding`],
    ['positions', `(?:${JAPANESE_ORDINAL})?(?:守備|守備位置|ぽじしょん|ぽじ)[1-9]?|位置|守`],
    ['tags', '(?:tags?|たぐ)[1-9]?|labels?|らべる'],
    ['bats', 'b|bats?|batting|hits|(?:bat|bats|batting)(?:hand|side|handedness)|打|打席|打ち|打ち方|利き打ち'],
    ['throws', 't|thw|throws?|(?:throw|throws|throwing)(?:hand|arm|handedness)?|投|投げ|利き腕|利き手|利き投げ'],
    ['batsThrows', 'bt|bats?(?:and)?(?:throws?|thw)|打投'],
    ['throwsBats', 'tb|throws?(?:and)?bats?|投打|投げ打ち|利き投打'],
];

const MATCHERS = SYNONYMS.map(([role, pattern, rank = HEADER_RANKS.specific]) => ({
    role,
    rank,
    pattern: new RegExp(`^(?:${pattern})$`),
}));
const PLAYER_PREFIX = new RegExp(`^(?:${PLAYER})の?(?=.)`);
const OTHER_PERSON = /parent|guardian|contact|emergency|account|保護者|代表者|連絡/;
/** The second half of a bilingual header such as "氏名 / Name". */
const ENGLISH_LABEL = /(?<=[\u3040-\u9fff])\/?[a-z.]+$/;
const MAX_HEADER_LENGTH = 60;

function matchKey(key: string): HeaderMatch | null {
    const playerMatch = PLAYER_PREFIX.test(key) && MATCHERS.find(({ pattern }) => pattern.test(key.replace(PLAYER_PREFIX, '')));
    const match = MATCHERS.find(({ pattern }) => pattern.test(key));
    if (match && (!playerMatch || match.role === 'name')) {
        return { role: match.role, rank: playerMatch ? HEADER_RANKS.playerPrefix : match.rank };
    }
    return playerMatch ? { role: playerMatch.role, rank: playerMatch.rank + 1 } : null;
}

/** Returns the role that a header cell names. A note in brackets, as in "Name (required)", counts only if it changes the role. */
export function matchHeader(header: string): HeaderMatch | null {
    const text = header.length > MAX_HEADER_LENGTH ? '' : createSearchKey(header);
    // "TB" without a separator is the statistic total bases.
    if (!text || text === 'tb' || OTHER_PERSON.test(text)) {
        return null;
    }
    const keys = [text, text.replace(/[([【※].*/, ''), text.replace(/^(?:氏名|名前|name)\(/, ''), text.replace(ENGLISH_LABEL, '')];
    return keys.map((key) => matchKey(key.replace(/[^\p{L}\p{N}#]/gu, ''))).find(Boolean) ?? null;
}

/** Returns whether `cells` is a name header followed by innings or positions, as in "Name, 1, 2, 3" and "Name, P, C, 1B". */
function isGridHeader([firstCell, ...otherCells]: string[]): boolean {
    return (
        otherCells.length > 2 &&
        otherCells.every((cell) => isJerseyNumber(cell) || isPositionText(cell)) &&
        matchHeader(firstCell)?.role === 'name'
    );
}

/** Returns the number of roles that `cells` names as a header row, or 0 for any other row. */
export function scoreHeader(cells: string[]): number {
    const roles = new Set(cells.flatMap((cell) => matchHeader(cell)?.role ?? []));
    if (isGridHeader(cells)) {
        return roles.size;
    }
    const hasNumber = cells.some(isJerseyNumber);
    const hasName = [...roles].some(isNameRole);
    // Without a name header, a row with a number is a player whose cells, such as 投 or "No", are also header words.
    const isHeader = roles.size >= 2 ? hasName || !hasNumber : hasName && !hasNumber && !cells.some(isPositionText);
    return isHeader ? roles.size : 0;
}
