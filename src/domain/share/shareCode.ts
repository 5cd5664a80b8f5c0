export const CODE_LENGTH = 4;

/** Returns up to `CODE_LENGTH` ASCII digits from typed or pasted `text`, which can be a whole message that contains the code. */
export function extractCodeDigits(text: string): string {
    const digitRuns = text.normalize('NFKC').match(/\d+/g) ?? [];
    return digitRuns.find((run) => run.length === CODE_LENGTH) ?? digitRuns.join('').slice(0, CODE_LENGTH);
}
