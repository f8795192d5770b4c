export * from './consentRules';
export * from './matchRecord';
export * from './sampleSeries';
export * from './serverRecord';
export * from './syncRules';
