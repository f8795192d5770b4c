export type PushGateway = object;
export type PushGatewayFactory = () => PushGateway;
