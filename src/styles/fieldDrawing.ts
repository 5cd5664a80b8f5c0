import type { OutfielderCount, SpotPosition } from '../domain/positions';
import type { FieldColors } from './colors';

export interface Point {
    x: number;
    y: number;
}

/** The size of the view box in which the drawing and the spots are defined. */
export const FIELD_WIDTH = 390;
export const FIELD_HEIGHT = 430;

const SPOT_POINTS: Record<SpotPosition, Point> = {
    P: { x: 195, y: 274 },
    C: { x: 195, y: 372 },
    '1B': { x: 316, y: 252 },
    '2B': { x: 260, y: 176 },
    '3B': { x: 74, y: 252 },
    SS: { x: 130, y: 176 },
    LF: { x: 66, y: 100 },
    LCF: { x: 143, y: 52 },
    CF: { x: 195, y: 58 },
    RCF: { x: 247, y: 52 },
    RF: { x: 324, y: 100 },
    DH: { x: 336, y: 372 },
};
const FOUR_OUTFIELDER_POINTS = { ...SPOT_POINTS, LF: { x: 54, y: 112 }, RF: { x: 336, y: 112 } };

const FENCE_PATH = 'M-14 159Q30 14 195 14Q360 14 404 159';
const STRIPE_RADII = [190, 250, 310, 370];
const BASE_POINTS = ['277 279', '195 195', '113 279'];

export function getSpotPoint(position: SpotPosition, outfielderCount: OutfielderCount): Point {
    return (outfielderCount === 4 ? FOUR_OUTFIELDER_POINTS : SPOT_POINTS)[position];
}

/** Returns the ball field as SVG markup that stretches to its container. Screens, images and PDFs all draw this. */
export function createFieldSvg({ foulGround, grass, stripe, dirt, chalk }: FieldColors): string {
    const stripes = STRIPE_RADII.map(
        (radius) => `<circle cx="195" cy="368" r="${radius}" fill="none" stroke="${stripe}" stroke-width="30"/>`
    );
    const bases = BASE_POINTS.map((point) => `<path d="M${point}m0 -8l8 8l-8 8l-8 -8z" fill="${chalk}"/>`);
    // Foul ground is painted over the grass with a hole for fair ground, because a clip path would need a document-wide id.
    return [
        `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${FIELD_WIDTH} ${FIELD_HEIGHT}" preserveAspectRatio="none">`,
        `<rect width="${FIELD_WIDTH}" height="${FIELD_HEIGHT}" fill="${grass}"/>`,
        ...stripes,
        `<circle cx="195" cy="284" r="132" fill="${dirt}"/>`,
        `<path d="M-20 -20H410V450H-20Z${FENCE_PATH}L195 368Z" fill="${foulGround}" fill-rule="evenodd"/>`,
        `<path d="${FENCE_PATH}" fill="none" stroke="${dirt}" stroke-width="7"/>`,
        `<path d="M103 276L195 368L287 276" fill="none" stroke="${dirt}" stroke-width="16"/>`,
        `<circle cx="195" cy="366" r="32" fill="${dirt}"/>`,
        `<path d="M195 208L267 280L195 352L123 280Z" fill="${grass}"/>`,
        `<circle cx="195" cy="280" r="19" fill="${dirt}"/>`,
        `<path d="M-14 159L195 368L404 159" fill="none" stroke="${chalk}" stroke-width="2"/>`,
        ...bases,
        `<path d="M188 361H202V368L195 375L188 368Z" fill="${chalk}"/>`,
        '</svg>',
    ].join('');
}
