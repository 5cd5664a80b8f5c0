const SAMPLE_ROWS = [
    ['3', 'Tom Adler', 'P/1B'],
    ['8', 'Yui Hara', 'CF'],
    ['14', '', 'C'],
    ['11', 'José Peña', 'SS/2B'],
    ['18', '中村 蒼介', '投手'],
    ['22', 'Liam O’Neil', 'LF'],
    ['6', 'Zoe Marsh', '3B'],
];
const COLUMN_LEFTS = [110, 240, 640];
const ROW_PITCH = 64;

/** Draws a tilted sheet of paper with a roster on it. */
export function drawSamplePhoto(): Blob {
    const rows = SAMPLE_ROWS.map((cells, rowIndex) => {
        const y = 200 + rowIndex * ROW_PITCH;
        const texts = cells.map((cell, columnIndex) =>
            cell ? `<text x="${COLUMN_LEFTS[columnIndex]}" y="${y}">${cell}</text>` : ''
        );
        return `<path d="M80 ${y + 14}H820" stroke="lightsteelblue"/>${texts.join('')}`;
    });
    const markup = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="720" viewBox="0 0 900 720">
        <rect width="900" height="720" fill="dimgray"/>
        <g transform="rotate(-3 450 360)" font-family="serif" font-style="italic" font-size="40" fill="midnightblue">
            <rect x="50" y="50" width="800" height="620" fill="ivory"/>
            <text x="110" y="120">Spring roster</text>${rows.join('')}
        </g>
    </svg>`;
    return new Blob([markup], { type: 'image/svg+xml' });
}
