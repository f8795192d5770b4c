export const RealtimeProvider = ({ children }: { children: React.ReactNode }): React.ReactNode => children;
