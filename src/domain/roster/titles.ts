import { isPositionText } from './positionWords';

/** Matched in lowercase only, because "Will" and "An" are names. */
export const PROSE_WORD = 'the|from|for|with|at|is|are|has|will|can|cannot|not|we|our|your';

/** Patterns of a title, a note or a chat message. */
const TITLE_PATTERNS = [
    /\b(?:rosters?|line-?ups?|batting order|teams?|squad|players|season|league|division|tournament|schedule|varsity|games?)\b/i,
    /\b(?:baseball|softball|practice|starters|subs|reserves|staff|coaches|totals?|updated|printed|generated|exported|report|list|vs)\b/i,
    /\b(?:today|tonight|tomorrow|thanks?|please|everyone|hello|hey|see you|let me|regards|cheers)\b/i,
    new RegExp(`^\\D*(?<!\\S)(?:${PROSE_WORD})(?!\\S)`),
    /^(?:(?:from|to|cc|subject|date|sent|time|when|where|location|日時|場所|会場|持ち物) ?:|best,$)/i,
    /\b(?:\d\d?u|u\d\d?|20\d\d|(?:page|week) \d+|\d\d?(?::\d\d)? ?[ap]m|\d\d?:\d\d)\b/i,
    /名簿|一覧|オーダー|スタメン|メンバー|選手|チーム|クラブ|野球|少年団|大会|試合|集合|年度|^\S*年生|曜|合計|^計 ?\d|参加者|今週|来週|本日|以上|スタッフ|令和| 対 |\d月\d/,
    /^(?:[a-z]{3,4}\.?,? )?\d\d?\/\d\d?(?![\d/])|^(?:hi|ok|good|here|here['’]s) /i,
    /です|ます|ません|ください|お願い|よろしく|お疲れ/,
    /^(?:[■□◆◇▼▽★☆※【<≪《〈].*|sep=.?|```.*|# \D*|.*[:!?。])$/,
];
const MAX_NAME_WORD_COUNT = 6;
const WEEKDAY = /\b(?:mon|tues|wednes|thurs|fri|satur|sun)day\b/i;
/** Two capitalized words, with an optional jersey number and position: "Sunday Okoro", "7 Rick Monday C". */
const FULL_NAME = /^(?:\d+ )?\p{Lu}\S+ \p{Lu}\S+(?: \d+)?(?: [A-Z])?$/u;
const DATE_WORD =
    /\b(?:this|next|for|on|morning|night|doubleheader|jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|(?:sept?|nov|dec)(?:ember)?|oct(?:ober)?)\b/i;

function isWeekdayTitle(text: string): boolean {
    return WEEKDAY.test(text) && (!FULL_NAME.test(text) || DATE_WORD.test(text));
}

export function isTitle(text: string): boolean {
    return (
        text.split(' ').length > MAX_NAME_WORD_COUNT || isWeekdayTitle(text) || TITLE_PATTERNS.some((pattern) => pattern.test(text))
    );
}

/** Returns the position words of a heading such as "Pitchers (5):" or "【投手】", and "" for any other text. */
export function parseSectionHeading(text: string): string {
    const words = text.replace(/\(\d+[名人]?\)/, '').replace(/^[^\p{L}\p{N}]+|陣?[^\p{L}\p{N}]*$/gu, '');
    return isPositionText(words) ? words : '';
}
