import { summarizeLines } from '../../../../test/rosterSummary';

const CASES = [
    {
        kind: 'a league export with guardians before the player',
        lines: [
            'Parent/Guardian 1 First Name,Parent/Guardian 1 Last Name,Participant First Name,Participant Last Name,Phone Number,Uniform #,Primary Position,Secondary Position',
            'Helen,Strand,Oskar,Strand,555-0101,5,Catcher,1st Base',
            'Joy,Tanabe,Emmett,Rourke,555-0102,,Left Field,',
        ],
        expected: ['Oskar Strand|5|C/1B', 'Emmett Rourke||LF'],
    },
    {
        kind: 'an unlabelled account holder beside a labelled child',
        lines: [
            "First Name,Last Name,Email,Child's First Name,Child's Last Name,Shirt Size,Shirt Number",
            'Helen,Strand,h@example.com,Oskar,Berg,YM,5',
        ],
        expected: ['Oskar Berg|5'],
    },
    {
        kind: "a full player name beside the parent's first and last names",
        lines: ['First Name,Last Name,Player Name,Number', 'Helen,Strand,Oskar Berg,5'],
        expected: ['Oskar Berg|5'],
    },
    {
        kind: 'snake case headers',
        lines: [
            'player_id,first_name,last_name,jersey_number,primary_pos,bats,throws',
            '9001,Ana,Diaz,21,LF,L,L',
            '9002,Bo,Lund,3,RHP,B,R',
        ],
        expected: ['Ana Diaz|21|LF||LL', 'Bo Lund|3|P||SR'],
    },
    {
        kind: 'a high school site export',
        lines: [
            'jersey,firstname,lastname,position1,position2,position3,classyear,heightfeet,heightinches,weight',
            '4,Trey,Malone,SS,P,,12,5,11,165',
            '17,Abe,Foss,OF,,,10,6,1,180',
        ],
        expected: ['Trey Malone|4|SS/P', 'Abe Foss|17|OF'],
    },
    {
        kind: 'form responses with questions as headers',
        lines: [
            "Timestamp,Email Address,Player's full name,Preferred jersey number,What position(s) do you play?,Emergency contact name",
            '1/5/2027 9:14:02,a@example.com,Ana Diaz,21,"Pitcher, Shortstop",Rosa Diaz',
            '1/5/2027 9:20:40,b@example.com,Bo Lund,8,Catcher and first base,Eva Lund',
        ],
        expected: ['Ana Diaz|21|P/SS', 'Bo Lund|8|C/1B'],
    },
    {
        kind: 'notes in brackets and asterisks on required fields',
        lines: ['First Name*,Last Name*,Jersey Number (optional),Position(s)', 'Ana,Diaz,21,2B or SS'],
        expected: ['Ana Diaz|21|2B/SS'],
    },
    {
        kind: 'name beside surname',
        lines: ['Name,Surname,Shirt No.,Pos', 'Ana,Diaz,21,C'],
        expected: ['Ana Diaz|21|C'],
    },
    {
        kind: 'a row number beside the jersey number',
        lines: ['#,Name,Number,Pos', '1,Ana Diaz,21,C', '2,Bo Lund,8,P', '3,Cy Pratt,14,SS'],
        expected: ['Ana Diaz|21|C', 'Bo Lund|8|P', 'Cy Pratt|14|SS'],
    },
    {
        kind: 'jersey numbers that happen to count up',
        lines: ['#,Name', '1,Ana Diaz', '2,Bo Lund', '3,Cy Pratt'],
        expected: ['Ana Diaz|1', 'Bo Lund|2', 'Cy Pratt|3'],
    },
    {
        kind: 'a jersey column that holds sizes',
        lines: ['Name,Jersey,No.', 'Ana Diaz,YM,21', 'Bo Lund,YL,8'],
        expected: ['Ana Diaz|21', 'Bo Lund|8'],
    },
    {
        kind: 'a lineup card',
        lines: ['Order,No.,Starter,Pos.', '1,21,Ana Diaz,6', '2,8,Bo Lund,4'],
        expected: ['Ana Diaz|21|SS', 'Bo Lund|8|2B'],
    },
    {
        kind: 'numbers as spreadsheets write them',
        lines: ['Name,Number', 'Ana Diaz,#21', 'Bo Lund,8.0', "Cy Pratt,'07", 'Di Voss,="00"', 'Ed Ames,N/A', 'Flo Kerr,?'],
        expected: ['Ana Diaz|21', 'Bo Lund|8', 'Cy Pratt|07', 'Di Voss|00', 'Ed Ames', 'Flo Kerr'],
    },
    {
        kind: 'positions as dates in other formats',
        lines: [
            'Name,Position',
            'Ana Diaz,1/2/2027',
            'Bo Lund,2027-06-04 00:00:00',
            'Cy Pratt,Jan-05',
            'Di Voss,02-Jan',
            'Ed Ames,7/8/09',
            'Flo Kerr,4-Jun-27',
        ],
        expected: ['Ana Diaz||P/C', 'Bo Lund||SS/2B', 'Cy Pratt||P/3B', 'Di Voss||P/C', 'Ed Ames||OF', 'Flo Kerr||SS/2B'],
    },
    {
        kind: 'a major league page with the number in the name cell',
        lines: [
            'Pitchers\tB/T\tHt\tWt\tDOB',
            'Gil Carver 45\tR/R\t6\' 4"\t220\t09/08/1990',
            'Catchers\tB/T\tHt\tWt\tDOB',
            'Abe Wells 28\tL/R\t6\' 1"\t220\t07/12/1999',
        ],
        expected: ['Gil Carver|45|P||RR', 'Abe Wells|28|C||LR'],
    },
    {
        kind: 'sections under one header',
        lines: ['No.,Name,B/T', 'Pitchers,,', '21,Ana Diaz,R-R', 'Outfielders,,', '8,Bo Lund,L-L', 'Coaches,,', '30,Dana Pratt,'],
        expected: ['Ana Diaz|21|P||RR', 'Bo Lund|8|OF||LL', 'Dana Pratt|30'],
    },
    {
        kind: 'title rows with labels, and a footer',
        lines: [
            'Team Name:,Hawks,',
            'Coach Name:,Dana Pratt,',
            ',,',
            'Name,No,Pos',
            'Ana Diaz,21,C',
            'Bo Lund,8,P',
            ',,',
            'Total players: 2,,',
        ],
        expected: ['Ana Diaz|21|C', 'Bo Lund|8|P'],
    },
    {
        kind: 'a header repeated on each page',
        lines: ['Name,No,Pos', 'Ana Diaz,21,C', 'Page 2,,', 'NAME,NO,POS', 'Bo Lund,8,P'],
        expected: ['Ana Diaz|21|C', 'Bo Lund|8|P'],
    },
    {
        kind: 'a Markdown table',
        lines: ['| # | Player | Pos |', '|---|--------|-----|', '| 21 | Ana Diaz | C |', '| 8 | Bo Lund | P/1B |'],
        expected: ['Ana Diaz|21|C', 'Bo Lund|8|P/1B'],
    },
    {
        kind: 'a separator hint and semicolons',
        lines: ['sep=;', 'Name;Number;Position;Tags', 'Ana Diaz;21;C,1B;Lefty, Rookie'],
        expected: ['Ana Diaz|21|C/1B|Lefty, Rookie'],
    },
    {
        kind: 'spaces after commas, before quotes too',
        lines: ['Name, Number, Position, Tags', 'Ana Diaz, 21, "C, 1B", Lefty/Rookie'],
        expected: ['Ana Diaz|21|C/1B|Lefty, Rookie'],
    },
    {
        kind: 'a stray quote',
        lines: ['Name,Number', '"Big" Mike Turco,44', '"Lund, Bo",8', 'Cy Pratt,14'],
        expected: ['"Big" Mike Turco|44', 'Bo Lund|8', 'Cy Pratt|14'],
    },
    {
        kind: 'one column with a header',
        lines: ['Player Name', 'Ana Diaz', 'Bo Lund'],
        expected: ['Ana Diaz', 'Bo Lund'],
    },
    {
        kind: 'Spanish headers',
        lines: ['Nombre,Apellido,Número,Posición', 'José,Peña,15,SS'],
        expected: ['José Peña|15|SS'],
    },
    {
        kind: 'no header and the number first',
        lines: ['21,Ana Diaz,C', '8,Bo Lund,P/1B', ',Cy Pratt,OF'],
        expected: ['Ana Diaz|21|C', 'Bo Lund|8|P/1B', 'Cy Pratt||OF'],
    },
    {
        kind: 'no header and names in two columns',
        lines: ['Ana\tDiaz\t21\tC\t555-010-1234', 'Bo\tLund\t8\tP\t555-010-9876'],
        expected: ['Ana Diaz|21|C', 'Bo Lund|8|P'],
    },
    {
        kind: 'no header and the position before the number',
        lines: ['Ana Diaz,C,21', 'Bo Lund,SS,8'],
        expected: ['Ana Diaz|21|C', 'Bo Lund|8|SS'],
    },
    {
        kind: 'no header and a row number first',
        lines: ['1,Ana Diaz,21,C', '2,Bo Lund,8,P', '3,Cy Pratt,14,SS'],
        expected: ['Ana Diaz|21|C', 'Bo Lund|8|P', 'Cy Pratt|14|SS'],
    },
    {
        kind: 'no header, a title, and phone numbers that are not tags',
        lines: ['Hawks roster 2027,,,', 'Ana Diaz,21,C,555-010-1234', 'Bo Lund,8,P,555-010-9876'],
        expected: ['Ana Diaz|21|C', 'Bo Lund|8|P'],
    },
    {
        kind: 'no header and no numbers',
        lines: ['Ana Diaz,,6,Lefty', 'Bo Lund,,1/2,'],
        expected: ['Ana Diaz||SS|Lefty', 'Bo Lund||P/C'],
    },
    {
        kind: 'no header and mostly names alone',
        lines: ['Ana Diaz,21', 'Bo Lund', 'Cy Pratt'],
        expected: ['Ana Diaz|21', 'Bo Lund', 'Cy Pratt'],
    },
    {
        kind: 'no header, and a tag that is a header word',
        lines: ['Ana Diaz,21,C,Player', 'Bo Lund,8,P,Player'],
        expected: ['Ana Diaz|21|C|Player', 'Bo Lund|8|P|Player'],
    },
    {
        kind: 'a single row',
        lines: ['Ken Ota,7,SS,Captain'],
        expected: ['Ken Ota|7|SS|Captain'],
    },
    {
        kind: 'players whose cells are header words',
        lines: ['First,Last,No,Is Coach', 'Ana,T,21,No', 'Bo,B,,No', 'Gary,Player,,No'],
        expected: ['Ana T|21', 'Bo B', 'Gary Player'],
    },
    {
        kind: 'players whose names are title words',
        lines: ['Name,Number', 'Sunday Okoro,4', 'Tom League,9'],
        expected: ['Sunday Okoro|4', 'Tom League|9'],
    },
    {
        kind: 'no header and digits in the names',
        lines: ['Player 1,1,P', 'Player 2,2,C'],
        expected: ['Player 1|1|P', 'Player 2|2|C'],
    },
    {
        kind: 'a total row and a spreadsheet error',
        lines: ['Name,Number,Fee', 'Ana Diaz,#DIV/0!,40', 'Total,,40'],
        expected: ['Ana Diaz'],
    },
    {
        kind: 'a name in Markdown bold',
        lines: ['| # | Player |', '| 21 | **Ana Diaz** |'],
        expected: ['Ana Diaz|21'],
    },
    {
        kind: 'a code fence around the rows',
        lines: ['```csv', 'Ana Diaz,21,C', 'Bo Lund,8,P', '```'],
        expected: ['Ana Diaz|21|C', 'Bo Lund|8|P'],
    },
    {
        kind: 'no header and unquoted positions',
        lines: ['Ana Diaz, P, 1B', 'Bo Lund, C, 3B'],
        expected: ['Ana Diaz||P/1B', 'Bo Lund||C/3B'],
    },
    {
        kind: 'the abbreviations BAT and THW',
        lines: ['Name,POS,BAT,THW', 'Ana Diaz,SP,B,R'],
        expected: ['Ana Diaz||P||SR'],
    },
    {
        kind: '"Name of Child" beside "Name of Parent"',
        lines: ['Name of Parent,Name of Child,Preferred Number', 'Sue Diaz,Ana Diaz,21'],
        expected: ['Ana Diaz|21'],
    },
    {
        kind: 'position numbers under "Fielding"',
        lines: ['Player,Jersey,Fielding', 'Ana Diaz,21,6'],
        expected: ['Ana Diaz|21|SS'],
    },
    {
        kind: 'innings as headers',
        lines: ['Name,1,2,3', 'Ana Diaz,SS,P,C', 'Bo Lund,C,P,1B'],
        expected: ['Ana Diaz||SS', 'Bo Lund||C'],
    },
    {
        kind: 'captain marks after names',
        lines: ['Name,No', 'Ana Diaz (C),21', 'Bo Lund*,8'],
        expected: ['Ana Diaz|21', 'Bo Lund|8'],
    },
    {
        kind: 'hands in the fourth and fifth columns with no header',
        lines: ['Ana Diaz,21,SS,L,R', 'Bo Lund,8,C,R,R'],
        expected: ['Ana Diaz|21|SS||LR', 'Bo Lund|8|C||RR'],
    },
    {
        kind: 'a weekday name as the only value of a row',
        lines: ['Name,No', 'Sunday Okoro,', 'Bo Lund,8'],
        expected: ['Sunday Okoro', 'Bo Lund|8'],
    },
    {
        kind: 'cells that repeat their header',
        lines: ['No.\tName\tPos.\tB/T', 'No.: 21\tAna Diaz\tPos.: SS\tB/T: L/R'],
        expected: ['Ana Diaz|21|SS||LR'],
    },
    {
        kind: 'a box score',
        lines: ['Hitters\tAB\tR', 'Ana Diaz\t4\t1', 'TEAM\t4\t1'],
        expected: ['Ana Diaz'],
    },
    {
        kind: 'check marks under positions',
        lines: ['Player,#,P,C,SS', 'Ana Diaz,21,x,,x', 'Bo Lund,8,,✓,'],
        expected: ['Ana Diaz|21|P/SS', 'Bo Lund|8|C'],
    },
];

describe('English tables', () => {
    it.each(CASES)('reads $kind', ({ lines, expected }) => {
        expect(summarizeLines(lines)).toEqual(expected);
    });
});
