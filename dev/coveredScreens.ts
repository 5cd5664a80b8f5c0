/**
 * On a phone, a screen keeps its layout while another covers it. The browser's stack sets `display: none`, where FlashList
 * measures every row as 0 high and renders them all.
 */
export function keepCoveredScreensLaidOut(): void {
    const style = document.createElement('style');
    style.textContent = '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }';
    document.head.append(style);
}
