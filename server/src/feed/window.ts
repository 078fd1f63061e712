import zoneAt from '@photostructure/tz-lookup';
import { LRUCache } from 'lru-cache';
import type { FeedFilters, FeedWindow } from '@contract/feed';
import { endOfNight, nightOf, nightsOfPreset, startOfNight } from '@contract/nights';
import { MINUTE_MS, isoOf } from '@contract/time';
import { invalid } from '../http/failure';
import { instantOf, wallTimeAt } from '../zones';

const isWholeNight = (end: string) => !end.includes('T');

function reckon(filters: FeedFilters, timeZone: string, now: number): FeedWindow {
  if (filters.when && (filters.from ?? filters.to))
    throw invalid({ when: 'Give either when, or from and to' });
  const at = (time: string) => instantOf(time, timeZone);
  const tonight = nightOf(wallTimeAt(now, timeZone));

  const { first, last } = filters.when
    ? nightsOfPreset(filters.when, tonight)
    : { first: filters.from, last: filters.to };
  const from = first ? at(isWholeNight(first) ? startOfNight(first) : first) : -Infinity;
  const before = !last ? Infinity : isWholeNight(last) ? at(endOfNight(last)) : at(last) + 1;
  if (before <= from) throw invalid({ to: 'The range must not end before it starts' });

  const hasBegun = from <= now && now < before;
  return {
    from: first && !hasBegun ? isoOf(from) : null,
    before: last ? isoOf(before) : null,
    timeZone,
    tonight,
    tonightEndsAt: isoOf(at(endOfNight(tonight))),
  };
}

const presetWindows = new LRUCache<string, FeedWindow>({ max: 2000 });

/** Reckons the date filter in the origin's zone. */
export function windowOf(filters: FeedFilters, now: number): FeedWindow {
  const timeZone = zoneAt(filters.lat, filters.lng);
  if (filters.from ?? filters.to) return reckon(filters, timeZone, now);

  // Nights turn on the minute, so everyone in a zone shares a preset's window for that long.
  const key = `${timeZone} ${filters.when} ${Math.floor(now / MINUTE_MS)}`;
  let window = presetWindows.get(key);
  if (!window) presetWindows.set(key, (window = reckon(filters, timeZone, now)));
  return window;
}
