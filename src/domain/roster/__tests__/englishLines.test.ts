import { summarizeLines } from '../../../../test/rosterSummary';

const CASES = [
    {
        kind: 'dashes between the fields',
        lines: ['Hawks 10U', '#21 - Ana Diaz - C', '#8 - Bo Lund-Berg - P/1B', '14 – Cy Pratt – Center Field'],
        expected: ['Ana Diaz|21|C', 'Bo Lund-Berg|8|P/1B', 'Cy Pratt|14|CF'],
    },
    {
        kind: 'bullets, with a greeting and a sign-off',
        lines: [
            "Hi all, here's who we have this weekend!",
            '• Ana Diaz (21) SS, 2B',
            '• Bo Lund (#8)',
            '• Cy Pratt',
            'Thanks, see you at 9am',
        ],
        expected: ['Ana Diaz|21|SS/2B', 'Bo Lund|8', 'Cy Pratt'],
    },
    {
        kind: 'a batting order with positions in brackets',
        lines: ['Red Hawks', '1) Ana Diaz (SS)', '2) Bo Lund (C)', '3) Cy Pratt (1B) - running late', 'Subs: Di Voss, Ed Ames #4'],
        expected: ['Ana Diaz||SS', 'Bo Lund||C', 'Cy Pratt||1B', 'Di Voss', 'Ed Ames|4'],
    },
    {
        kind: 'jersey numbers written like list markers',
        lines: ['21. Ana Diaz', '8. Bo Lund', '00. Cy Pratt'],
        expected: ['Ana Diaz|21', 'Bo Lund|8', 'Cy Pratt|00'],
    },
    {
        kind: 'a numbered list with commas between the fields',
        lines: ['1. Ana Diaz, #21, SS', '2. Bo Lund, #8, C', '3. Cy Pratt, Jr., #14, P'],
        expected: ['Ana Diaz|21|SS', 'Bo Lund|8|C', 'Cy Pratt, Jr.|14|P'],
    },
    {
        kind: 'a comma only before the position',
        lines: ['#21 Ana Diaz, SS', '#8 Bo Lund, C'],
        expected: ['Ana Diaz|21|SS', 'Bo Lund|8|C'],
    },
    {
        kind: 'commas only between positions',
        lines: ['Ana Diaz 21 SS, 2B, P', 'Bo Lund 8 C, 1B'],
        expected: ['Ana Diaz|21|SS/2B/P', 'Bo Lund|8|C/1B'],
    },
    {
        kind: 'the position as a label',
        lines: ['P: Ana Diaz', 'C: Bo Lund', '1B: Cy Pratt', 'Left field: Di Voss'],
        expected: ['Ana Diaz||P', 'Bo Lund||C', 'Cy Pratt||1B', 'Di Voss||LF'],
    },
    {
        kind: 'headings for each position',
        lines: ['Pitchers:', 'Ana Diaz 21', 'Infielders (1)', 'Bo Lund 8', 'Coaches', 'Dana Pratt'],
        expected: ['Ana Diaz|21|P', 'Bo Lund|8|IF', 'Dana Pratt'],
    },
    {
        kind: 'last names first',
        lines: ['Diaz, Ana', 'Lund, Bo', 'Van der Meer, Cal'],
        expected: ['Ana Diaz', 'Bo Lund', 'Cal Van der Meer'],
    },
    {
        kind: 'last names first, between a number and a position',
        lines: ['21 Diaz, Ana SS', '8 Lund, Bo C'],
        expected: ['Ana Diaz|21|SS', 'Bo Lund|8|C'],
    },
    {
        kind: 'names on one line',
        lines: ['Ana Diaz, Bo Lund, Cy Pratt and Di Voss'],
        expected: ['Ana Diaz', 'Bo Lund', 'Cy Pratt', 'Di Voss'],
    },
    {
        kind: 'initials that are position letters',
        lines: ['Mike C', 'Mike P', 'John C Reilly', 'Tom Short'],
        expected: ['Mike C', 'Mike P', 'John C Reilly', 'Tom Short'],
    },
    {
        kind: 'initials beside positions',
        lines: ['4 Mike C. SS', '5 Mike P 1B', '6 Ana C'],
        expected: ['Mike C.|4|SS', 'Mike P|5|1B', 'Ana|6|C'],
    },
    {
        kind: 'a table copied from a PDF',
        lines: [
            'No. Name Pos. B/T Ht. Wt. Hometown',
            '21 Ana Diaz INF R/R 5-10 175 Dayton, Ohio',
            '8 Bo Lund LHP L/L 6-1 190 Mesa, Ariz.',
        ],
        expected: ['Ana Diaz|21|IF||RR', 'Bo Lund|8|P||LL'],
    },
    {
        kind: 'an unmarked batting order before the jersey number',
        lines: ['1 Ana Diaz 21 SS', '2 Bo Lund 8 C', '3 Cy Pratt 14 P'],
        expected: ['Ana Diaz|21|SS', 'Bo Lund|8|C', 'Cy Pratt|14|P'],
    },
    {
        kind: 'a dash after the batting order',
        lines: ['1 - Ana Diaz #21', '2 - Bo Lund #8'],
        expected: ['Ana Diaz|21', 'Bo Lund|8'],
    },
    {
        kind: 'a chat export with emoji',
        lines: [
            '[1/9/27, 8:02:11 PM] Coach Dana: Lineup vs Bears 🐻',
            '1️⃣ Ana Diaz ✅ ss',
            '2️⃣ *Bo Lund* 👍🏽 c',
            '[1/9/27, 8:05:40 PM] Rosa: Looks great!',
        ],
        expected: ['Ana Diaz||SS', 'Bo Lund||C'],
    },
    {
        kind: 'a title that has a number',
        lines: ['Week 3 lineup', 'Sat 4/10 at Field 2', '1. Ana Diaz', '2. Bo Lund'],
        expected: ['Ana Diaz', 'Bo Lund'],
    },
    {
        kind: 'fields with no spaces between them',
        lines: ['Ana Diaz#21', '8-Bo Lund', 'Cy Pratt-14', 'Di Voss/4/SS', 'Ed Ames-CF'],
        expected: ['Ana Diaz|21', 'Bo Lund|8', 'Cy Pratt|14', 'Di Voss|4|SS', 'Ed Ames||CF'],
    },
    {
        kind: 'phone numbers and addresses',
        lines: ['Ana Diaz (555) 010-1234', 'Bo Lund 8 bo@example.com', 'Cy Pratt 555 010 1234'],
        expected: ['Ana Diaz', 'Bo Lund|8', 'Cy Pratt'],
    },
    {
        kind: 'staff labels',
        lines: ['Head Coach: Dana Pratt', 'Ana Diaz 21 (captain)', 'Bo Lund 8 UTIL'],
        expected: ['Dana Pratt', 'Ana Diaz|21', 'Bo Lund|8'],
    },
    {
        kind: 'one quoted column',
        lines: ['Name', 'Ana Diaz', '"Halloran, Wes"'],
        expected: ['Ana Diaz', 'Wes Halloran'],
    },
    {
        kind: 'a comma only in the title',
        lines: ['Hawks, spring squad', '7 Ken Ota SS', 'Cy Pratt'],
        expected: ['Ken Ota|7|SS', 'Cy Pratt'],
    },
    {
        kind: 'ordinals as the batting order',
        lines: ['1st Ana Diaz', '2nd Bo Lund', '3rd Cy Pratt', '4th Di Voss'],
        expected: ['Ana Diaz', 'Bo Lund', 'Cy Pratt', 'Di Voss'],
    },
    {
        kind: 'ordinals as bases',
        lines: ['1st: Ana Diaz', '2nd: Bo Lund'],
        expected: ['Ana Diaz||1B', 'Bo Lund||2B'],
    },
    {
        kind: 'names that contain a weekday',
        lines: ['Sunday Okoro', 'Rick Monday 7', 'P: Friday Eze'],
        expected: ['Sunday Okoro', 'Rick Monday|7', 'Friday Eze||P'],
    },
    {
        kind: 'a weekday as a title',
        lines: ['SATURDAY', 'This Sunday', 'Friday March 14', 'Ana Diaz'],
        expected: ['Ana Diaz'],
    },
    {
        kind: 'e-mail headers and a signature',
        lines: [
            'From: Dan Roe <dan@example.com>',
            'To: Parents',
            'Ana Diaz 21',
            'Bo Lund 8',
            'Best regards,',
            'Sent from my iPhone',
        ],
        expected: ['Ana Diaz|21', 'Bo Lund|8'],
    },
    {
        kind: 'a note directly after the name',
        lines: ['1. Ana Diaz will be late', '2. Bo Lund'],
        expected: ['Ana Diaz', 'Bo Lund'],
    },
    {
        kind: 'a graduation year or an age group after the name',
        lines: ['21 Ana Diaz 2028', '8 Bo Lund 12U'],
        expected: ['Ana Diaz|21', 'Bo Lund|8'],
    },
    {
        kind: 'a long name with a one-letter position',
        lines: ['16 Luis de la Cruz P L/L Jr', '4 Bo Lund SS R/R Sr'],
        expected: ['Luis de la Cruz|16|P||LL', 'Bo Lund|4|SS||RR'],
    },
    {
        kind: 'labelled hands',
        lines: ['Ana Diaz #21 Bats: L Throws: R'],
        expected: ['Ana Diaz|21|||LR'],
    },
    {
        kind: 'one field per line, number first',
        lines: ['Varsity roster', '21', 'Ana Diaz', 'SS', '8', 'Bo Lund', 'C'],
        expected: ['Ana Diaz|21|SS', 'Bo Lund|8|C'],
    },
    {
        kind: 'one field per line, name first',
        lines: ['Ana Diaz', '#21 • SS', 'Bo Lund', '#8 • C'],
        expected: ['Ana Diaz|21|SS', 'Bo Lund|8|C'],
    },
    {
        kind: 'one labelled field per line',
        lines: ['Name: Ana Diaz', 'Number: 21', 'Position: SS', 'Name: Bo Lund', 'Number: 8', 'Position: C'],
        expected: ['Ana Diaz|21|SS', 'Bo Lund|8|C'],
    },
    {
        kind: 'irregular field lines as separate rows',
        lines: ['21', 'Ana Diaz', 'Bo Lund', '8', 'Cy Pratt'],
        expected: ['|21', 'Ana Diaz', 'Bo Lund', '|8', 'Cy Pratt'],
    },
    {
        kind: 'a checklist',
        lines: ['- [x] Ana Diaz 21', '- [ ] Bo Lund 8'],
        expected: ['Ana Diaz|21', 'Bo Lund|8'],
    },
    {
        kind: 'players separated by semicolons',
        lines: ['Ana Diaz (21); Bo Lund (8); Cy Pratt (14)'],
        expected: ['Ana Diaz|21', 'Bo Lund|8', 'Cy Pratt|14'],
    },
    {
        kind: 'a starting pitcher label',
        lines: ['Starting pitcher: Ana Diaz', 'Bo Lund C'],
        expected: ['Ana Diaz||P', 'Bo Lund||C'],
    },
    {
        kind: 'several players after a position or a group label',
        lines: ['OF: Ana Diaz, Bo Lund', 'Cy Pratt', 'Bench - Di Voss, Ed Ames'],
        expected: ['Ana Diaz||OF', 'Bo Lund||OF', 'Cy Pratt', 'Di Voss', 'Ed Ames'],
    },
    {
        kind: 'two lists side by side',
        lines: ['3 Ana Diaz 15 Bo Lund', '7 Cy Pratt SS\t21 Di Voss CF'],
        expected: ['Ana Diaz|3', 'Bo Lund|15', 'Cy Pratt|7|SS', 'Di Voss|21|CF'],
    },
    {
        kind: 'last names first after a position',
        lines: ['SS: Diaz, Ana', '2B: Lund, Bo'],
        expected: ['Ana Diaz||SS', 'Bo Lund||2B'],
    },
    {
        kind: 'a position before the name and a comma before the number',
        lines: ['SS: Ana Diaz, #21', '2B: Bo Lund, #8'],
        expected: ['Ana Diaz|21|SS', 'Bo Lund|8|2B'],
    },
    {
        kind: 'a note after a name that ends like a group label',
        lines: ['Ana Diaz', 'Bo Peters: late'],
        expected: ['Ana Diaz', 'Bo Peters'],
    },
];

describe('English lists with no columns', () => {
    it.each(CASES)('reads $kind', ({ lines, expected }) => {
        expect(summarizeLines(lines)).toEqual(expected);
    });
});
