export * from './overlap';
export * from './sections';
export * from './types';
