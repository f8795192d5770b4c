export * from './payloads';
export * from './tile';
