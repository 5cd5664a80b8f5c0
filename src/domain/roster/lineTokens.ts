import { isHandPair } from './hands';
import { isPositionText, joinPositionPhrases } from './positionWords';
import { PROSE_WORD } from './titles';
import { hasKanji, hasLetter, isKana, isNameSuffix, normalizeText } from './values';

type TokenKind = 'word' | 'number' | 'jerseyNumber' | 'position' | 'hands' | 'reading' | 'role' | 'gap' | 'comma' | 'other';

export interface Token {
    kind: TokenKind;
    text: string;
}

export interface TokenizedLine {
    text: string;
    /** The leading "1.", "①" or "1番" as its digits, "" for a bullet, and null when the line has no list marker. */
    marker: string | null;
    tokens: Token[];
}

const CHAT_PREFIX = /^(?:\[[^\]]*\d:\d\d[^\]]*\]|[\d/.]+,? \d\d?:\d\d(?: ?[ap]m)? -) [^:]+: ?/i;
const LIST_MARKER = /^(?:\(?(\d{1,3})(?:\.(?!\d)|\)|番|(?= ?\(\D+\)))|(?:[-*] )?\[[ xX]\]|[-•・●○◯◦▪>*](?!\S*\*))/;
/** Position words that are also initials or names: Mike C, 田中 一, ライト. */
const AMBIGUOUS_POSITION = /^(?:[pc一二三左中右内外]|ライト)$/i;
const ROLE_WORD =
    /^(?:head|asst\.?|assistant|coach|manager|captain|capt\.?|sub|選手|監督|コーチ|主将|副主将|キャプテン|マネージャー|先発|控え|補欠|ベンチ|助っ人)$/i;
const NOTE_WORD = new RegExp(`^(?:${PROSE_WORD}|age)$`);
const KANJI_DIGITS = '一二三四五六七八九';
const KATAKANA_POSITION = 'ピッチャー|キャッチャー|ファースト|セカンド|サード|ショート|レフト|センター|ライト';

/** Rewrites that make each token a word of its own. ";" stands for any punctuation that ends a name. */
const REWRITES: [RegExp, string][] = [
    [/\(?\d{3}\)?[ .-]\d{3}[ .-]\d{4}|\d+:\d\d/g, ' ; '],
    [/(?:\b(?:name|player|position|pos)|氏名|名前|ポジション|守備(?:位置)?) ?:/gi, ' ; '],
    [/\bbats:? ([RLS])[a-z]*[ ,/|]+throws:? ([RL])[a-z]*/gi, ' $1/$2 '],
    // After a full position word, 右 and 左 are the throwing and batting hands rather than RF and LF.
    [/手\s+([右左])[\s/・]+([右左両])(?!\S)/g, '手 $1投$2打'],
    [/(?:#|\bno\.?|\bnumber|\bjersey(?: ?#)?|背番号?):? ?(\d+)番?/gi, ' #$1 '],
    [/\(([\u3040-\u30ff ]+)\)/g, ' ; $1 ; '],
    [/ [-/]+ |[–—―:|()[\]【】「」<>→…=]|\.{2,}/g, ' ; '],
    [/[,、]/g, ' , '],
    [/(?<!\S)@(?=\p{L})|[*_~\p{Extended_Pictographic}\ufe0f\u200d\u{1f3fb}-\u{1f3ff}]/gu, ' '],
    // Japanese has no spaces between a number, a position word and a name.
    [/(^| )(\d+)(?=[\u3040-\u9fff])(?![年塁歳才番月日名人時])/g, '$1$2 '],
    [/^([A-Z])\.(?=[\u3040-\u9fff])/, '$1 ; '],
    [/([\u3040-\u9fff])(\d+)(?= |$)/g, '$1 $2'],
    [new RegExp(`(${KATAKANA_POSITION})・?(?=[\\u3400-\\u9fff])`, 'g'), '$1 '],
    [new RegExp(`([\\u3400-\\u9fff])・?(${KATAKANA_POSITION})`, 'g'), '$1 $2'],
    [/(?:[投捕]|[一二三]塁|遊撃|[左右]翼|中堅|[内外]野)手/g, ' $& '],
];

/** The first rule that matches gives a word its kind. */
const TOKEN_RULES: [TokenKind, (word: string) => boolean][] = [
    ['gap', (word) => word === '\t'],
    ['comma', (word) => word === ','],
    ['jerseyNumber', (word) => /^#\d+$/.test(word)],
    ['number', (word) => /^\d{1,3}番?$/.test(word)],
    ['hands', isHandPair],
    ['position', (word) => isPositionText(word) || /^[1-9](?:\/[1-9]){2,}$/.test(word)],
    ['role', (word) => ROLE_WORD.test(word)],
    ['other', (word) => NOTE_WORD.test(word) || /\d\D*\d|^\d|\d年|@/.test(word)],
    ['word', hasLetter],
];

/** Returns the texts of the tokens of `kind`. A number loses its "#" or "番". */
export function getTexts(tokens: Token[], kind: TokenKind): string[] {
    return tokens.filter((token) => token.kind === kind).map(({ text }) => text.replace(/^#|番$/, ''));
}

export function countNumbers(tokens: Token[]): number {
    return tokens.filter(({ kind }) => kind === 'number' || kind === 'jerseyNumber').length;
}

export function hasPlayerDetail({ tokens }: TokenizedLine): boolean {
    return countNumbers(tokens) > 0 || tokens.some(({ kind }) => kind === 'position');
}

export function isCertainPosition({ kind, text }: Token): boolean {
    return kind === 'position' && !AMBIGUOUS_POSITION.test(text);
}

/** "Ota-7" and "遊撃・佐藤" are two tokens, while "P/1B", "R/R" and "Nguyen-Bell" are one. */
function splitCompound(word: string): string[] {
    if (!/[・/-]/.test(word) || isPositionText(word) || isHandPair(word) || !hasLetter(word) || word.includes('@')) {
        return [word];
    }
    const isDetail = (part: string): boolean => /^\d+$/.test(part) || (isPositionText(part) && !AMBIGUOUS_POSITION.test(part));
    return word
        .replace(/[^・-]+/g, (part) => (isDetail(part) ? `/${part}/` : part))
        .split('/')
        .map((part) => part.replace(/^[・-]|[・-]$/g, ''));
}

function splitWords(text: string): string[] {
    const rewrittenText = REWRITES.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
    return (joinPositionPhrases(rewrittenText).match(/\t|\S+/g) ?? []).flatMap(splitCompound);
}

/** Kana is a reading when it follows a name in brackets, or follows both parts of a name. */
function isReading(word: string, previousTokens: Token[]): boolean {
    const previousWords = getTexts(previousTokens, 'word');
    const isSeparated = previousTokens.at(-1)?.text === ';' || previousTokens.at(-1)?.kind === 'reading';
    return isKana(word) && previousWords.some(hasKanji) && (isSeparated || previousWords.length >= 2);
}

function getTokenKind(word: string, previousTokens: Token[], nextWord = ''): TokenKind {
    const kind = TOKEN_RULES.find(([, matches]) => matches(word))?.[0] ?? 'other';
    // The comma of "Halloran, Jr." is part of the name.
    if (kind === 'comma' && previousTokens.at(-1)?.kind === 'word' && isNameSuffix(nextWord)) {
        return 'word';
    }
    return kind === 'word' && isReading(word, previousTokens) ? 'reading' : kind;
}

/** Rewrites "①", a keycap emoji and "一番" as "1.". NFKC would turn ① into a plain digit, which reads as a jersey number. */
function normalizeMarker(line: string): string {
    return line
        .replace(/^\s*([①-⑳]|\d(?=\ufe0f?\u20e3))(?:\ufe0f?\u20e3)?/, '$1.')
        .replace(
            /^\s*([一二三四五六七八九])番(?![ヶケ\u3400-\u9fff])/,
            (_, digit: string) => `${KANJI_DIGITS.indexOf(digit) + 1}.`
        );
}

export function tokenizeLine(line: string): TokenizedLine {
    const text = normalizeMarker(line)
        .split('\t')
        .map(normalizeText)
        .join('\t')
        .trim()
        .replace(CHAT_PREFIX, '')
        .replace(/^"?([^"]*)"?$/, '$1');
    const markerMatch = LIST_MARKER.exec(text);
    const words = splitWords(text.slice(markerMatch?.[0].length)).filter(Boolean);
    const tokens: Token[] = [];
    words.forEach((word, index) => tokens.push({ kind: getTokenKind(word, tokens, words[index + 1]), text: word }));
    return { text, marker: markerMatch ? (markerMatch[1] ?? '') : null, tokens };
}
