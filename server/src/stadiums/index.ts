export {
  buildStadiumSql,
  convertToBoxes,
  getStadium,
  MAP_ROW_LIMIT,
  STADIUM_COLUMNS,
  STADIUM_IN_BOUNDS,
} from './queries';
export { createStadiumsRouter } from './routes';
export { addStadium } from './service';
