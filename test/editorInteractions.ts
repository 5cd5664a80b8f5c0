import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { SpotPosition } from '../src/domain/positions';
import type { Lineup } from '../src/domain/records';
import { selectLineup } from '../src/state';
import { FIELD_HEIGHT, FIELD_WIDTH, getSpotPoint, type Point } from '../src/styles/fieldDrawing';
import { buildRoster, buildTeam } from './builders';
import type { StorageSeed } from './createSeededStorage';
import { flushUpdates, pressControl } from './interactions';
import { renderApp, type RenderedApp } from './renderApp';

const FIELD_TOP = 200;
const BENCH_TOP = FIELD_TOP + FIELD_HEIGHT + 10;
const BENCH_POINT = { x: 50, y: BENCH_TOP + 70 };

export interface RenderedEditor extends RenderedApp {
    getLineup: () => Lineup;
}

/** Jest computes no layout, so the field is given the size of its view box. Call it again after returning to the field view. */
export async function layOutField(): Promise<void> {
    jest.spyOn(View.prototype, 'measureInWindow').mockImplementation(function (this: View, callback) {
        callback(0, this.props.testID === 'bench' ? BENCH_TOP : FIELD_TOP, FIELD_WIDTH, FIELD_HEIGHT);
    });
    fireEvent(screen.getByTestId('field-area'), 'layout', {
        nativeEvent: { layout: { width: FIELD_WIDTH, height: FIELD_HEIGHT } },
    });
    await flushUpdates();
}

/** Opens `lineup` in the editor, on the Hawks with 13 players unless `records` says otherwise. */
export async function renderEditor(lineup: Lineup, records: StorageSeed = {}): Promise<RenderedEditor> {
    const app = await renderApp({
        path: `/lineup/${lineup.id}`,
        records: { teams: [buildTeam()], players: buildRoster(13), ...records, lineups: [lineup, ...(records.lineups ?? [])] },
    });
    await layOutField();
    return { ...app, getLineup: () => selectLineup(app.getState(), lineup.id)! };
}

function getPoint(location: SpotPosition | 'bench' | Point): Point {
    if (typeof location !== 'string') {
        return location;
    }
    if (location === 'bench') {
        return BENCH_POINT;
    }
    const { x, y } = getSpotPoint(location, location === 'LCF' || location === 'RCF' ? 4 : 3);
    return { x, y: FIELD_TOP + y };
}

async function dragGesture(gestureId: string, start: Point, end: Point): Promise<void> {
    const endEvent = { absoluteX: end.x, absoluteY: end.y };
    act(() =>
        fireGestureHandler(getByGestureTestId(`drag-${gestureId}`), [
            { state: State.BEGAN, absoluteX: start.x, absoluteY: start.y },
            { state: State.ACTIVE, ...endEvent },
            endEvent,
            { state: State.END, ...endEvent },
        ])
    );
    await flushUpdates();
}

export function dragFromBench(playerId: string, target: SpotPosition | Point): Promise<void> {
    return dragGesture(playerId, BENCH_POINT, getPoint(target));
}

export function dragFromSpot(position: SpotPosition, target: SpotPosition | 'bench' | Point): Promise<void> {
    return dragGesture(position, getPoint(position), getPoint(target));
}

export function openOrderView(): Promise<void> {
    return pressControl('radio', 'Order');
}

export async function longPressSlot(order: number): Promise<void> {
    fireEvent(screen.getByRole('button', { name: new RegExp(`^Batting ${order}\\D`) }), 'longPress');
    await flushUpdates();
}
