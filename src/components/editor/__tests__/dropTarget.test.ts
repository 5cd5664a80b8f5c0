import { findDropTarget, isLiftFromBench, type DropZones } from '../drag/dropTarget';

const ZONES: DropZones = {
    spots: [
        { position: 'SS', x: 100, y: 100 },
        { position: '2B', x: 200, y: 100 },
    ],
    snapDistance: 70,
    benchTop: 400,
};

describe('findDropTarget', () => {
    it('returns the nearer of two spots within the snap distance', () => {
        expect(findDropTarget(ZONES, { x: 155, y: 100 })).toBe('2B');
    });

    it('returns null beyond the snap distance', () => {
        expect(findDropTarget(ZONES, { x: 100, y: 171 })).toBeNull();
    });

    it('returns the bench from its top edge down', () => {
        expect(findDropTarget(ZONES, { x: 100, y: 400 })).toBe('bench');
    });
});

describe('isLiftFromBench', () => {
    const start = { x: 50, y: 600 };

    it('is true for a shallow diagonal', () => {
        expect(isLiftFromBench(start, { x: 80, y: 590 })).toBe(true);
    });

    it('is false for a horizontal swipe that drifts upward', () => {
        expect(isLiftFromBench(start, { x: 250, y: 575 })).toBe(false);
    });

    it('is true once a horizontal swipe leaves the bench', () => {
        expect(isLiftFromBench(start, { x: 300, y: 550 })).toBe(true);
    });
});
