export { createTeamsRouter } from './routes';
