// `parseBackup` is not re-exported: it loads the encoding detector, which only the backup screen needs.
export * from './backupFile';
export * from './exportPayload';
export * from './importPlan';
export * from './newRecords';
export { createEnvelope, parseEnvelope, type ParseResult, type SharePayload } from './payload';
export * from './shareCode';
