export { type Block, hasBlock, insertBlock, lockBlockUsers } from './queries';
export { createBlocksRouter } from './routes';
