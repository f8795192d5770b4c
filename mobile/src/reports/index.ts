export { ReportList } from './components/ReportList';
export { TimelineRow } from './components/TimelineRow';
export { MatchReportScreen } from './screens/MatchReportScreen';
