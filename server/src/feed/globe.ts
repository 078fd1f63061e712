import { EARTH_RADIUS_KM, toRadians } from '@contract/geo';
import type { Area, Coordinates } from '@contract/geo';

// A cell is one degree square.
const COLUMNS = 360;

/** A point on the unit sphere. Distances between these need no trigonometry. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export function vectorOf({ lat, lng }: Coordinates): Vector {
  const fromAxis = Math.cos(toRadians(lat));
  return {
    x: fromAxis * Math.cos(toRadians(lng)),
    y: fromAxis * Math.sin(toRadians(lng)),
    z: Math.sin(toRadians(lat)),
  };
}

// A "gap" is the square of the straight line between two vectors: four times the haversine of their angle.
export const gapOfKm = (km: number): number => 4 * Math.sin(km / EARTH_RADIUS_KM / 2) ** 2;
export const kmOfGap = (gap: number): number => 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(gap) / 2);

const toDegrees = (radians: number) => radians / toRadians(1);
const rowOf = (lat: number) => Math.floor(lat + 90);
const columnOf = (lng: number) => Math.floor(lng + 180);
const cellAt = (row: number, column: number) => row * COLUMNS + ((column + COLUMNS) % COLUMNS);

export const cellOf = ({ lat, lng }: Coordinates): number => cellAt(rowOf(lat), columnOf(lng));

/** Every cell that the area may touch, across the date line and around a pole too. */
export function cellsAround({ lat, lng, km }: Area): number[] {
  const angle = km / EARTH_RADIUS_KM;
  const [south, north] = [lat - toDegrees(angle), lat + toDegrees(angle)];
  const holdsPole = south <= -90 || north >= 90;
  const halfWidth = holdsPole
    ? 180
    : toDegrees(Math.asin(Math.min(1, Math.sin(angle) / Math.cos(toRadians(lat)))));
  const west = columnOf(lng - halfWidth);
  const east = Math.min(columnOf(lng + halfWidth), west + COLUMNS - 1);

  const cells = [];
  for (let row = rowOf(Math.max(south, -90)); row <= rowOf(Math.min(north, 90)); row++) {
    for (let column = west; column <= east; column++) cells.push(cellAt(row, column));
  }
  return cells;
}
