import type { Printer } from '../../src/services/outputTypes';

export const printer: Printer = {};
