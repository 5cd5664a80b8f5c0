import { STANDARD_POSITIONS, type RosterPosition } from '../positions';
import { normalizeText } from './values';

const INFIELD: RosterPosition[] = ['1B', '2B', '3B', 'SS'];
const OUTFIELD: RosterPosition[] = ['LF', 'CF', 'RF'];

/** Each entry: the positions, the words that name them anywhere, and the words that name them only in a position column. */
const SYNONYMS: [RosterPosition[], string, string][] = [
    [['P'], 'p rhp lhp sp rp pitcher pitchers 投 投手 先発投手 ピッチャー', 'pitch pitching closer reliever 先発 中継ぎ 抑え'],
    [['C'], 'c catcher catchers 捕 捕手 キャッチャー', 'catch catching'],
    [['1B'], '1b 1st firstbase 1stbase 一 一塁 一塁手 1塁 1塁手 ファースト', 'first'],
    [['2B'], '2b 2nd secondbase 2ndbase 二 二塁 二塁手 2塁 2塁手 セカンド', 'second'],
    [['3B'], '3b 3rd thirdbase 3rdbase 三 三塁 三塁手 3塁 3塁手 サード', 'third'],
    [['SS'], 'ss shortstop 遊 遊撃 遊撃手 ショート ショートストップ', 'short'],
    [['LF'], 'lf leftfield 左 左翼 左翼手 レフト', 'left'],
    [['CF'], 'cf lcf rcf centerfield centrefield 中 中堅 中堅手 センター', 'center centre lc rc 左中 右中'],
    [['RF'], 'rf rightfield 右 右翼 右翼手 ライト', 'right'],
    [['DH'], 'dh designatedhitter 指 指名打者', 'd 指名'],
    [INFIELD, 'if inf infield infielder infielders 内 内野 内野手', ''],
    [OUTFIELD, 'of outfield outfielder outfielders 外 外野 外野手', ''],
    [['2B', 'SS'], 'mif middleinfield', 'mi'],
    [['1B', '3B'], 'cif cornerinfield', 'ci'],
    [[], 'util utl ut utility eh ユーティリティ ユーティリティー', ''],
];

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep'];
const SEPARATORS = /[\s/\\,;、・&+|()\-–.:=>→]+|兼|\b(?:and|or)\b/;

function createWordMap(getWords: (entry: (typeof SYNONYMS)[number]) => string): Map<string, RosterPosition[]> {
    return new Map(SYNONYMS.flatMap((entry) => (getWords(entry).match(/\S+/g) ?? []).map((word) => [word, entry[0]] as const)));
}

const POSITIONS_BY_WORD = createWordMap(([, words]) => words);
const POSITIONS_BY_COLUMN_WORD = createWordMap(([, words, columnWords]) => `${words} ${columnWords}`);
const JAPANESE_WORD = new RegExp(
    [...POSITIONS_BY_COLUMN_WORD.keys()]
        .filter((word) => !/[a-z]/.test(word))
        .sort((first, second) => second.length - first.length)
        .join('|'),
    'g'
);

/** Joins each phrase such as "First Baseman" or "left-handed pitcher" into its one word of `SYNONYMS`. */
export function joinPositionPhrases(text: string): string {
    return text
        .replace(/\b(?:(?:left|right)[ -]?hand(?:ed)?|starting|relief) (?=pitcher)/gi, '')
        .replace(/\b(?:left|right)[ -](?=cent(?:er|re)\b)/gi, '')
        .replace(/\b(first|second|third|1st|2nd|3rd)[ -]?(base)(?:man|men)?\b/gi, '$1$2')
        .replace(/\b(left|center|centre|right|in|out)[ -]?(field)(?:ers?)?\b/gi, '$1$2')
        .replace(/\b(short|designated|middle|corner)[ -](stop|hitter|infield)\b/gi, '$1$2');
}

/** Reverses Excel's date conversion: "2-Jan" and "1月2日" were typed as 1/2, and "7/8/2009" as 7/8/9. */
function restoreDateNumbers(text: string): string {
    return text
        .replace(/^(\d\d?)[ -]([a-z]{3})\b/, '$2/$1')
        .replace(/\b[a-z]{3}\b/g, (word) => (MONTHS.includes(word) ? String(MONTHS.indexOf(word) + 1) : word))
        .replace(/[ t]\d\d?:\d\d.*$/, '')
        .replace(/(\d)[年月日]/g, '$1/')
        .replace(/\b(?:200|0)(\d)\b/g, '$1');
}

function lookUpColumnWord(word: string): RosterPosition[] | undefined {
    if (/^[1-9]$/.test(word)) {
        return [STANDARD_POSITIONS[Number(word) - 1]];
    }
    // Japanese lists need no separator: 投捕 is two positions.
    const japaneseWords = word.match(JAPANESE_WORD);
    if (japaneseWords?.join('') === word) {
        return japaneseWords.flatMap((japaneseWord) => POSITIONS_BY_COLUMN_WORD.get(japaneseWord) ?? []);
    }
    return POSITIONS_BY_COLUMN_WORD.get(word);
}

function splitWords(text: string): string[] {
    return joinPositionPhrases(text).toLowerCase().split(SEPARATORS).filter(Boolean);
}

/** Reads the cell of a position column. Positions keep their order and appear once. */
export function parsePositions(text: string): { positions: RosterPosition[]; unknownWords: string[] } {
    const words = splitWords(restoreDateNumbers(normalizeText(text).toLowerCase()));
    const matches = words.map(lookUpColumnWord);
    return {
        positions: [...new Set(matches.flatMap((positions) => positions ?? []))],
        unknownWords: words.filter((_, index) => !matches[index]),
    };
}

/** Returns whether `text` consists of position words only. Digits and words that are also names, such as "Short", do not count. */
export function isPositionText(text: string): boolean {
    const words = splitWords(text);
    return words.length > 0 && !text.endsWith('.') && words.every((word) => POSITIONS_BY_WORD.has(word));
}

/** Returns the shortest text that `parsePositions` reads back as `positions`. */
export function formatPositionList(positions: RosterPosition[]): string {
    return positions.join('/').replace(INFIELD.join('/'), 'IF').replace(OUTFIELD.join('/'), 'OF');
}
