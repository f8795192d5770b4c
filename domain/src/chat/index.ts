export * from './access';
export * from './schemas';
export type * from './socketEvents';
