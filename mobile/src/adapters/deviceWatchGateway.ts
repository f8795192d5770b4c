export const createDeviceWatchGateway = (): object => ({});
