import type { ViewCapture } from '../outputTypes';

export const viewCapture: ViewCapture = {};
