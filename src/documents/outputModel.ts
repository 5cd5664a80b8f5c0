import type { TFunction } from 'i18next';

import {
    findSlotByPosition,
    getAllPlayers,
    getBatteryPlayerIds,
    getBench,
    getLineupPlayerIds,
    getShortNames,
    getSlotSubstitutions,
    getSlotsWithPitcher,
    getSpots,
    getStartingSlots,
    resolvePlayer,
    type BatteryPosition,
    type LineupPlayer,
} from '../domain/lineup';
import { formatPosition, type LabelStyle, type Position } from '../domain/positions';
import { PITCHER_ORDER, type Language, type Lineup, type LineupSlot, type Player, type Team } from '../domain/records';
import {
    buildInningGrid,
    getPositionGroup,
    isFieldingCell,
    type InningCell,
    type PositionGroup,
} from '../domain/rotation/inningGrid';
import { formatDate } from '../i18n/dates';
import { getSpotPoint, type Point } from '../styles/fieldDrawing';

export type OutputPlayer = Pick<LineupPlayer, 'name' | 'nameReading' | 'jerseyNumber' | 'bats'>;

export interface OrderRow {
    /** Null for the pitcher who does not bat. */
    order: number | null;
    player: OutputPlayer | null;
    positionLabel: string;
}

export interface Substitute {
    player: OutputPlayer;
    /** The position taken, or the label of a pinch hitter or pinch runner. */
    positionLabel: string;
    inning: number | null;
}

export interface StarterRow extends OrderRow {
    substitutes: Substitute[];
}

export interface FieldSpot extends OrderRow {
    point: Point;
    shortName: string;
}

export interface ChartRow {
    order: number | null;
    player: OutputPlayer | null;
    cells: { label: string; group: PositionGroup | 'sitting' | null }[];
    benchCount: number | null;
}

/** Everything that any output shows, with positions already labelled. A detail that the coach left out is the empty string. */
export interface OutputModel {
    language: Language;
    t: TFunction;
    teamName: string;
    managerName: string;
    captainName: string;
    title: string;
    opponent: string;
    competition: string;
    venue: string;
    /** `yyyy-MM-dd`. */
    gameDate: string;
    shortDate: string;
    fullDate: string;
    /** Says which moment `currentRows` and `spots` show, such as "Starting lineup". */
    phaseLabel: string;
    currentRows: OrderRow[];
    spots: FieldSpot[];
    starterRows: StarterRow[];
    /** The starter at the position, then each player who took it during the game. */
    pitchers: OutputPlayer[];
    catchers: OutputPlayer[];
    bench: OutputPlayer[];
    /** Meaningful only when everyone bats. */
    chart: { inningCount: number; rows: ChartRow[] };
}

export interface OutputSource {
    lineup: Lineup;
    team: Team;
    roster: readonly Player[];
    labelStyle: LabelStyle;
    language: Language;
    t: TFunction;
}

function formatLabel(position: Position | null, labelStyle: LabelStyle): string {
    return position === null ? '' : formatPosition(position, labelStyle);
}

function buildOrderRow({ lineup, roster, labelStyle }: OutputSource, { order, playerId, position }: LineupSlot): OrderRow {
    const isPresent = playerId !== null && !lineup.absentPlayerIds.includes(playerId);
    const isUnused = !isPresent && (position === 'EH' || lineup.vacantPositions.some((vacant) => vacant === position));
    return {
        order: order === PITCHER_ORDER ? null : order,
        player: isPresent ? resolvePlayer(lineup, roster, playerId) : null,
        positionLabel: isUnused ? '' : formatLabel(position, labelStyle),
    };
}

function buildSpots(source: OutputSource): FieldSpot[] {
    const { lineup, roster } = source;
    const lineupPlayerIds = getLineupPlayerIds(lineup);
    const shortNames = getShortNames(getAllPlayers(lineup, roster).filter(({ id }) => lineupPlayerIds.includes(id)));
    return getSpots(lineup).flatMap((position) => {
        const slot = findSlotByPosition(lineup, position) ?? { order: PITCHER_ORDER, playerId: null, position };
        const row = buildOrderRow(source, slot);
        const isVacant = row.positionLabel === '';
        const shortName = row.player ? (shortNames.get(slot.playerId ?? '') ?? '') : '';
        return isVacant ? [] : { ...row, shortName, point: getSpotPoint(position, lineup.outfielderCount) };
    });
}

/** Before the game, a substitution only changes who starts. */
function buildStarterRow(source: OutputSource, slot: LineupSlot): StarterRow {
    const { lineup, roster, labelStyle, t } = source;
    const substitutions = lineup.game ? getSlotSubstitutions(lineup, slot.order) : [];
    const substitutes = substitutions.map(({ inPlayerId, position, kind, inning }) => ({
        player: resolvePlayer(lineup, roster, inPlayerId),
        positionLabel: kind === 'substitute' ? formatLabel(position, labelStyle) : t(`outputs.sheet.${kind}`),
        inning,
    }));
    const { playerId, position } = slot;
    const hasPlayed =
        playerId !== null && (substitutes.length > 0 || lineup.game?.completedInnings.some((inning) => playerId in inning));
    // A starter who was replaced or completed an inning stays on the record after being marked absent.
    const record = hasPlayed && {
        player: resolvePlayer(lineup, roster, playerId),
        positionLabel: formatLabel(position, labelStyle),
    };
    return { ...buildOrderRow(source, slot), ...record, substitutes };
}

function listPlayersAt({ lineup, roster }: OutputSource, position: BatteryPosition): OutputPlayer[] {
    return getBatteryPlayerIds(lineup, position).map((playerId) => resolvePlayer(lineup, roster, playerId));
}

function buildChartCell({ labelStyle, t }: OutputSource, cell: InningCell): ChartRow['cells'][number] {
    if (isFieldingCell(cell)) {
        return { label: formatPosition(cell, labelStyle), group: getPositionGroup(cell) };
    }
    return cell === 'sitting'
        ? { label: t('outputs.chart.sitting'), group: cell }
        : { label: cell === 'absent' ? '–' : '', group: null };
}

function buildChart(source: OutputSource): OutputModel['chart'] {
    const { lineup, roster } = source;
    const { inningCount, rows } = buildInningGrid(lineup);
    return {
        inningCount,
        rows: rows
            .filter(({ cells }) => cells.some((cell) => cell !== 'absent'))
            .map(({ order, playerId, cells, benchCount }) => ({
                order,
                player: resolvePlayer(lineup, roster, playerId),
                cells: cells.map((cell) => buildChartCell(source, cell)),
                benchCount,
            })),
    };
}

function getPhaseLabel({ lineup: { game }, t }: OutputSource): string {
    if (!game) {
        return t('outputs.phase.starting');
    }
    return game.isFinished ? t('outputs.phase.final') : t('outputs.phase.inning', { inning: game.inning });
}

export function buildOutputModel(source: OutputSource): OutputModel {
    const { lineup, team, roster, language, t } = source;
    const { gameDate } = lineup;
    return {
        language,
        t,
        teamName: team.name,
        managerName: team.managerName,
        captainName: team.captainName,
        title: lineup.title,
        opponent: lineup.opponent ?? '',
        competition: lineup.competition ?? '',
        venue: lineup.venue ?? '',
        gameDate: gameDate ?? '',
        shortDate: gameDate ? formatDate(gameDate, 'weekdayMonthDay', language) : '',
        fullDate: gameDate ? formatDate(gameDate, 'fullDate', language) : '',
        phaseLabel: getPhaseLabel(source),
        currentRows: getSlotsWithPitcher(lineup).map((slot) => buildOrderRow(source, slot)),
        spots: buildSpots(source),
        starterRows: getStartingSlots(lineup).map((slot) => buildStarterRow(source, slot)),
        pitchers: listPlayersAt(source, 'P'),
        catchers: listPlayersAt(source, 'C'),
        bench: getBench(lineup, roster).filter(({ isOut }) => !isOut || !lineup.game),
        chart: buildChart(source),
    };
}

/** Joins the details that are not blank, as in "Spring opener · Sat, Apr 10". */
export function joinDetails(...details: string[]): string {
    return details.filter((detail) => detail !== '').join(' · ');
}
