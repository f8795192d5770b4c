export type WatchGateway = object;
