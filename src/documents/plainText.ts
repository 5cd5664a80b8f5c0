import { formatMatchup } from '../i18n/lineupSummary';
import { joinDetails, type OrderRow, type OutputModel, type OutputPlayer } from './outputModel';

const BLANK = '—';

function formatPlayer(player: OutputPlayer | null): string {
    if (!player) {
        return BLANK;
    }
    return player.jerseyNumber === '' ? player.name : `${player.name} #${player.jerseyNumber}`;
}

function formatRow({ t }: OutputModel, { order, player, positionLabel }: OrderRow): string {
    if (order === null) {
        return t('outputs.text.pitcher', { player: formatPlayer(player) });
    }
    const key = positionLabel === '' ? 'outputs.text.batter' : 'outputs.text.batterAtPosition';
    return t(key, { order, position: positionLabel, player: formatPlayer(player) });
}

/** Returns the lineup as a chat message. */
export function formatPlainText(model: OutputModel): string {
    const { t, teamName, opponent, bench } = model;
    const sections = [
        [
            formatMatchup(t, teamName, opponent),
            joinDetails(model.title, model.fullDate),
            joinDetails(model.competition, model.venue),
        ],
        [model.phaseLabel, ...model.currentRows.map((row) => formatRow(model, row))],
        bench.length > 0 ? [t('outputs.text.bench', { players: bench.map(formatPlayer).join(t('common.listSeparator')) })] : [],
    ];
    return sections
        .map((lines) => lines.filter((line) => line !== '').join('\n'))
        .filter((section) => section !== '')
        .join('\n\n');
}
