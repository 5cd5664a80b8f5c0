export * from './backupFile';
export * from './exportPayload';
export * from './importPlan';
export * from './newRecords';
export * from './parseBackup';
export { createEnvelope, parseEnvelope, type ParseResult, type SharePayload } from './payload';
export * from './shareCode';
