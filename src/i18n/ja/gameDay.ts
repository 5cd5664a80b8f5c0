import type { gameDay as english } from '../en/gameDay';

export const gameDay: typeof english = {};
