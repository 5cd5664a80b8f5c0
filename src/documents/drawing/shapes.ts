import type { FieldColors } from '../../styles/colors';
import type { Box } from './box';

// Shape properties have the names of SVG attributes, so that both renderers pass them on as they are.

interface Paint {
    fill: string;
    stroke?: string;
    strokeWidth?: number;
    strokeDasharray?: string;
}

export interface TextSpan {
    text: string;
    fontFamily: string;
    fontWeight: 'normal' | '600' | '700';
    fontSize: number;
    fill: string;
    letterSpacing?: number;
    /** The gap before this span. */
    dx?: number;
}

export type Shape =
    | ({ type: 'rect'; rx?: number } & Box & Paint)
    | ({ type: 'circle'; cx: number; cy: number; r: number } & Paint)
    | ({ type: 'path'; d: string } & Paint)
    /** One line of text, with its baseline at `y`. */
    | { type: 'text'; x: number; y: number; textAnchor: 'start' | 'middle' | 'end'; spans: TextSpan[] }
    | { type: 'group'; transform: string; shapes: Shape[] }
    /** The ball field with rounded corners, `FIELD_WIDTH` by `FIELD_HEIGHT` at the origin. */
    | { type: 'field'; colors: FieldColors };

/** A laid-out output. The preview and the images render it with react-native-svg, and the PDFs as inline SVG. */
export interface Drawing {
    width: number;
    height: number;
    background: string;
    shapes: Shape[];
}

export const FIELD_CORNER_RADIUS = 14;

export function fillBox(box: Box, fill: string): Shape {
    return { type: 'rect', ...box, fill };
}

/** Draws the SVG path `segments` as one shape, which costs a phone one native view however many lines there are. */
export function strokeLines(segments: string[], stroke: string, strokeWidth: number, strokeDasharray?: string): Shape {
    return { type: 'path', d: segments.join(''), fill: 'none', stroke, strokeWidth, strokeDasharray };
}

export function traceTopEdge({ x, y, width }: Box): string {
    return `M${x} ${y}h${width}`;
}

export function traceBottomEdge({ x, y, width, height }: Box): string {
    return `M${x} ${y + height}h${width}`;
}

export function traceLeftEdge({ x, y, height }: Box): string {
    return `M${x} ${y}v${height}`;
}

export function traceOutline({ x, y, width, height }: Box): string {
    return `M${x} ${y}h${width}v${height}h${-width}z`;
}

/** Scales `shapes` and moves their origin to `x` and `y`. */
export function transformShapes(shapes: Shape[], { x, y }: Pick<Box, 'x' | 'y'>, scale: number): Shape {
    return { type: 'group', transform: `translate(${x} ${y}) scale(${scale})`, shapes };
}
