export { ApplicantDecisionList } from './components/ApplicantDecisionList';
export { InvitationButtons } from './components/InvitationButtons';
export { useActivity, useMatch } from './hooks';
export { formatStartDateTime, formatStartTime } from './labels';
export { ManageMatchScreen } from './screens/ManageMatchScreen';
export { MatchDetailScreen } from './screens/MatchDetailScreen';
