import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { DARK_MAP_COLORS } from '@/theme/mapColors';

import { PARKS, RIVER_COORDINATES } from './landmarks';
import { type Camera, projectCoordinates, type Size } from './projection';

const LIGHT_MAP_COLORS = { land: '#E9ECE7', road: '#FFFFFF', park: '#CFE6CC', water: '#B9D6E8' };
const STREET_ANGLE_RADIANS = -0.21;
const MIN_BLOCK_SIZE = 52;
/** About 300 m at London's latitude, as a fraction of the equator's length. */
const RIVER_WIDTH = 1.2e-5;

/** Builds parallel streets at `angle` that stay fixed to the ground. Their number doubles at each zoom level. */
function buildStreetPath(camera: Camera, { width, height }: Size, angle: number): string {
  const blockSize = MIN_BLOCK_SIZE * 2 ** (Math.log2(camera.worldSize) % 1);
  const radius = Math.ceil(Math.hypot(width, height) / 2 / blockSize + 1) * blockSize;
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const origin = projectCoordinates(camera, { lat: 0, lng: 0 });
  const firstOffset = ((origin.x * cosine + origin.y * sine) % blockSize) - radius;

  let path = '';
  for (let offset = firstOffset; offset < radius; offset += blockSize) {
    const [x, y] = [offset * cosine, offset * sine];
    path += `M${x + radius * sine} ${y - radius * cosine}L${x - radius * sine} ${y + radius * cosine}`;
  }
  return path;
}

/** Builds a smooth curve through the midpoints of the river's segments. */
function buildRiverPath(camera: Camera): string {
  const points = RIVER_COORDINATES.map(([lat, lng]) => projectCoordinates(camera, { lat, lng }));
  const commands = points.map(({ x, y }, index) => {
    if (index === 0) return `M${x} ${y}`;
    const nextPoint = points[index + 1] ?? { x, y };
    return `Q${x} ${y} ${(x + nextPoint.x) / 2} ${(y + nextPoint.y) / 2}`;
  });
  return commands.join('');
}

type Props = { camera: Camera; size: Size };

/** Invented streets everywhere, and London's river and largest parks. */
export function MapBackdrop({ camera, size }: Props): ReactNode {
  const colors = useColorScheme() === 'dark' ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
  const [left, top] = [-size.width / 2, -size.height / 2];

  return (
    <Svg aria-hidden {...size} viewBox={`${left} ${top} ${size.width} ${size.height}`}>
      <Rect x={left} y={top} {...size} fill={colors.land} />
      {[STREET_ANGLE_RADIANS, STREET_ANGLE_RADIANS + Math.PI / 2].map((angle) => (
        <Path key={angle} d={buildStreetPath(camera, size, angle)} stroke={colors.road} strokeWidth={4} />
      ))}
      {PARKS.map(({ west, south, east, north }) => {
        const { x, y } = projectCoordinates(camera, { lat: north, lng: west });
        const end = projectCoordinates(camera, { lat: south, lng: east });
        return (
          <Rect key={south} x={x} y={y} width={end.x - x} height={end.y - y} rx={12} fill={colors.park} />
        );
      })}
      <Path
        d={buildRiverPath(camera)}
        fill="none"
        stroke={colors.water}
        strokeWidth={RIVER_WIDTH * camera.worldSize}
        strokeLinecap="round"
      />
    </Svg>
  );
}
