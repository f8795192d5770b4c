export { runOperatorCommand } from './operatorCommand';
export { createModerationRouter } from './routes';
