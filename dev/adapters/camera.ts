import type { Camera } from '../../src/services/cameraTypes';

export const camera: Camera = {};
