import { readName } from './lineFields';
import { countNumbers, hasPlayerDetail, tokenizeLine, type TokenizedLine } from './lineTokens';
import { isTitle, parseSectionHeading } from './titles';
import { hasLetter, isJapanese, isNameSuffix } from './values';

const LABELLED_LINE = /^(.+?)(?: ?: ?| - )(.+)$/;
const GROUP_LABEL =
    /^\D*(?:subs?|bench|reserves?|roster|(?:play|pitch|catch|field|start|hitt|batt|oth)ers|(?:in|out)field|\b[io]f|控え|補欠|ベンチ|参加者?|出席者?|手|メンバー)$/i;
const ENTRY_SEPARATOR = /[,;、]| and | & | (?=@)|(?<=さん|くん|ちゃん) |(?<=[\u3400-\u9fff])・(?=[\u3400-\u9fff])/;
const SPACE_BEFORE_NUMBER = /\s(?=#?\d{1,3}\s)/;
const FULL_NAME = /^\p{Lu}\S* \p{Lu}/u;

function splitEntries(text: string, separator: RegExp): TokenizedLine[] {
    return text.split(separator).filter(hasLetter).map(tokenizeLine);
}

function hasPlayerName({ tokens }: TokenizedLine): boolean {
    const name = readName(tokens);
    return name !== '' && !isNameSuffix(name) && !isTitle(name);
}

/** Splits "Ana, Ben, Cy" into one line for each player. Returns null for any other text. */
function splitPlainList(text: string): TokenizedLine[] | null {
    const entries = ENTRY_SEPARATOR.test(text) ? splitEntries(text, ENTRY_SEPARATOR) : [];
    const names = entries.map(({ tokens }) => readName(tokens));
    // Two parts are more often "Ota, Ken", or a player and a note, than two players.
    const isLongEnough =
        names.length > 2 || (names.length === 2 && names.every((name) => FULL_NAME.test(name) || isJapanese(name)));
    return isLongEnough && new Set(entries.map(hasPlayerDetail)).size === 1 && entries.every(hasPlayerName) ? entries : null;
}

/** Splits "Subs: Ana, Ben" or "P: Ana Diaz, Ben Lund" into one line for each player. Returns null for any other text. */
function splitLabelledList(text: string): TokenizedLine[] | null {
    const [, label = '', list = ''] = LABELLED_LINE.exec(text) ?? [];
    const entries = GROUP_LABEL.test(label) ? splitEntries(list, ENTRY_SEPARATOR) : splitPlainList(list);
    if (!entries?.length || !entries.every(hasPlayerName)) {
        return null;
    }
    const positions = parseSectionHeading(label);
    if (positions) {
        return entries.map((entry) => tokenizeLine(`${positions}: ${entry.text}`));
    }
    return GROUP_LABEL.test(label) ? [tokenizeLine(`${label}:`), ...entries] : null;
}

/** Splits a row of lists that are side by side, as in "3 Ana Diaz 15 Bo Lund". Returns null for any other text. */
function splitSideBySideLists(text: string): TokenizedLine[] | null {
    const entries = SPACE_BEFORE_NUMBER.test(text) ? splitEntries(text, SPACE_BEFORE_NUMBER) : [];
    const isNumberedPlayer = (entry: TokenizedLine): boolean =>
        countNumbers(entry.tokens) === 1 &&
        readName(entry.tokens).includes(' ') &&
        hasPlayerName(entry) &&
        !entry.text.includes(',');
    return entries.length > 1 && entries.every(isNumberedPlayer) ? entries : null;
}

/** Returns one line for each player that `line` lists. */
export function splitPlayers(line: TokenizedLine): TokenizedLine[] {
    return line.marker
        ? [line]
        : (splitLabelledList(line.text) ?? splitPlainList(line.text) ?? splitSideBySideLists(line.text) ?? [line]);
}
