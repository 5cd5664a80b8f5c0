import { createAction } from '@reduxjs/toolkit';

import type { RecordSet, StoredData } from './repository';

export const storedDataLoaded = createAction<StoredData>('persistence/storedDataLoaded');
export const batchAdded = createAction<RecordSet>('persistence/batchAdded');
