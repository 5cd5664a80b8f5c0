export * from './activeShare';
export * from './fields';
export * from './historyEntry';
export * from './lineup';
export * from './player';
export * from './settings';
export * from './tag';
export * from './team';
