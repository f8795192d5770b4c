export * from './lineup';
export * from './presets';
export * from './rules';
export * from './schemas';
