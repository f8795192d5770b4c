export { hasBlock } from './queries';
export { createBlocksRouter } from './routes';
