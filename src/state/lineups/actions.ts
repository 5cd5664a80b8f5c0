import { createAction } from '@reduxjs/toolkit';

import type { HistoryEntry } from '../../domain/records';

/** The entry's snapshot becomes the lineup. */
export const entryAdded = createAction<HistoryEntry>('lineups/entryAdded');
export const lineupsDeleted = createAction<string[]>('lineups/lineupsDeleted');
