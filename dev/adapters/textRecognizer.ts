import { getFrameCorners } from '../../src/domain/roster/recognizedRows';
import type { TextRecognizer } from '../../src/services/cameraTypes';

// `?recognizer=unavailable` shows that state, and `?recognizer=pending` never finishes.
const forcedState = new URLSearchParams(location.search).get('recognizer');

const FONT_SIZE = 40;

/** A browser has no ML Kit. This stand-in returns the `<text>` elements of an SVG image, and finds no text in any other image. */
export const textRecognizer: TextRecognizer = {
    isAvailable: () => forcedState !== 'unavailable',
    recognizeLines: async ({ uri }) => {
        if (forcedState === 'pending') {
            await new Promise(() => undefined);
        }
        const image = new DOMParser().parseFromString(await (await fetch(uri)).text(), 'image/svg+xml');
        return [...image.querySelectorAll('text')].map((element) => {
            const text = element.textContent ?? '';
            const [left, top] = [Number(element.getAttribute('x')), Number(element.getAttribute('y')) - FONT_SIZE];
            return { text, corners: getFrameCorners({ left, top, width: (text.length * FONT_SIZE) / 2, height: FONT_SIZE }) };
        });
    },
};
