export { getManagerActions, getMatchActions, type ManagerActions } from './actions';
export * from './invitations';
export * from './labels';
export { assertPermitted } from './refusals';
export * from './schemas';
export * from './status';
export * from './transitions';
export * from './types';
