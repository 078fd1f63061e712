import { newShowSchema, timeOrderErrors } from '@contract/showInput';
import { type WallTime, wallTimeToMs } from '@contract/time';
import type { Resolver } from 'react-hook-form';
import type { Entries } from './entries';
import { postOf } from './requests';
import { scheduleOf, timesOf } from './times';

/** The form's field for each of the server's that has another name. */
export const FIELD_OF: Partial<Record<string, keyof Entries>> = {
  flyerUrl: 'flyer',
  mediaUrls: 'media',
  placeId: 'place',
  venueId: 'venueName',
  startsAt: 'day',
  endsAt: 'end',
  doorsAt: 'doors',
  skipNights: 'repeat',
};

const msOf = (time: WallTime | null) => (time === null ? null : wallTimeToMs(time));

/** The server's own rules, by the form's fields. Whether a start has passed is left to the server, which knows the zone. */
export function problemsOf(entries: Entries): Map<string, string> {
  const problems = new Map<string, string>();
  const note = (name: string, message: string | undefined) => {
    const field = FIELD_OF[name] ?? name;
    if (message && !problems.has(field)) problems.set(field, message);
  };
  for (const { path, message } of newShowSchema.safeParse(postOf(entries)).error?.issues ?? []) {
    note(String(path[0]), message);
  }
  if (entries.look !== null) problems.delete('flyer');

  const times = timesOf(entries);
  if (times) {
    const misordered = timeOrderErrors(wallTimeToMs(times.startsAt), msOf(times.endsAt), msOf(times.doorsAt));
    for (const [name, message] of Object.entries(misordered)) note(name, message);
  } else {
    problems.delete('day');
    if (entries.day) note('start', 'Choose a time');
    else note('day', 'Choose a date');
  }
  note('repeat', scheduleOf(entries).problem);
  return problems;
}

export const checkEntries: Resolver<Entries> = (entries) => {
  const errors = [...problemsOf(entries)].map(
    ([name, message]) => [name, { type: 'validate', message }] as const,
  );
  return errors.length === 0
    ? { values: entries, errors: {} }
    : { values: {}, errors: Object.fromEntries(errors) };
};
