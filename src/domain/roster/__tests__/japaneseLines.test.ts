import { summarizeLines } from '../../../../test/rosterSummary';

const CASES = [
    {
        kind: 'kanji positions in brackets',
        lines: ['明日のスタメンです', '1（中）佐藤', '2（二）中村', '3（遊）三浦', '4（一）一ノ瀬', 'よろしくお願いします。'],
        expected: ['佐藤||CF', '中村||2B', '三浦||SS', '一ノ瀬||1B'],
    },
    {
        kind: 'circled numbers, and substitutes on one line',
        lines: ['①佐藤 翼(遊) #6', '②鈴木 蓮(投) #18', '控え：高橋、伊藤'],
        expected: ['佐藤 翼|6|SS', '鈴木 蓮|18|P', '高橋', '伊藤'],
    },
    {
        kind: 'no spaces',
        lines: ['１番センター佐藤', '２番セカンド中村', '３番投手三浦'],
        expected: ['佐藤||CF', '中村||2B', '三浦||P'],
    },
    {
        kind: 'single kanji positions',
        lines: ['1番 中 佐藤', '2番 遊 中村', '3番 一 三浦'],
        expected: ['佐藤||CF', '中村||SS', '三浦||1B'],
    },
    {
        kind: 'labelled jersey numbers',
        lines: ['背番号10 佐藤翼 ショート', '背番号：1 鈴木蓮 ピッチャー・ファースト'],
        expected: ['佐藤翼|10|SS', '鈴木蓮|1|P/1B'],
    },
    {
        kind: 'jersey numbers followed by 番',
        lines: ['10番 佐藤翼', '3番 鈴木蓮', '25番 高橋陸'],
        expected: ['佐藤翼|10', '鈴木蓮|3', '高橋陸|25'],
    },
    {
        kind: 'headings for each position',
        lines: ['【投手】', '・佐藤 翼 18', '・鈴木 蓮 11', '【外野手】', '・高橋 陸 7'],
        expected: ['佐藤 翼|18|P', '鈴木 蓮|11|P', '高橋 陸|7|OF'],
    },
    {
        kind: 'names that are position characters',
        lines: ['田中 一', '中 一郎', '加藤 一二三'],
        expected: ['田中 一', '中 一郎', '加藤 一二三'],
    },
    {
        kind: 'a name that is a position character beside a position',
        lines: ['7 田中 一 投手', '8 中 一郎 外野手'],
        expected: ['田中 一|7|P', '中 一郎|8|OF'],
    },
    {
        kind: 'readings, grades and hands',
        lines: ['背番号 氏名 学年 守備', '1 佐藤 翼（さとう つばさ） 6年 投手 右投左打', '2 沼尻 ひなた 5年 捕手'],
        expected: ['佐藤 翼|1|P||LR|さとう つばさ', '沼尻 ひなた|2|C'],
    },
    {
        kind: 'a lineup card with position numbers',
        lines: ['1 8 佐藤 翼 18', '2 4 鈴木 蓮 7', '3 6 高橋 陸 1'],
        expected: ['佐藤 翼|18|CF', '鈴木 蓮|7|2B', '高橋 陸|1|SS'],
    },
    {
        kind: 'a position number after the batting order',
        lines: ['1番 8 佐藤', '2番 4 鈴木', '3番 6 高橋'],
        expected: ['佐藤||CF', '鈴木||2B', '高橋||SS'],
    },
    {
        kind: 'a message with the date and staff',
        lines: ['4/10(土) 8:30集合', '青葉イーグルス 対 緑ベアーズ', '監督 梶浦正道 30', '10佐藤翼', '鈴木蓮1'],
        expected: ['梶浦正道|30', '佐藤翼|10', '鈴木蓮|1'],
    },
    {
        kind: 'names on one line',
        lines: ['佐藤、鈴木、高橋、伊藤'],
        expected: ['佐藤', '鈴木', '高橋', '伊藤'],
    },
    {
        kind: 'middle dots between the fields',
        lines: ['1番・遊撃・佐藤', '2番・中堅・マイケル・ドラン'],
        expected: ['佐藤||SS', 'マイケル・ドラン||CF'],
    },
    {
        kind: 'honorifics',
        lines: ['1番 ショート 田中くん', '2番 セカンド まーくん'],
        expected: ['田中||SS', 'まーくん||2B'],
    },
    {
        kind: 'a batting order in kanji',
        lines: ['一番 センター 山田', '二番 ショート 鈴木'],
        expected: ['山田||CF', '鈴木||SS'],
    },
    {
        kind: 'school grades written as 年生',
        lines: ['6年生', '10 佐藤翼 6年生', '5 鈴木 蓮 5年生'],
        expected: ['佐藤翼|10', '鈴木 蓮|5'],
    },
    {
        kind: 'unlabelled hands after a position',
        lines: ['18 山田 太郎 投手 右 左', '27 鈴木 蓮 捕手 右/右'],
        expected: ['山田 太郎|18|P||LR', '鈴木 蓮|27|C||RR'],
    },
    {
        kind: 'an attendance title and a total',
        lines: ['今週の参加者', '山田 10', '鈴木 1', '計2名'],
        expected: ['山田|10', '鈴木|1'],
    },
    {
        kind: 'a starting pitcher label',
        lines: ['1番(中)近藤', '先発投手：村上'],
        expected: ['近藤||CF', '村上||P'],
    },
    {
        kind: 'a surname that starts like a batting order',
        lines: ['一番ヶ瀬 翼', '鈴木 蓮'],
        expected: ['一番ヶ瀬 翼', '鈴木 蓮'],
    },
    {
        kind: 'several players after each position',
        lines: ['投：金子、藤井', '外：小野、田村'],
        expected: ['金子||P', '藤井||P', '小野||OF', '田村||OF'],
    },
    {
        kind: 'a position letter as the list marker',
        lines: ['1.森(遊)', 'P.小川'],
        expected: ['森||SS', '小川||P'],
    },
    {
        kind: 'the closing quote of an exported message',
        lines: ['松本 4', '木村 8"'],
        expected: ['松本|4', '木村|8'],
    },
    {
        kind: 'names that only honorifics separate',
        lines: ['小島さん\u3000平野さん\u3000久保くん'],
        expected: ['小島', '平野', '久保'],
    },
    {
        kind: 'a role before the number',
        lines: ['主将 10 佐藤 翼', '選手 1 鈴木 蓮'],
        expected: ['佐藤 翼|10', '鈴木 蓮|1'],
    },
    {
        kind: 'mentions',
        lines: ['@佐藤 @鈴木'],
        expected: ['佐藤', '鈴木'],
    },
    {
        kind: 'middle dots between names',
        lines: ['参加：佐藤・鈴木・高橋'],
        expected: ['佐藤', '鈴木', '高橋'],
    },
];

describe('Japanese lists with no columns', () => {
    it.each(CASES)('reads $kind', ({ lines, expected }) => {
        expect(summarizeLines(lines)).toEqual(expected);
    });
});
