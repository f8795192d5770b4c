export * from './deadlines';
export * from './participants';
export * from './schemas';
export * from './slots';
export * from './status';
export * from './title';
export * from './types';
export * from './validation';
