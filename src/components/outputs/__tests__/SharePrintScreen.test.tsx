import { act, fireEvent, screen } from '@testing-library/react-native';
import { useLocales, type Locale } from 'expo-localization';

import { buildFullLineup, buildLineup, buildRoster, buildTeam } from '../../../../test/builders';
import { flushUpdates, pressButton, pressControl } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';
import { DEFAULT_SETTINGS, type Lineup, type Settings } from '../../../domain/records';

jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));

const PDF_URI = 'file:///cache/Hawks_vs_Bears_2027-04-10_Lineup-card.pdf';
const INCOMPLETE_LINEUP = buildFullLineup(buildRoster(9), {
    slots: buildFullLineup().slots.map((slot) => (slot.order > 7 ? { ...slot, playerId: null } : slot)),
});

function setRegion(regionCode: string) {
    jest.mocked(useLocales).mockReturnValue([{ languageCode: 'en', regionCode } as Locale]);
}

async function openSheet(lineup: Lineup = buildFullLineup(), settings: Partial<Settings> = {}, path = '/lineup/lineup-1/share') {
    const records = {
        teams: [buildTeam()],
        players: buildRoster(11),
        lineups: [lineup],
        settings: { ...DEFAULT_SETTINGS, ...settings },
    };
    return (await renderApp({ records, path })).adapters;
}

function chooseOption(name: string) {
    return pressControl('radio', name);
}

beforeEach(() => setRegion('US'));

describe('sharing', () => {
    it('opens the system share sheet with the field image two touches from the editor', async () => {
        const { viewCapture, fileSharing } = await openSheet(buildFullLineup(), {}, '/lineup/lineup-1');

        await pressButton('Share or print');
        await pressButton('Share image');

        const fileName = 'Hawks_vs_Bears_2027-04-10_Field-image.png';
        expect(viewCapture.capturePng.mock.calls[0][1]).toEqual({ fileName, width: 1080, height: 1350 });
        expect(fileSharing.shareFile).toHaveBeenCalledWith({ uri: `file:///cache/${fileName}`, mimeType: 'image/png' });
    });

    it('shares the member sheet as an image 1080 pixels wide', async () => {
        const { viewCapture } = await openSheet();

        await chooseOption('Lineup card');
        await chooseOption('Image');
        await pressButton('Share image');

        expect(viewCapture.capturePng.mock.calls[0][1]).toMatchObject({
            fileName: expect.stringContaining('Lineup-card.png'),
            width: 1080,
        });
    });

    it.each([
        ['US', { width: 612, height: 792 }],
        ['JP', { width: 595, height: 842 }],
    ])('shares a PDF on the paper of region %s', async (regionCode, expectedSize) => {
        setRegion(regionCode);
        const { printer, fileSharing } = await openSheet();

        await chooseOption('Lineup card');
        await pressButton('Share PDF');

        expect(printer.createPdf).toHaveBeenCalledWith(expect.objectContaining(expectedSize));
        expect(fileSharing.shareFile).toHaveBeenCalledWith({ uri: PDF_URI, mimeType: 'application/pdf' });
    });

    it('shares once for a double tap', async () => {
        const { fileSharing } = await openSheet();
        const button = screen.getByRole('button', { name: 'Share image' });

        act(() => {
            fireEvent.press(button);
            fireEvent.press(button);
        });
        await flushUpdates();

        expect(fileSharing.shareFile).toHaveBeenCalledTimes(1);
    });

    it('reports a failure and allows a retry', async () => {
        const { viewCapture, fileSharing } = await openSheet();
        viewCapture.capturePng.mockRejectedValueOnce(new Error('No space left on device'));

        await pressButton('Share image');
        expect(screen.getByText(/could not be prepared/)).toBeOnTheScreen();
        await pressButton('Share image');

        expect(fileSharing.shareFile).toHaveBeenCalledTimes(1);
    });

    it('copies the text with the label style from Settings', async () => {
        const { copyText } = await openSheet(buildFullLineup(), { labelStyle: 'numbers' });

        await chooseOption('Text');
        await pressButton('Copy as text');

        expect(copyText).toHaveBeenCalledWith(expect.stringContaining('6. Ken Ota #7 (6)'));
        expect(screen.getByText('Lineup copied')).toBeOnTheScreen();
    });
});

describe('printing', () => {
    it('prints the lineup PDF in landscape', async () => {
        const { printer } = await openSheet();

        await chooseOption('Wall poster');
        await pressButton('Print');

        expect(printer.printPdf).toHaveBeenCalledWith({ uri: expect.stringContaining('Wall-poster.pdf'), isLandscape: true });
    });

    it('offers to share the PDF when printing is unavailable', async () => {
        const { printer, fileSharing } = await openSheet();
        printer.printPdf.mockRejectedValue(new Error('PrintManager is not available'));

        await chooseOption('Lineup card');
        await pressButton('Print');
        expect(screen.getByText('Printing isn’t available')).toBeOnTheScreen();
        await pressButton('Share PDF');

        expect(fileSharing.shareFile).toHaveBeenCalledWith({ uri: PDF_URI, mimeType: 'application/pdf' });
    });
});

describe('an incomplete lineup', () => {
    it('lists what is missing, and shares nothing when cancelled', async () => {
        const { fileSharing } = await openSheet(INCOMPLETE_LINEUP);

        await pressButton('Share image');
        expect(screen.getByText('Open positions: CF, RF\nEmpty batting slots: 8, 9')).toBeOnTheScreen();
        await pressButton('Cancel');

        expect(fileSharing.shareFile).not.toHaveBeenCalled();
    });

    it('continues with blanks, and does not ask again', async () => {
        const { fileSharing } = await openSheet(INCOMPLETE_LINEUP);

        await pressButton('Share image');
        await pressButton('Continue with blanks');
        await pressButton('Share image');

        expect(fileSharing.shareFile).toHaveBeenCalledTimes(2);
    });

    it('prints a blank scoresheet with no warning and no team name', async () => {
        const { printer } = await openSheet(buildLineup(), { language: 'ja' });

        await chooseOption('スコアシート');
        await chooseOption('白紙');
        await pressButton('印刷');

        expect(printer.createPdf.mock.calls[0][0].html).not.toContain('>Hawks<');
    });
});

describe('choices', () => {
    it.each([
        ['standard', 0],
        ['everyone', 1],
    ] as const)('with the batting format %s, has %i dugout chart', async (battingFormat, expectedCount) => {
        await openSheet(buildFullLineup(buildRoster(11), { battingFormat }));

        expect(screen.queryAllByRole('radio', { name: 'Dugout chart' })).toHaveLength(expectedCount);
    });

    it('previews kanji labels in Japanese', async () => {
        await openSheet(buildFullLineup(), { language: 'ja' });

        await chooseOption('テキスト');
        await chooseOption('漢字');

        expect(screen.getByText(/6番（遊）Ken Ota/)).toBeOnTheScreen();
    });
});
