export * from './consentRules';
export * from './matchRecord';
export * from './recordStates';
export * from './sampleSeries';
export * from './serverRecord';
export * from './syncRules';
