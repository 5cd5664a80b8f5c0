export * from './FormSection';
export * from './FormSheet';
export * from './MoreDetails';
export * from './selection';
