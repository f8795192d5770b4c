export * from './errors';
export * from './geo';
export * from './identifiers';
export * from './pages';
export * from './sports';
export * from './text';
export * from './time';
export * from './timeZones';
