export { getManagerActions, getMatchActions } from './actions';
export * from './labels';
export { assertPermitted, refuseByRole, refuseByState, resolvePermission } from './refusals';
export * from './schemas';
export * from './status';
export * from './transitions';
export * from './types';
