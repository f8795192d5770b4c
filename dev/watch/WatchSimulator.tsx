export const WatchSimulator = (_props: { watch: object }): null => null;
