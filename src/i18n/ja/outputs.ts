import type { outputs as english } from '../en/outputs';

export const outputs: typeof english = {};
