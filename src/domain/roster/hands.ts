import type { Player } from '../records';

export type Hands = Pick<Player, 'bats' | 'throws'>;
type Side = NonNullable<Player['bats']>;

const SIDE_PATTERNS: [Side, RegExp][] = [
    ['S', /^(?:s|sh|switch.*|b|both.*|両.*|左右.*|スイッチ.*)$/i],
    ['R', /^(?:r|rh[bhp]?|right.*|右.*)$/i],
    ['L', /^(?:l|lh[bhp]?|left.*|左.*)$/i],
];
const LABELLED_THROWS = /(左右|[右左両])投|throws?:? ?(\w+)/i;
const LABELLED_BATS = /(左右|[右左両])打|bats?:? ?(\w+)/i;
const HAND_PAIR = /^(?:[RLSB][/-][RL]|(?:(?:左右|[右左両])(?:投げ?|打ち?)[ /・]?){1,2})$/;

function parseSide(text = ''): Side | null {
    return SIDE_PATTERNS.find(([, pattern]) => pattern.test(text.trim()))?.[0] ?? null;
}

export function parseHands(batsText: string | undefined, throwsText: string | undefined): Hands {
    const throws = parseSide(throwsText);
    return { bats: parseSide(batsText), throws: throws === 'S' ? null : throws };
}

/** Reads a cell that holds both hands, such as "L/R" or "右投左打". Labels in the cell take priority over `firstHand`. */
export function parseHandPair(text: string, firstHand: keyof Hands): Hands {
    const [bats, throws] = [LABELLED_BATS, LABELLED_THROWS].map((pattern) => pattern.exec(text)?.slice(1).join(''));
    if (bats || throws) {
        return parseHands(bats, throws);
    }
    const [first, second] = text.length === 2 ? [...text] : text.split(/ ?[/\-・,|] ?| /);
    return firstHand === 'bats' ? parseHands(first, second) : parseHands(second, first);
}

/** Returns whether `text` is recognizable as hands without a header. */
export function isHandPair(text: string): boolean {
    return HAND_PAIR.test(text);
}
