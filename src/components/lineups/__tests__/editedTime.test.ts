import { createI18n } from '../../../i18n';
import { formatEditedTime } from '../editedTime';

// The timestamps have no offset, so they are local times in any time zone.
const NOW = new Date('2027-04-10T12:00:00').getTime();

it.each([
    ['2027-04-10T12:05:00', 'en', 'Edited just now'],
    ['2027-04-10T11:59:30', 'en', 'Edited just now'],
    ['2027-04-10T11:58:00', 'en', 'Edited 2 min ago'],
    ['2027-04-10T08:30:00', 'en', 'Edited 3 hr ago'],
    ['2027-04-09T23:00:00', 'en', 'Edited yesterday'],
    ['2027-04-03T12:00:00', 'en', 'Edited Apr 3'],
    ['2026-04-03T12:00:00', 'en', 'Edited Apr 3, 2026'],
    ['2027-04-03T12:00:00', 'ja', '4月3日に編集'],
] as const)('formats %s in %s as "%s"', (updatedAt, language, expectedText) => {
    expect(formatEditedTime(updatedAt, NOW, createI18n(language).t, language)).toBe(expectedText);
});
