import type { ViewCapture } from '../../src/services/outputTypes';

export const viewCapture: ViewCapture = {};
