import type { Camera, Photo } from '../../src/services/cameraTypes';
import { chooseBrowserFile } from './filePicker';
import { drawSamplePhoto } from './samplePhoto';

// `?camera=denied` and `?camera=cancelled` show those states.
const forcedResult = new URLSearchParams(location.search).get('camera');

async function loadPhoto(blob: Blob): Promise<Photo> {
    const image = new Image();
    image.src = URL.createObjectURL(blob);
    await image.decode();
    return { uri: image.src, width: image.naturalWidth, height: image.naturalHeight };
}

export const camera: Camera = {
    takePhoto: async () =>
        forcedResult === 'denied' || forcedResult === 'cancelled' ? forcedResult : loadPhoto(drawSamplePhoto()),
    choosePhoto: async () => {
        const file = await chooseBrowserFile('image/*');
        return file ? loadPhoto(file) : 'cancelled';
    },
    getPendingPhoto: async () => null,
    openSettings: async () => undefined,
};
