import { haversineKm } from '@contract/geo';
import type { Coordinates } from '@contract/geo';

// One point is worth ten times the population.
export const WHOLE_NAME_POINTS = 1.5;
export const NEARNESS = { points: 3, halvedAtKm: 80 };

export const nearnessPoints = (point: Coordinates, near: Coordinates | undefined): number =>
  near ? NEARNESS.points / (1 + (haversineKm(near, point) / NEARNESS.halvedAtKm) ** 2) : 0;

export const bestFirst = (a: { score: number }, b: { score: number }): number => b.score - a.score;

export function firstOfEach<Item>(items: Item[], identify: (item: Item) => unknown): Item[] {
  const seen = new Set();
  return items.filter((item) => seen.size < seen.add(identify(item)).size);
}
