// Shift_JIS names use compatibility ideographs such as U+FA10, which NFKC would replace with another glyph.
const NORMALIZABLE_TEXT = /[^\uf900-\ufaff]+/g;
const INVISIBLE_CHARACTERS = /[^\P{Cc}\s]|[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/gu;
const JAPANESE_CHARACTER = /[\u3040-\u30ff\u3400-\u9fff\uf900-\ufaff]/;
const KANA_TEXT = /^[\u3040-\u30ff ]+$/;
const NAME_SUFFIX = /^(?:jr|sr|ii|iii|iv)\.?$/i;
const CHECK_MARK = /^(?:x|y|yes|true|[✓✔✅☑○◯〇◎●]\ufe0f?)$/i;
const KANJI = /[\u3400-\u9fff\uf900-\ufaff]/;
/** Captain marks, school grades and honorifics. An honorific needs a kanji before it, because まーくん is a nickname. */
const NAME_ANNOTATIONS =
    /^[◎○◯★☆*]+ ?| ?[◎○◯★☆*]+$| ?\((?:c|capt\.?|captain|副?主将|キャプテン|\d年生?)\)$|(?<=[\u3400-\u9fff]) ?(?:くん|さん|ちゃん)$/gi;
/** A form's cell can hold the reading in brackets, or on its own line above or below the name. */
const NAME_WITH_READING_PATTERNS = [
    /^(?<name>[^(]+?) ?\((?<nameReading>[\u3040-\u30ff ]+)\)$/,
    /^(?<nameReading>[\u3040-\u30ff]+ [\u3040-\u30ff]+) (?<name>[\u3400-\u9fff].*)$/,
    /^(?<name>[\u3400-\u9fff]\S* \S+) (?<nameReading>[\u3040-\u30ff]+ [\u3040-\u30ff]+)$/,
];

/** Converts full-width letters and half-width kana, removes invisible characters and collapses whitespace. */
export function normalizeText(text: string): string {
    return text
        .replace(INVISIBLE_CHARACTERS, '')
        .replace(/´/g, '’')
        .replace(NORMALIZABLE_TEXT, (segment) => segment.normalize('NFKC'))
        .replace(/\s+/g, ' ')
        .trim();
}

export function hasLetter(text: string): boolean {
    return /\p{L}/u.test(text);
}

export function hasLetterOrDigit(text: string): boolean {
    return /[\p{L}\p{N}]/u.test(text);
}

export function isJapanese(text: string): boolean {
    return JAPANESE_CHARACTER.test(text);
}

export function hasKanji(text: string): boolean {
    return KANJI.test(text);
}

export function isKana(text: string): boolean {
    return KANA_TEXT.test(text);
}

export function isCheckMark(text: string): boolean {
    return CHECK_MARK.test(text);
}

export function isNameSuffix(text: string): boolean {
    return NAME_SUFFIX.test(text);
}

/** Returns the named groups of the first of `patterns` that matches `text`. */
export function matchGroups(text: string, patterns: RegExp[]): Record<string, string> | undefined {
    return patterns.map((pattern) => pattern.exec(text)?.groups).find(Boolean);
}

export function joinName(firstName: string, lastName: string): string {
    return (isJapanese(firstName + lastName) ? `${lastName} ${firstName}` : `${firstName} ${lastName}`).trim();
}

/** Reads "Ota, Ken" as "Ken Ota", and splits the reading from "山田 太郎(やまだ たろう)". A placeholder such as "-" is no name. */
export function parseName(text: string): { name: string; nameReading: string } {
    const plainText = text.replace(NAME_ANNOTATIONS, '');
    const { name = plainText, nameReading = '' } = matchGroups(plainText, NAME_WITH_READING_PATTERNS) ?? {};
    const parts = name.split(/, ?/);
    if (parts.length === 2 && !isNameSuffix(parts[1])) {
        return { name: joinName(parts[1], parts[0]), nameReading };
    }
    return { name: hasLetterOrDigit(name) ? name : '', nameReading };
}

export function isJerseyNumber(text: string): boolean {
    return /^(?:#|no\.?|['=])? ?"?\d{1,3}(?:\.0+|番|")?$/i.test(text);
}

/** Reads "#7", "7.0" and "7番" as "7", and "TBD" as no number. Text with several numbers is kept, for the coach to correct. */
export function parseJerseyNumber(text: string): string {
    const numbers = text.replace(/[.,]0+$|^#DIV\/0!$/, '').match(/\d+/g) ?? [''];
    return numbers.length === 1 ? numbers[0] : text;
}

/** Returns whether `values` count 1, 2, 3 and so on, as row indexes and batting orders do. The count can restart in each section. */
export function isIndexSequence(values: string[]): boolean {
    const numbers = values.filter(Boolean).map(Number);
    return numbers[0] === 1 && numbers.every((number, index) => number === 1 || number === numbers[index - 1] + 1);
}

export function isMajority<Value>(values: Value[], predicate: (value: Value) => boolean): boolean {
    return values.filter(predicate).length * 2 > values.length;
}
