import { PRINT_COLORS } from '../../styles/print';
import { createEqualTracks, FLEX, splitColumns, splitRows, type Box } from '../drawing/box';
import type { Shape } from '../drawing/shapes';
import { drawFormRow, drawTable, type Column, type FormField } from '../drawing/table';
import { drawText } from '../drawing/text';
import type { OutputModel, OutputPlayer } from '../outputModel';
import { BLANK_JAPANESE_DATE } from './memberSheetForms';
import { drawName } from './playerColumns';
import { drawBattingGrid } from './scoresheetGrid';

// The Waseda-style (早稲田式) scoresheet exists only in Japanese, so its terms are not translation keys.
const PITCHER_STATS = ['勝敗', '投球回', '打者', '投球数', '被安打', '四死球', '奪三振', '暴投', 'ボーク', '失点', '自責点'];
const CATCHER_STATS = ['捕逸', '盗塁阻止'];
const MIN_BATTERY_ROW_COUNT = 4;
const FORM_LABEL_WIDTH = 42;

export type ScoresheetContent = Pick<
    OutputModel,
    'fullDate' | 'competition' | 'venue' | 'teamName' | 'opponent' | 'starterRows' | 'pitchers' | 'catchers'
>;

export const BLANK_SCORESHEET: ScoresheetContent = {
    fullDate: '',
    competition: '',
    venue: '',
    teamName: '',
    opponent: '',
    starterRows: [],
    pitchers: [],
    catchers: [],
};

function drawHeader(content: ScoresheetContent, box: Box): Shape[] {
    const [titleBox, formBox] = splitColumns(box, [104, FLEX], 6);
    const [documentNameBox, styleNameBox] = splitRows(titleBox, [FLEX, 12]);
    const wide = { flex: 1.6 };
    const formRows: FormField[][] = [
        [
            { label: '大会名', value: content.competition, width: wide },
            { label: '球場', value: content.venue, width: wide },
            { label: '日付', value: content.fullDate || BLANK_JAPANESE_DATE, width: { flex: 1.3 }, align: 'end' },
            { label: '天候・風', value: '', width: FLEX },
            { label: '審判', value: '', width: FLEX },
        ],
        [
            { label: 'チーム名', value: content.teamName, width: wide },
            { label: '相手', value: content.opponent, width: wide },
            { label: '時間', value: '：　　〜　　：', width: { flex: 1.3 }, align: 'middle' },
            { value: '先攻　・　後攻', width: FLEX, align: 'middle' },
            { label: '記録者', value: '', width: FLEX },
        ],
    ];
    const rowBoxes = splitRows(formBox, createEqualTracks(formRows.length));
    return [
        ...drawText('スコアシート', documentNameBox, { font: 'title', size: 22 }),
        ...drawText('早稲田式', styleNameBox, { font: 'body', size: 8, color: PRINT_COLORS.mutedInk }),
        ...formRows.flatMap((fields, index) => drawFormRow(fields, rowBoxes[index], FORM_LABEL_WIDTH)),
    ];
}

function drawBatteryTable(title: string, stats: string[], players: OutputPlayer[], box: Box): Shape[] {
    const rowCount = Math.max(MIN_BATTERY_ROW_COUNT, players.length);
    const columns: Column<OutputPlayer | null>[] = [
        { title, width: { flex: 3.2 }, drawCell: (player, cell) => drawName(player, cell, 9) },
        ...stats.map((stat) => ({ title: stat, width: FLEX, drawCell: () => [] })),
    ];
    return drawTable(
        { columns, rows: Array.from({ length: rowCount }, (_, index) => players.at(index) ?? null), headerHeight: 11 },
        box
    );
}

/** Draws one team's landscape scoresheet. */
export function drawScoresheet(content: ScoresheetContent, box: Box): Shape[] {
    const [headerBox, gridBox, batteryBox] = splitRows(box, [36, FLEX, 60], 5);
    const [pitcherBox, catcherBox] = splitColumns(batteryBox, [{ flex: 2.7 }, FLEX], 5);
    return [
        ...drawHeader(content, headerBox),
        ...drawBattingGrid(content.starterRows, gridBox),
        ...drawBatteryTable('投手', PITCHER_STATS, content.pitchers, pitcherBox),
        ...drawBatteryTable('捕手', CATCHER_STATS, content.catchers, catcherBox),
    ];
}
