import { STANDARD_POSITIONS, type Position } from '../src/domain/positions';
import {
    LINEUP_DEFAULTS,
    PLAYER_DEFAULTS,
    TEAM_DEFAULTS,
    type Language,
    type Lineup,
    type Player,
    type Tag,
    type Team,
} from '../src/domain/records';

export interface SampleRecords {
    teams: Team[];
    tags: Tag[];
    players: Player[];
    lineups: Lineup[];
}

const HOUR_MS = 3_600_000;

/** Number, positions, batting side, English name, Japanese name and its reading, in batting order. */
const PLAYER_ROWS: [string, Player['positions'], Player['bats'], string, string, string][] = [
    ['2', ['CF', 'SS'], 'L', 'Mia Torres', '高橋 美咲', 'たかはし みさき'],
    ['7', ['SS', 'P'], 'R', 'Ken Ota', '太田 健', 'おおた けん'],
    ['24', ['1B'], 'L', 'Leo Brandt', '鈴木 大翔', 'すずき ひろと'],
    ['10', ['C'], 'R', 'Sam Okafor', '中村 蓮', 'なかむら れん'],
    ['18', ['P'], 'R', 'Noah Kim', '木村 悠真', 'きむら ゆうま'],
    ['5', ['3B', '1B'], 'R', 'Eli Novak', '長谷川 陽太', 'はせがわ ようた'],
    ['31', ['LF', 'CF'], 'R', 'Ava Reyes', '山本 結衣', 'やまもと ゆい'],
    ['4', ['2B'], 'R', 'Jun Mori', '森 純', 'もり じゅん'],
    ['00', ['RF'], 'R', 'Max Weller', '渡辺 湊', 'わたなべ みなと'],
    ['12', ['P', '1B'], 'L', 'Dev Patel', '小林 颯太', 'こばやし そうた'],
    ['9', ['2B', 'SS'], 'S', 'Rin Sato', '佐藤 凛', 'さとう りん'],
    ['15', ['C'], 'R', 'Ivy Lund', '伊藤 葵', 'いとう あおい'],
    ['21', ['LF', 'CF'], 'R', 'Ana Diaz', '加藤 杏奈', 'かとう あんな'],
];

/** English name, Japanese name and its reading for the second team, which has the numbers and positions of `PLAYER_ROWS`. */
const DOCKER_NAMES = [
    ['Owen Park', '松本 拓也', 'まつもと たくや'],
    ['Luis Vega', '井上 翔', 'いのうえ しょう'],
    ['Tom Becker', '清水 大輔', 'しみず だいすけ'],
    ['Ben Carver', '林 健太', 'はやし けんた'],
    ['Raj Mehta', '斎藤 誠', 'さいとう まこと'],
    ['Cole Hardy', '山口 亮', 'やまぐち りょう'],
    ['Nate Ruiz', '池田 直樹', 'いけだ なおき'],
    ['Jon Abe', '阿部 淳', 'あべ じゅん'],
    ['Will Frost', '石川 和也', 'いしかわ かずや'],
    ['Gus Moreno', '前田 剛', 'まえだ つよし'],
    ['Ian Cho', '藤田 学', 'ふじた まなぶ'],
    ['Drew Nolan', '岡田 浩二', 'おかだ こうじ'],
    ['Pete Silva', '村上 隆', 'むらかみ たかし'],
];

const TEXTS = {
    en: {
        teams: ['Hawks', 'Dockers'],
        tags: ['Pitchers', 'Lefties'],
        titles: ['Spring opener', 'League night', 'Scrimmage', 'Preseason cup, game 2', 'Sunday doubleheader'],
        opponents: ['Bears', 'Comets', 'Otters', 'Pilots', 'Foxes'],
    },
    ja: {
        teams: ['青葉ホークス', '港ドッカーズ'],
        tags: ['投手陣', '左打ち'],
        titles: ['春季大会 1回戦', 'リーグ戦 第3節', '練習試合', '親善大会 第2試合', '日曜ダブルヘッダー'],
        opponents: ['緑ベアーズ', '北コメッツ', '西オッターズ', '東パイロッツ', '南フォックス'],
    },
};

function createPlayers(teamId: string, language: Language, createdAt: string): Player[] {
    return PLAYER_ROWS.map(([jerseyNumber, positions, bats, ...hawkNames], index) => {
        const [englishName, japaneseName, nameReading] = teamId === 'hawks' ? hawkNames : DOCKER_NAMES[index];
        return {
            ...PLAYER_DEFAULTS,
            id: `${teamId}-${index + 1}`,
            teamId,
            ...(language === 'ja' ? { name: japaneseName, nameReading } : { name: englishName }),
            jerseyNumber,
            positions,
            bats,
            tagIds: [...(positions.includes('P') ? ['pitchers'] : []), ...(bats === 'L' ? ['lefties'] : [])],
            createdAt,
            updatedAt: createdAt,
        };
    });
}

/** Seats the first `batterCount` players at their primary positions; those after the ninth are extra hitters. */
function createSlots(roster: Player[], batterCount: number, openPositions: readonly Position[] = []): Lineup['slots'] {
    return roster.slice(0, batterCount).map(({ id, positions: [position] }, index) => ({
        order: index + 1,
        ...(openPositions.includes(position)
            ? { playerId: null, position: null }
            : { playerId: id, position: index < 9 ? position : 'EH' }),
    }));
}

/** Returns two teams and the lineups `partial`, `dh`, `full`, `everyone` and `empty`. Player ids are `hawks-1` to `hawks-13`. */
export function createSampleRecords(language: Language): SampleRecords {
    const texts = TEXTS[language];
    const createdAt = new Date(Date.now() - 1000 * HOUR_MS).toISOString();
    const hawks = createPlayers('hawks', language, createdAt);
    const dockers = createPlayers('dockers', language, createdAt);
    const dhSlots = createSlots(dockers, 9).map((slot) =>
        slot.position === 'P' ? { ...slot, playerId: 'dockers-10', position: 'DH' as const } : slot
    );
    const variants: (Pick<Lineup, 'id' | 'slots'> & Partial<Lineup>)[] = [
        { id: 'partial', slots: createSlots(hawks, 9, ['LF', 'RF']) },
        { id: 'dh', teamId: 'dockers', dhMode: true, slots: dhSlots, pitcherPlayerId: 'dockers-5' },
        { id: 'full', slots: createSlots(hawks, 9) },
        { id: 'everyone', battingFormat: 'everyone', slots: createSlots(hawks, 12), absentPlayerIds: ['hawks-13'] },
        { id: 'empty', slots: createSlots(hawks, 9, STANDARD_POSITIONS) },
    ];
    const lineups = variants.map((variant, index): Lineup => ({
        ...LINEUP_DEFAULTS,
        teamId: 'hawks',
        title: texts.titles[index],
        gameDate: `2027-04-${String(10 - 2 * index).padStart(2, '0')}`,
        opponent: texts.opponents[index],
        playerSnapshots: Object.fromEntries(
            (variant.teamId ? dockers : hawks).map(({ id, name, nameReading, jerseyNumber }) => [
                id,
                { name, nameReading, jerseyNumber },
            ])
        ),
        createdAt,
        updatedAt: new Date(Date.now() - (0.04 + 26 * index * index) * HOUR_MS).toISOString(),
        ...variant,
    }));
    return {
        teams: ['hawks', 'dockers'].map((id, index) => ({ ...TEAM_DEFAULTS, id, name: texts.teams[index], createdAt })),
        tags: [
            { id: 'pitchers', name: texts.tags[0], color: 'blue' },
            { id: 'lefties', name: texts.tags[1], color: 'orange' },
        ],
        players: [...hawks, ...dockers],
        lineups,
    };
}
