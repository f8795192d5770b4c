export { attachRealtime } from './server';
