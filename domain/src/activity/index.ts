export * from './sections';
export * from './types';
