export const createSimulatedWatch = (): { gateway: object } => ({ gateway: {} });
