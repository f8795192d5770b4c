export { StadiumCard } from './components/StadiumCard';
export { StadiumField } from './components/StadiumField';
export { useDistanceOrigin } from './hooks';
