import { createI18n } from '..';
import { describeChange } from '../../domain/lineup';
import { translateChange } from '../messages';

const english = createI18n('en').t;
const japanese = createI18n('ja').t;

describe('translateChange', () => {
    it('names the position in Japanese', () => {
        expect(translateChange(japanese, describeChange('moved', { player: '#7 太田', position: 'SS' }))).toBe(
            '#7 太田をショートへ'
        );
    });

    it.each([
        [1, '1st'],
        [2, '2nd'],
        [3, '3rd'],
        [11, '11th'],
    ])('writes order %i as %s in English', (order, ordinal) => {
        expect(translateChange(english, describeChange('batterMoved', { player: '#7 Ota', order }))).toBe(
            `Moved #7 Ota to bat ${ordinal}`
        );
    });

    it('keeps a name that looks like a placeholder', () => {
        const player = '{{position}} $t(history.title)';

        expect(translateChange(english, describeChange('moved', { player, position: 'SS' }))).toBe(`Moved ${player} to SS`);
    });

    it('gives a general text for an unknown key', () => {
        expect(translateChange(english, { key: 'addedInLaterRelease', params: {} })).toBe('Changed the lineup');
    });
});
