export * from './schemas';
export * from './sorting';
