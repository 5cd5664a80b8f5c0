import type { rosterImport as english } from '../en/rosterImport';

export const rosterImport: typeof english = {};
