import { screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { buildTeam } from '../../../../test/builders';
import { createFakeCamera, FAKE_PHOTO } from '../../../../test/fakes/camera';
import { createFakeTextRecognizer } from '../../../../test/fakes/textRecognizer';
import { flushUpdates, pressButton, typeText } from '../../../../test/interactions';
import { buildRecognizedPage } from '../../../../test/recognizedPage';
import { renderApp } from '../../../../test/renderApp';
import { selectPlayers } from '../../../state';

const PAGE = [
    ['No.', 'Name', 'Pos.'],
    ['2', 'Mia Torres', 'CF'],
    ['7', 'Ken Ota', 'SS/2B'],
    ['18', '中村 蒼介', '投手'],
    ['24', 'Leo Brandt', ''],
];

function openImport(tiltDegrees = 0, camera = createFakeCamera()) {
    const textRecognizer = createFakeTextRecognizer();
    textRecognizer.recognizeLines.mockResolvedValue(buildRecognizedPage(PAGE, tiltDegrees));
    return renderApp({ records: { teams: [buildTeam()] }, path: '/players/import', adapters: { camera, textRecognizer } });
}

function getPhotoScale(): number {
    const { transform } = getAnimatedStyle(screen.getByLabelText('Roster photo, page 1')) as { transform: { scale: number }[] };
    return transform[2].scale;
}

describe('importing from a photo', () => {
    it.each([0, -8, 8])('saves a table that is recognized column by column and tilted by %d degrees', async (tiltDegrees) => {
        const app = await openImport(tiltDegrees);

        await pressButton(/Take a photo/);
        await pressButton('Import 4 players');

        expect(selectPlayers(app.getState())).toMatchObject([
            { jerseyNumber: '2', name: 'Mia Torres', positions: ['CF'] },
            { jerseyNumber: '7', name: 'Ken Ota', positions: ['SS', '2B'] },
            { jerseyNumber: '18', name: '中村 蒼介', positions: ['P'] },
            { jerseyNumber: '24', name: 'Leo Brandt', positions: [] },
        ]);
    });

    it('zooms the photo with a pinch during the review', async () => {
        await openImport();
        await pressButton(/Choose a photo/);
        const initialScale = getPhotoScale();

        fireGestureHandler(getByGestureTestId('photo-pinch'), [{ scale: 1 }, { scale: 1 }, { scale: 2 }, { scale: 2 }]);
        await flushUpdates();

        expect(getPhotoScale()).toBeGreaterThan(initialScale);
    });

    it('adds the rows of a second page and keeps the corrections', async () => {
        const app = await openImport();
        await pressButton(/Take a photo/);
        await typeText('Name, row 1', 'Mia Torrez');
        app.adapters.textRecognizer.recognizeLines.mockResolvedValue(buildRecognizedPage([['31', 'Ava Reyes', 'LF']]));

        await pressButton('Add a page');
        await pressButton('Take a photo');

        expect(screen.getByLabelText('Name, row 1')).toHaveDisplayValue('Mia Torrez');
        expect(screen.getByLabelText('Name, row 5')).toHaveDisplayValue('Ava Reyes');
        expect(screen.getByLabelText('Roster photo, page 2')).toBeOnTheScreen();
    });

    it('offers another try when a second page has no text', async () => {
        const app = await openImport();
        await pressButton(/Take a photo/);
        app.adapters.textRecognizer.recognizeLines.mockResolvedValueOnce([]);
        await pressButton('Add a page');
        await pressButton('Take a photo');
        expect(screen.getByText('No names found in the photo')).toBeOnTheScreen();

        await pressButton('Take a photo');

        expect(screen.getByLabelText('Roster photo, page 2')).toBeOnTheScreen();
    });

    it('reads a photo that was taken while Android had closed the app', async () => {
        const camera = createFakeCamera();
        camera.getPendingPhoto.mockResolvedValueOnce(FAKE_PHOTO);

        await openImport(0, camera);

        expect(screen.getByRole('button', { name: 'Import 4 players' })).toBeOnTheScreen();
    });

    it('offers Settings when camera access is denied, and keeps the other sources', async () => {
        const app = await openImport();
        app.adapters.camera.takePhoto.mockResolvedValue('denied');

        await pressButton(/Take a photo/);
        await pressButton('Open Settings');

        expect(app.adapters.camera.openSettings).toHaveBeenCalled();
        expect(screen.getByRole('button', { name: /Choose a file/ })).toBeEnabled();
        expect(screen.getByLabelText('Roster text')).toBeOnTheScreen();
    });

    it('stays on the sources when the camera is cancelled', async () => {
        const app = await openImport();
        app.adapters.camera.takePhoto.mockResolvedValue('cancelled');

        await pressButton(/Take a photo/);

        expect(screen.getByText('No photo was added')).toBeOnTheScreen();
    });

    it('shows progress while recognizing', async () => {
        const app = await openImport();
        app.adapters.textRecognizer.recognizeLines.mockReturnValue(new Promise(() => undefined));

        await pressButton(/Take a photo/);

        expect(screen.getByText('Reading the photo…')).toBeOnTheScreen();
    });

    it('says when the photo has no text', async () => {
        const app = await openImport();
        app.adapters.textRecognizer.recognizeLines.mockResolvedValue([]);

        await pressButton(/Take a photo/);

        expect(screen.getByText('No names found in the photo')).toBeOnTheScreen();
    });

    it('says when recognition fails', async () => {
        const app = await openImport();
        app.adapters.textRecognizer.recognizeLines.mockRejectedValue(new Error('Text recognition failed'));

        await pressButton(/Take a photo/);

        expect(screen.getByText('The photo could not be read')).toBeOnTheScreen();
    });

    it('does not open the camera in a build without text recognition', async () => {
        const app = await openImport();
        app.adapters.textRecognizer.isAvailable.mockReturnValue(false);

        await pressButton(/Take a photo/);

        expect(screen.getByText('This build can’t read photos')).toBeOnTheScreen();
        expect(app.adapters.camera.takePhoto).not.toHaveBeenCalled();
    });
});
