import { DARK_PALETTE } from './palettes';

export const DARK_MAP_COLORS = { land: '#131A17', road: '#27322D', park: '#16382A', water: '#16303F' };

/** For Google Maps. Apple Maps has a dark appearance of its own. */
export const DARK_MAP_STYLE = [
  { elementType: 'geometry', stylers: [{ color: DARK_MAP_COLORS.land }] },
  { elementType: 'labels.text.fill', stylers: [{ color: DARK_PALETTE.muted }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: DARK_MAP_COLORS.land }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: DARK_MAP_COLORS.road }] },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: DARK_MAP_COLORS.park }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: DARK_MAP_COLORS.water }] },
];
