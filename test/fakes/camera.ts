import type { Camera, Photo } from '../../src/services/cameraTypes';

export const FAKE_PHOTO: Photo = { uri: 'file:///cache/roster.jpg', width: 1200, height: 1600 };

export function createFakeCamera(): jest.Mocked<Camera> {
    return {
        takePhoto: jest.fn<ReturnType<Camera['takePhoto']>, []>(async () => FAKE_PHOTO),
        choosePhoto: jest.fn<ReturnType<Camera['choosePhoto']>, []>(async () => FAKE_PHOTO),
        getPendingPhoto: jest.fn<ReturnType<Camera['getPendingPhoto']>, []>(async () => null),
        openSettings: jest.fn(async () => undefined),
    };
}
