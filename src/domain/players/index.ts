export * from './duplicates';
export * from './search';
