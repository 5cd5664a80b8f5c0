export type Paper = 'letter' | 'a4';

/** Portrait sizes in points. Android takes only integers. */
export const PAPER_SIZES: Record<Paper, { width: number; height: number }> = {
    letter: { width: 612, height: 792 },
    a4: { width: 595, height: 842 },
};

const LETTER_REGION_CODES = ['BZ', 'CA', 'CL', 'CO', 'CR', 'DO', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

export function getPaper(regionCode: string | null): Paper {
    return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? 'letter' : 'a4';
}
