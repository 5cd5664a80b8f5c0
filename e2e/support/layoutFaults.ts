/**
 * Runs in the page. Describes each text of the document's SVG that leaves the page, overlaps another text or crosses a ruled line.
 * It is self-contained, because Playwright serializes it.
 */
export function findLayoutFaults(): string[] {
    const page = document.querySelector('svg')!.getBoundingClientRect();
    const texts = [...document.querySelectorAll('text')].map((element) => {
        const matrix = element.getScreenCTM()!;
        const { x, width } = element.getBBox();
        const fontSize = Math.max(...[...element.children].map((span) => Number(span.getAttribute('font-size'))));
        const baseline = element.y.baseVal[0].value;
        // The glyphs' extent: `getBBox` also includes the font's line spacing, which differs between machines.
        const topLeft = new DOMPoint(x, baseline - 0.85 * fontSize).matrixTransform(matrix);
        const bottomRight = new DOMPoint(x + width, baseline + 0.2 * fontSize).matrixTransform(matrix);
        return { content: element.textContent, left: topLeft.x, top: topLeft.y, right: bottomRight.x, bottom: bottomRight.y };
    });
    // Each subpath that starts with a horizontal or vertical stroke is a line or an outline. The nested SVG is the field.
    const rules = [...document.querySelectorAll<SVGPathElement>('path:not(svg svg path)')].flatMap((path) => {
        const matrix = path.getScreenCTM()!;
        return [...path.getAttribute('d')!.matchAll(/M([\d.]+) ([\d.]+)(?=[hv])(?:h([\d.]+))?(?:v([\d.]+))?/g)].flatMap((match) => {
            const [x, y, width, height] = match.slice(1).map((value) => Number(value ?? 0));
            const { x: left, y: top } = new DOMPoint(x, y).matrixTransform(matrix);
            const { x: right, y: bottom } = new DOMPoint(x + width, y + height).matrixTransform(matrix);
            const box = { left, top, right, bottom };
            return [
                { ...box, right: left },
                { ...box, left: right },
                { ...box, bottom: top },
                { ...box, top: bottom },
            ];
        });
    });

    return texts.flatMap(({ content, left, top, right, bottom }, index) => {
        const intersects = (other: (typeof rules)[number]): boolean =>
            left < other.right && other.left < right && top < other.bottom && other.top < bottom;
        const leavesPage = left < page.left || right > page.right || top < page.top || bottom > page.bottom;
        return [
            ...texts
                .slice(index + 1)
                .filter(intersects)
                .map((other) => `"${content}" overlaps "${other.content}"`),
            ...(rules.some(intersects) ? [`"${content}" crosses a line`] : []),
            ...(leavesPage ? [`"${content}" leaves the page`] : []),
        ];
    });
}
