function findHorizontalScroller(element: Element | null): Element | null {
    if (element === null || (element.scrollWidth > element.clientWidth && getComputedStyle(element).overflowX === 'auto')) {
        return element;
    }
    return findHorizontalScroller(element.parentElement);
}

/**
 * On a phone, a scroll view keeps scrolling under a gesture that is declared simultaneous with it, as on the bench.
 * A browser does not scroll from an element that has a gesture, so this scrolls in its place.
 */
export function enableSimultaneousScrolling(): void {
    let scroller: Element | null = null;
    let previousX = 0;
    document.addEventListener('pointerdown', ({ target, clientX }) => {
        scroller =
            target instanceof Element && target.closest('[style*="touch-action: none"]') ? findHorizontalScroller(target) : null;
        previousX = clientX;
    });
    document.addEventListener('pointermove', ({ buttons, clientX }) => {
        if (buttons > 0 && scroller) {
            scroller.scrollLeft += previousX - clientX;
        }
        previousX = clientX;
    });
}

/** On a phone, a press belongs to the view that it started on. A browser would click on the sheet that a long press opened. */
export function suppressRetargetedClicks(): void {
    let pressedElement: Element | null = null;
    document.addEventListener('pointerdown', ({ target }) => {
        pressedElement = target instanceof Element ? target : null;
    });
    document.addEventListener(
        'click',
        (event) => {
            const dialog = event.target instanceof Element ? event.target.closest('[role="dialog"]') : null;
            // `detail` is 0 for a click from the keyboard.
            if (event.detail > 0 && dialog && !dialog.contains(pressedElement)) {
                event.stopPropagation();
            }
        },
        { capture: true }
    );
}
