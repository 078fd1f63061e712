import type { Me } from '@contract/accounts';
import { placeSchema } from '@contract/places';
import { DEFAULT_START, wallTimeOnNight } from '@contract/nights';
import { repeatChoicesSchema } from '@contract/repeatChoices';
import { type Show, showSchema } from '@contract/shows';
import { clockOf, type Day, DAY_MS, dayOf, endAfterStart } from '@contract/time';
import * as z from 'zod';

const optionalText = z.string().nullable();

/** What the show form holds. A picture's `url` is its address on the phone until it has been uploaded. */
export const entriesSchema = showSchema
  .pick({
    title: true,
    description: true,
    media: true,
    lineup: true,
    venueName: true,
    venueId: true,
    ageLimit: true,
    genres: true,
    soldOut: true,
  })
  .extend({
    flyer: showSchema.shape.flyer.nullable(),
    /** Set while the flyer is being made from the title. */
    look: z.number().nullable(),
    place: placeSchema
      .pick({ placeId: true, address: true, town: true, approximate: true, timeZone: true, venueId: true })
      .nullable(),
    day: optionalText,
    start: optionalText,
    end: optionalText,
    doors: optionalText,
    /** How many days after its start a festival ends. It is 0 for a show of under 24 hours. */
    daysToEnd: z.number(),
    /** Where a show with no stated time sorts. It may stay without one while it keeps its date. */
    assumedStart: optionalText,
    repeat: repeatChoicesSchema.nullable(),
    skipNights: z.array(z.string()),
    /** An act that was typed and not yet added. It is posted all the same. */
    typedAct: z.string(),
    ticketUrl: z.string(),
    price: z.string(),
  });
export type Entries = z.infer<typeof entriesSchema>;

/** A venue's shows go on its own calendar unless it names another's. */
export const ownVenueId = (me: Me): string | null => (me.accountType === 'venue' ? me.id : null);

/** A venue's new show starts from its usual details. */
export function newEntries(me: Me, night?: Day): Entries {
  const venue = ownVenueId(me) ? me : undefined;
  const start = venue?.usualStartTime ?? DEFAULT_START;
  return {
    title: '',
    flyer: null,
    look: null,
    media: [],
    venueName: venue?.displayName ?? '',
    venueId: ownVenueId(me),
    place: venue?.place ?? null,
    day: night ? dayOf(wallTimeOnNight(night, start)) : null,
    start,
    end: null,
    doors: null,
    daysToEnd: 0,
    assumedStart: null,
    repeat: null,
    skipNights: [],
    lineup: me.accountType === 'band' ? [{ name: me.displayName, userId: me.id }] : [],
    typedAct: '',
    ticketUrl: '',
    price: '',
    ageLimit: venue?.ageLimit ?? null,
    soldOut: false,
    description: '',
    genres: [],
  };
}

function daysToEndOf({ startsAtLocal: start, endsAtLocal: end }: Show): number {
  if (!end || end === endAfterStart(start, clockOf(end))) return 0;
  return (Date.parse(dayOf(end)) - Date.parse(dayOf(start))) / DAY_MS;
}

// Parsing leaves out the fields of a show that the form does not hold.
export const entriesOf = (show: Show): Entries =>
  entriesSchema.parse({
    ...show,
    look: null,
    place: show,
    day: dayOf(show.startsAtLocal),
    start: show.timeTba ? null : clockOf(show.startsAtLocal),
    end: show.endsAtLocal && clockOf(show.endsAtLocal),
    doors: show.doorsAtLocal && clockOf(show.doorsAtLocal),
    daysToEnd: daysToEndOf(show),
    assumedStart: show.timeTba ? show.startsAtLocal : null,
    repeat: null,
    skipNights: [],
    typedAct: '',
    ticketUrl: show.ticketUrl ?? '',
    price: show.price ?? '',
  } satisfies Entries);

/** An earlier show, waiting for its new date. Another account's uploads cannot come along. */
export function entriesAgain(show: Show, me: Me): Entries {
  const again = { ...entriesOf(show), day: null, assumedStart: null, soldOut: false };
  return show.ownerId === me.id
    ? again
    : { ...again, media: [], flyer: show.flyer.lettered ? show.flyer : null };
}

export const toggled = <Item>(items: Item[], item: Item): Item[] =>
  items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
