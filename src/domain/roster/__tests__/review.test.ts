import { parseRosterText } from '../parseRoster';
import { createReview, getRowStatuses, updateReview } from '../review';

function reviewText(text: string) {
    const result = parseRosterText(text);
    if ('error' in result) {
        throw new Error(`text was refused with error "${result.error}"`);
    }
    return createReview(result.table);
}

describe('review rows', () => {
    it.each([
        ['nameMissing', { name: '  ' }],
        ['nameUndecodable', { name: 'Pe\ufffda' }],
        ['nameTooLong', { name: 'a'.repeat(41) }],
        ['jerseyNumber', { jerseyNumber: '1234' }],
        ['readingTooLong', { nameReading: 'あ'.repeat(41) }],
        ['tagTooLong', { tags: `Captain, ${'a'.repeat(21)}` }],
    ])('reports %s', (error, edits) => {
        const review = updateReview(reviewText('Ken Ota,7'), { type: 'edit', id: 0, edits });

        expect(review.rows[0].errors).toEqual([error]);
    });

    it('keeps typed text as it is and normalizes only the saved value', () => {
        const review = updateReview(reviewText('Ken Ota,7'), { type: 'edit', id: 0, edits: { jerseyNumber: '０７' } });

        expect(review.rows[0]).toMatchObject({ values: { jerseyNumber: '０７' }, player: { jerseyNumber: '07' } });
    });

    it('reports a typed word that is not a position', () => {
        const review = updateReview(reviewText('Ken Ota,7'), { type: 'edit', id: 0, edits: { positions: 'SS/xx' } });

        expect(review.rows[0]).toMatchObject({ errors: [], unknownPositionWords: ['xx'], player: { positions: ['SS'] } });
    });

    it('deselects a duplicate row, but not the same name with another number', () => {
        const statuses = getRowStatuses(reviewText('Ken Ota,7\nKen Ota,7\nKen Ota,9').rows, new Set());

        expect(statuses.map(({ isSelected }) => isSelected)).toEqual([true, false, true]);
    });

    it('never selects an invalid row', () => {
        const review = updateReview(reviewText('Ken Ota,7\n,9'), { type: 'select', ids: [0, 1], isSelected: true });

        expect(getRowStatuses(review.rows, new Set())[1].isSelected).toBe(false);
    });
});
