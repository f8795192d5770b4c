export { createRecruitmentRouter } from './routes';
