export { buildStadiumSql, convertToBoxes, getStadium, STADIUM_COLUMNS, STADIUM_IN_BOUNDS } from './queries';
export { createStadiumsRouter } from './routes';
export { addStadium } from './service';
