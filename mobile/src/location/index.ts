export { useDeviceLocation } from './useDeviceLocation';
