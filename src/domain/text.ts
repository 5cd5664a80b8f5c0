const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

// One shared collator: `localeCompare` builds a new one for each call, which stalls Hermes on Android.
const collator = new Intl.Collator('ja', { numeric: true, sensitivity: 'base' });

/** Returns a key that is equal for texts that differ only in case, Latin accents, character width, kana script or whitespace. */
export function createSearchKey(text: string): string {
    return text
        .normalize('NFKD')
        .replace(/[\u0300-\u036f\s]/g, '')
        .normalize('NFC')
        .toLowerCase()
        .replace(/[ァ-ヶ]/g, (character) => String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET));
}

export function compareText(first: string, second: string): number {
    return collator.compare(first, second);
}
