export { applyToTeam } from './applicationService';
export { closeTeamRecruitment, eraseUserRecruitment } from './cleanupQueries';
export { sendOffer, updateOffer } from './offerService';
export { saveRecruitPost } from './postService';
export { createRecruitmentRouter } from './routes';
