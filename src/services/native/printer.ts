import type { Printer } from '../outputTypes';

export const printer: Printer = {};
