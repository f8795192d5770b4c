import type { Random } from './random';

const HALF_PITCH_LENGTH_METERS = 50;
const HALF_PITCH_WIDTH_METERS = 32;
const MAX_ACCELERATION = 2.6;

/** Speeds are in meters per second. Each gait takes the probability up to its `cumulativeProbability`. */
const GAITS = [
  { name: 'stand', cumulativeProbability: 0.22, speeds: [0, 0.2], seconds: [5, 14] },
  { name: 'walk', cumulativeProbability: 0.62, speeds: [0.8, 1.5], seconds: [6, 16] },
  { name: 'jog', cumulativeProbability: 0.87, speeds: [2, 3], seconds: [4, 10] },
  { name: 'run', cumulativeProbability: 0.965, speeds: [3.4, 4.4], seconds: [3, 6] },
  { name: 'sprint', cumulativeProbability: 1, speeds: [5.6, 7.4], seconds: [4, 6] },
] as const;

/** Meters from the center spot; `x` increases toward the opponent's goal. */
export type PlayerState = { x: number; y: number; speed: number };

function clampMagnitude(value: number, limit: number): number {
  return Math.max(-limit, Math.min(limit, value));
}

/** One state per second of an attacking midfielder, who heads for a new target after each short run. */
export function simulateMovement(random: Random, durationSeconds: number): PlayerState[] {
  const states: PlayerState[] = [];
  const home = { x: random.getUniform(6, 14), y: random.getUniform(-10, 10) };
  let player: PlayerState = { x: -8, y: home.y, speed: 0 };

  while (states.length < durationSeconds) {
    const probability = random.getUniform(0, 1);
    const { speeds, seconds } = GAITS.find((gait) => probability < gait.cumulativeProbability) ?? GAITS[0];
    const targetSpeed = random.getUniform(speeds[0], speeds[1]);
    const heading = Math.atan2(
      random.getNormal(home.y, 12) - player.y,
      random.getNormal(home.x, 34) - player.x,
    );

    for (let remaining = random.getUniform(seconds[0], seconds[1]); remaining > 0; remaining -= 1) {
      const speed = player.speed + clampMagnitude(targetSpeed - player.speed, MAX_ACCELERATION);
      player = {
        x: clampMagnitude(player.x + speed * Math.cos(heading), HALF_PITCH_LENGTH_METERS),
        y: clampMagnitude(player.y + speed * Math.sin(heading), HALF_PITCH_WIDTH_METERS),
        speed,
      };
      states.push(player);
    }
  }
  return states.slice(0, durationSeconds);
}
