export const ReportSyncScreen = (_props: object): null => null;
export const RecordSyncProvider = ({ children }: { children: React.ReactNode }): React.ReactNode => children;
