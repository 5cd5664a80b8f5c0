import escapeHtml from 'escape-html';

import type { Language } from '../domain/records';
import { createFieldSvg, FIELD_HEIGHT, FIELD_WIDTH } from '../styles/fieldDrawing';
import { SYSTEM_FONT_FAMILY } from '../styles/print';
import { FIELD_CORNER_RADIUS, type Drawing, type Shape, type TextSpan } from './drawing/shapes';

export interface EmbeddedFont {
    family: string;
    url: string;
}

interface HtmlOptions {
    title: string;
    language: Language;
    fonts: EmbeddedFont[];
}

type Attributes = Record<string, string | number | undefined>;

// An SVG as tall as the page could spill onto a second one by a rounding error, so this much of the bottom margin is left off.
const BOTTOM_TRIM = 16;
const FIELD_CLIP_ID = 'field-clip';

const ATTRIBUTE_NAMES: Record<string, string> = {
    fontFamily: 'font-family',
    fontSize: 'font-size',
    fontWeight: 'font-weight',
    letterSpacing: 'letter-spacing',
    strokeDasharray: 'stroke-dasharray',
    strokeWidth: 'stroke-width',
    textAnchor: 'text-anchor',
};

function renderElement(tag: string, attributes: Attributes, content = ''): string {
    let markup = `<${tag}`;
    for (const [name, value] of Object.entries(attributes)) {
        if (value !== undefined) {
            markup += ` ${ATTRIBUTE_NAMES[name] ?? name}="${typeof value === 'number' ? value : escapeHtml(value)}"`;
        }
    }
    return `${markup}>${content}</${tag}>`;
}

function renderSpan({ text, fontFamily, ...attributes }: TextSpan): string {
    return renderElement('tspan', { ...attributes, fontFamily: `${fontFamily}, ${SYSTEM_FONT_FAMILY}` }, escapeHtml(text));
}

function renderShape(shape: Shape): string {
    switch (shape.type) {
        case 'text': {
            const { type, spans, ...attributes } = shape;
            return renderElement(type, attributes, spans.map(renderSpan).join(''));
        }
        case 'group':
            return renderElement('g', { transform: shape.transform }, shape.shapes.map(renderShape).join(''));
        case 'field': {
            const size = { width: FIELD_WIDTH, height: FIELD_HEIGHT };
            const clipPath = renderElement(
                'clipPath',
                { id: FIELD_CLIP_ID },
                renderElement('rect', { ...size, rx: FIELD_CORNER_RADIUS })
            );
            const field = renderElement('svg', size, createFieldSvg(shape.colors));
            return clipPath + renderElement('g', { 'clip-path': `url(#${FIELD_CLIP_ID})` }, field);
        }
        default: {
            const { type, ...attributes } = shape;
            return renderElement(type, attributes);
        }
    }
}

/** Returns a one-page HTML document. The SVG scales to the page width, because iOS and Android map CSS pixels to points differently. */
export function renderHtml({ width, height, shapes }: Drawing, { title, language, fonts }: HtmlOptions): string {
    const styles = [
        `@page { size: ${width}pt ${height}pt; margin: 0; }`,
        'html, body { margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }',
        'body > svg { display: block; width: 100%; text-rendering: geometricPrecision; font-variant-ligatures: none; }',
        ...fonts.map(({ family, url }) => `@font-face { font-family: ${family}; src: url("${url}"); font-display: swap; }`),
    ];
    return [
        `<!DOCTYPE html><html lang="${language}"><head><meta charset="utf-8">`,
        `<title>${escapeHtml(title)}</title><style>${styles.join('\n')}</style></head><body>`,
        renderElement('svg', { viewBox: `0 0 ${width} ${height - BOTTOM_TRIM}` }, shapes.map(renderShape).join('')),
        '</body></html>',
    ].join('');
}
