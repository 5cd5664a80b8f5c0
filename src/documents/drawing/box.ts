export interface Box {
    x: number;
    y: number;
    width: number;
    height: number;
}

export function insetBox({ x, y, width, height }: Box, horizontal: number, vertical: number = horizontal): Box {
    return { x: x + horizontal, y: y + vertical, width: width - 2 * horizontal, height: height - 2 * vertical };
}

/** A length in drawing units, or a share of the length that the fixed tracks leave. */
export type Track = number | { flex: number };

export const FLEX: Track = { flex: 1 };

function resolveTracks(start: number, length: number, tracks: readonly Track[], gap: number): [offset: number, size: number][] {
    let freeLength = length - gap * (tracks.length - 1);
    let flexSum = 0;
    for (const track of tracks) {
        if (typeof track === 'number') {
            freeLength -= track;
        } else {
            flexSum += track.flex;
        }
    }
    let nextOffset = start;
    return tracks.map((track) => {
        const offset = nextOffset;
        const size = typeof track === 'number' ? track : (freeLength * track.flex) / flexSum;
        nextOffset += size + gap;
        return [offset, size];
    });
}

export function splitColumns(box: Box, tracks: readonly Track[], gap = 0): Box[] {
    return resolveTracks(box.x, box.width, tracks, gap).map(([x, width]) => ({ x, y: box.y, width, height: box.height }));
}

export function splitRows(box: Box, tracks: readonly Track[], gap = 0): Box[] {
    return resolveTracks(box.y, box.height, tracks, gap).map(([y, height]) => ({ x: box.x, y, width: box.width, height }));
}

export function createEqualTracks(count: number): Track[] {
    return Array.from({ length: count }, () => FLEX);
}
