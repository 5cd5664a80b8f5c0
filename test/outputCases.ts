import { buildOutputModel, type OutputModel } from '../src/documents/outputModel';
import { getFieldingPositions, type LabelStyle } from '../src/domain/positions';
import { PITCHER_ORDER, type Language, type Lineup, type Player, type Substitution, type Team } from '../src/domain/records';
import { createI18n } from '../src/i18n';
import { buildFullLineup, buildLineup, buildRoster, buildTeam, NOW } from './builders';

export interface OutputCase {
    lineup: Lineup;
    roster: Player[];
    team: Team;
}

export const MARKUP_NAME = `<b>O'Neil & "Co"</b>`;

const FAMILY_NAMES = [
    '佐藤 さとう',
    '鈴木 すずき',
    '長谷川 はせがわ',
    '森 もり',
    '中村 なかむら',
    '渡辺 わたなべ',
    '佐々木 ささき',
];
const GIVEN_NAMES = [
    '大翔 ひろと',
    '蓮 れん',
    '美咲 みさき',
    '陽太 ようた',
    '結衣 ゆい',
    '健太郎 けんたろう',
    '葵 あおい',
    '颯 はやて',
];

/** Builds up to 56 players with distinct names in `language`. */
function buildNamedRoster(playerCount: number, language: Language): Player[] {
    return buildRoster(playerCount, { bats: 'R' }).map((player, index) => {
        const [familyName, familyReading] = FAMILY_NAMES[index % FAMILY_NAMES.length].split(' ');
        const [givenName, givenReading] = GIVEN_NAMES[index % GIVEN_NAMES.length].split(' ');
        return language === 'ja'
            ? { ...player, name: `${familyName} ${givenName}`, nameReading: `${familyReading} ${givenReading}` }
            : player;
    });
}

function createLongText(index: number, language: Language, length: number): string {
    const patterns = { en: ['Maximiliano Wolfeschlegel Montgomery ', 'WM'], ja: ['勅使河原 左衛門三郎 ', '長谷川'] }[language];
    return String(index).padStart(length, patterns[index % 2]);
}

/** Makes slot 1 the DH slot, with `pitcherPlayerId` pitching. */
function enableDh(lineup: Lineup, pitcherPlayerId: string): Lineup {
    const slots = lineup.slots.map((slot) => (slot.position === 'P' ? { ...slot, position: 'DH' as const } : slot));
    return { ...lineup, dhMode: true, pitcherPlayerId, slots };
}

/** Starts the game and brings `playerIds` into slot `order`, one an inning. */
export function substituteInGame(lineup: Lineup, order: number, playerIds: string[]): Lineup {
    const { dhMode, slots, pitcherPlayerId } = lineup;
    const slot = slots.find((candidate) => candidate.order === order) ?? { playerId: pitcherPlayerId, position: 'P' as const };
    const outPlayerIds = [slot.playerId ?? '', ...playerIds];
    const substitutions = playerIds.map((inPlayerId, index): Substitution => ({
        order,
        outPlayerId: outPlayerIds[index],
        inPlayerId,
        position: slot.position,
        kind: index === 1 && order !== PITCHER_ORDER ? 'pinchHitter' : 'substitute',
        inning: index + 2,
        at: NOW,
    }));
    const playerId = playerIds[playerIds.length - 1];
    const starters = { dhMode, slots, pitcherPlayerId };
    return {
        ...lineup,
        slots: slots.map((candidate) => (candidate.order === order ? { ...candidate, playerId } : candidate)),
        pitcherPlayerId: order === PITCHER_ORDER ? playerId : pitcherPlayerId,
        substitutions: [...lineup.substitutions, ...substitutions],
        game: lineup.game ?? { isFinished: false, inning: 5, starters, completedInnings: [], batteryAppearances: [] },
    };
}

/** Builds an "Everyone bats" lineup with four outfielders, in which the batters rotate through the positions for nine innings. */
function buildRotation(batters: Player[]): Lineup {
    const positions = getFieldingPositions(4);
    const getPosition = (index: number, inning: number): Lineup['slots'][number]['position'] & string =>
        positions[(index + (inning - 1) * 7) % batters.length] ?? 'EH';
    const futureInnings = [2, 3, 4, 5, 6, 7, 8, 9].map((inning) => ({
        inning,
        assignments: Object.fromEntries(batters.map(({ id }, index) => [id, getPosition(index, inning)])),
    }));
    return buildFullLineup(batters, {
        battingFormat: 'everyone',
        outfielderCount: 4,
        slots: batters.map(({ id }, index) => ({ order: index + 1, playerId: id, position: getPosition(index, 1) })),
        inningPlan: { inningCount: 9, futureInnings, locks: [], availability: {} },
    });
}

function buildLongNamesCase(language: Language): OutputCase {
    const roster = buildRoster(34).map((player, index) => ({
        ...player,
        name: createLongText(index, language, 40),
        nameReading: language === 'ja' ? 'てしがわら さえもんさぶろう '.repeat(3).slice(0, 40) : '',
        jerseyNumber: String(400 + index),
    }));
    const [name, opponent, managerName, captainName] = [51, 52, 53, 54].map((index) => createLongText(index, language, 40));
    const [title, competition, venue] = [55, 56, 57].map((index) => createLongText(index, language, 60));
    const lineup = buildFullLineup(roster.slice(0, 9), { opponent, title, competition, venue });
    return { roster, team: buildTeam({ name, managerName, captainName }), lineup };
}

/** Returns lineups that between them have everything an output must fit on one page, by name. */
export function buildOutputCases(language: Language) {
    const team = buildTeam(
        language === 'ja'
            ? { name: '青葉ホークス', managerName: '山田 太郎', captainName: '鈴木 蓮' }
            : { managerName: 'Pat Doyle' }
    );
    const details =
        language === 'ja'
            ? { title: '1回戦', opponent: '緑ベアーズ', competition: '第42回 市民春季大会', venue: '青葉台球場' }
            : {};
    const players = buildNamedRoster(50, language);
    const createCase = (lineup: Lineup, playerCount = 13): OutputCase => ({
        team,
        roster: players.slice(0, playerCount),
        lineup: { ...lineup, ...details },
    });
    const nine = buildFullLineup(players.slice(0, 9));
    const twenty = enableDh(buildFullLineup(players.slice(0, 20)), 'player-21');
    const markupRoster = players.slice(0, 13).map((player, index) => (index % 9 === 0 ? { ...player, name: MARKUP_NAME } : player));
    const shortHanded = buildFullLineup(players.slice(0, 9), {
        slots: nine.slots.map((slot) => (slot.position === 'RF' ? { ...slot, playerId: null } : slot)),
        vacantPositions: ['RF'],
        guestPlayerIds: ['player-8'],
    });
    return {
        nineBatters: createCase(nine),
        designatedHitter: createCase(enableDh(nine, 'player-10')),
        twoWayPitcher: createCase(enableDh(nine, 'player-1')),
        empty: { team: buildTeam({ name: team.name }), roster: [], lineup: buildLineup({ opponent: null, gameDate: null }) },
        longNames: buildLongNamesCase(language),
        longBench: createCase(nine, 34),
        deletedPlayer: { ...createCase(nine), roster: players.slice(1, 13) },
        guestAndVacantSpot: createCase(shortHanded, 7),
        markupNames: { roster: markupRoster, team: { ...team, name: MARKUP_NAME }, lineup: { ...nine, opponent: MARKUP_NAME } },
        fourSubstitutes: createCase(substituteInGame(nine, 4, ['player-10', 'player-11', 'player-12', 'player-13']), 16),
        twentyBattersInGame: createCase(
            substituteInGame(substituteInGame(twenty, 4, ['player-22', 'player-23', 'player-24', 'player-25']), PITCHER_ORDER, [
                'player-26',
            ]),
            50
        ),
        twelveInRotation: createCase(buildRotation(players.slice(0, 12)), 12),
        twentyInRotation: createCase(buildRotation(players.slice(0, 20)), 20),
    } satisfies Record<string, OutputCase>;
}

export function buildCaseModel(outputCase: OutputCase, language: Language = 'en', labelStyle: LabelStyle = 'letters'): OutputModel {
    return buildOutputModel({ ...outputCase, language, labelStyle, t: createI18n(language).t });
}
