import type { innings as english } from '../en/innings';

export const innings: typeof english = {};
