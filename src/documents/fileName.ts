import type { OutputModel } from './outputModel';

// File systems allow 255 bytes, and a character takes up to 4.
const MAX_PART_LENGTH = 24;

function sanitizePart(text: string): string {
    const words =
        text
            .normalize('NFC')
            .replace(/['’]/g, '')
            .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
    return [...words.join('-')].slice(0, MAX_PART_LENGTH).join('');
}

/** Returns a name such as `Hawks_vs_Bears_2027-04-10_Lineup-card.pdf`, with only letters, digits, hyphens and underscores. */
export function createFileName(
    { teamName, opponent, gameDate }: Pick<OutputModel, 'teamName' | 'opponent' | 'gameDate'>,
    documentName: string,
    extension: 'png' | 'pdf'
): string {
    const matchup = [teamName, opponent].map(sanitizePart).filter(Boolean).join('_vs_');
    return `${[matchup, gameDate, sanitizePart(documentName)].filter(Boolean).join('_')}.${extension}`;
}
