export const MatchReportScreen = (_props: object): null => null;
export const ReportList = (_props: object): null => null;
