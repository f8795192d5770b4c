/** Equal in both color schemes. */
export const HEAT_MAP_COLORS = {
  ground: '#0B4633',
  gridLine: '#FFFFFF14',
  /** From the least visited area to the most visited. */
  ramp: ['#0B4633', '#1C7455', '#35A97F', '#A9B544', '#F0B429', '#F9962F', '#FF6B3D'],
};
