export const createSocketPushGateway = (): object => ({});
