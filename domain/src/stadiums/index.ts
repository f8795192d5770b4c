export * from './bounds';
export * from './schemas';
