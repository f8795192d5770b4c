export const RecordsProvider = ({ children }: { children: React.ReactNode }): React.ReactNode => children;
