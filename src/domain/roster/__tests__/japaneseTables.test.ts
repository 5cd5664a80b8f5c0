import { summarizeLines } from '../../../../test/rosterSummary';

const CASES = [
    {
        kind: 'readings in two columns',
        lines: ['姓,名,セイ,メイ,背番号,ポジション,保護者氏名,電話番号', '山田,太郎,ヤマダ,タロウ,10,遊撃,山田花子,090-0000-0000'],
        expected: ['山田 太郎|10|SS|||ヤマダ タロウ'],
    },
    {
        kind: 'headers padded with spaces, and half-width kana',
        lines: ['背 番 号,氏　　名,ﾌﾘｶﾞﾅ,守 備 位 置', '1,佐藤　翼,ｻﾄｳ ﾂﾊﾞｻ,ﾋﾟｯﾁｬｰ'],
        expected: ['佐藤 翼|1|P|||サトウ ツバサ'],
    },
    {
        kind: 'a header in two rows',
        lines: ['背番号,氏名,,守備位置', ',姓,名,', '1,佐藤,翼,投', '2,中,一郎,捕'],
        expected: ['佐藤 翼|1|P', '中 一郎|2|C'],
    },
    {
        kind: 'a name header merged over two columns',
        lines: ['背番号,氏名,,学年', '1,佐藤,翼,6', '2,鈴木,蓮,5'],
        expected: ['佐藤 翼|1', '鈴木 蓮|2'],
    },
    {
        kind: 'a lineup card with position numbers',
        lines: [
            'メンバー表,,,',
            '打順,守備,選手名,背番号',
            '1,8,佐藤 翼,18',
            '2,4,鈴木 蓮,7',
            '3,DH,高橋 陸,25',
            '控え選手,,,',
            ',,伊藤 湊,12',
        ],
        expected: ['佐藤 翼|18|CF', '鈴木 蓮|7|2B', '高橋 陸|25|DH', '伊藤 湊|12'],
    },
    {
        kind: 'row numbers with no jersey numbers, and unused form rows',
        lines: ['No.,氏名,ポジション', '1,佐藤 翼,投手', '2,鈴木 蓮,捕手', '3,高橋 陸,内野', '4,,', '5,,'],
        expected: ['佐藤 翼||P', '鈴木 蓮||C', '高橋 陸||IF'],
    },
    {
        kind: 'a form with the representative above the table and a note below',
        lines: [
            '大会参加申込書,,,',
            'チーム名,青葉クラブ,,',
            '代表者,氏名,梶浦 正道,',
            '番号,背番号,選手氏名,位置',
            '1,⑩,佐藤 翼,遊',
            '2,1,鈴木 蓮,投',
            '3,2,高橋 陸,捕',
            '※主将は背番号に○をつけること,,,',
        ],
        expected: ['佐藤 翼|10|SS', '鈴木 蓮|1|P', '高橋 陸|2|C'],
    },
    {
        kind: 'two lists side by side',
        lines: ['背番号,氏名,守備,,背番号,氏名,守備', '1,佐藤 翼,投,,11,高橋 陸,外', '2,鈴木 蓮,捕,,,,'],
        expected: ['佐藤 翼|1|P', '鈴木 蓮|2|C', '高橋 陸|11|OF'],
    },
    {
        kind: 'positions with no separator, and as dates',
        lines: ['名前,守備', '佐藤,投捕', '鈴木,投手兼外野手', '高橋,1月2日', '伊藤,2007/8/9', '渡辺,二・遊'],
        expected: ['佐藤||P/C', '鈴木||P/OF', '高橋||P/C', '伊藤||OF', '渡辺||2B/SS'],
    },
    {
        kind: 'hands in several notations',
        lines: ['名前,投/打', '佐藤,右/左', '鈴木,左左', '高橋,右投げ両打ち', '伊藤,左打右投'],
        expected: ['佐藤||||LR', '鈴木||||LL', '高橋||||SR', '伊藤||||LR'],
    },
    {
        kind: 'main and secondary positions',
        lines: [
            '氏名（漢字）,氏名（カナ）,メインポジション,サブポジション,利き腕,打席,タグ',
            '佐藤 翼,サトウ ツバサ,サード,ピッチャー,右,左,主将、6年',
        ],
        expected: ['佐藤 翼||3B/P|主将, 6年|LR|サトウ ツバサ'],
    },
    {
        kind: 'the reading inside the name cell',
        lines: ['背番号,氏名（ふりがな）', '1番,佐藤 翼（さとう つばさ）'],
        expected: ['佐藤 翼|1||||さとう つばさ'],
    },
    {
        kind: 'a league page that starts with the manager',
        lines: [
            'No.\t監督\t生年月日\t備考',
            '88\t梶浦　正道\t1970.01.02\t',
            'No.\t投手\t生年月日\t身長\t体重\t投\t打\t備考',
            '11\t早瀬　恭平\t1999.05.14\t183\t86\t右\t左\t',
        ],
        expected: ['梶浦 正道|88', '早瀬 恭平|11|P||LR'],
    },
    {
        kind: 'ideographic commas',
        lines: ['佐藤翼、1、投手', '鈴木蓮、2、捕手'],
        expected: ['佐藤翼|1|P', '鈴木蓮|2|C'],
    },
    {
        kind: 'full-width commas',
        lines: ['名前，背番号，守備', '佐藤翼，１，投手'],
        expected: ['佐藤翼|1|P'],
    },
    {
        kind: 'no header, with readings',
        lines: ['1\t佐藤 翼\tさとう つばさ\t投手\t右投左打', '2\t鈴木 蓮\tすずき れん\t捕手\t右投右打'],
        expected: ['佐藤 翼|1|P||LR|さとう つばさ', '鈴木 蓮|2|C||RR|すずき れん'],
    },
    {
        kind: 'a compatibility ideograph in a name',
        lines: ['氏名,背番号', '\ufa10本 翼,1'],
        expected: ['\ufa10本 翼|1'],
    },
    {
        kind: 'a sign-up form that guardians fill in',
        lines: ['保護者のお名前,お子様のお名前,希望背番号', '山田 花子,山田 太郎,8'],
        expected: ['山田 太郎|8'],
    },
    {
        kind: 'captain marks and grades in the name cell',
        lines: ['背番号,氏名', '10,◎佐藤 翼', '1,鈴木 蓮(主将)', '2,高橋 陸(6年)'],
        expected: ['佐藤 翼|10', '鈴木 蓮|1', '高橋 陸|2'],
    },
    {
        kind: 'the reading above the name in one cell',
        lines: ['背番号,"ふりがな', '氏名"', '10,"たなか しょう', '田中 翔"'],
        expected: ['田中 翔|10||||たなか しょう'],
    },
    {
        kind: 'the reading below the name in one cell',
        lines: ['背番号,氏名', '10,"田中 翔', 'たなか しょう"'],
        expected: ['田中 翔|10||||たなか しょう'],
    },
    {
        kind: 'positions beside a column of hands with no header',
        lines: ['18,山田 太郎,投手,右/左', '27,鈴木 蓮,捕手,右/右'],
        expected: ['山田 太郎|18|P', '鈴木 蓮|27|C'],
    },
    {
        kind: 'bilingual headers',
        lines: ['背番号 / No.,氏名 / Name,守備 / Position', '3,大田 健,一塁手'],
        expected: ['大田 健|3|1B'],
    },
    {
        kind: 'ditto marks',
        lines: ['守備,背番号,氏名', '投手,11,佐藤 翼', '〃,17,鈴木 蓮', '〃,18,高橋 陸'],
        expected: ['佐藤 翼|11|P', '鈴木 蓮|17|P', '高橋 陸|18|P'],
    },
    {
        kind: 'D for the designated hitter',
        lines: ['守備位置,選手名', '8,佐藤 翼', 'D,鈴木 蓮'],
        expected: ['佐藤 翼||CF', '鈴木 蓮||DH'],
    },
    {
        kind: 'circles under positions',
        lines: ['名前,投,捕,外', '佐藤 翼,◎,,○', '鈴木 蓮,×,○,'],
        expected: ['佐藤 翼||P/OF', '鈴木 蓮||C'],
    },
];

describe('Japanese tables', () => {
    it.each(CASES)('reads $kind', ({ lines, expected }) => {
        expect(summarizeLines(lines)).toEqual(expected);
    });
});
