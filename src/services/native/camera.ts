import type { Camera } from '../cameraTypes';

export const camera: Camera = {};
