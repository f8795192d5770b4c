export { useSchedule } from './hooks';
