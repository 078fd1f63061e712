import { v7 as newId } from 'uuid';
import { nightOf, overAt } from '@contract/nights';
import type { Show } from '@contract/shows';
import { isoOf } from '@contract/time';
import { flag } from '../db/tables';
import type { ShowPlace } from './placing';
import type { ShowRow } from './tables';
import type { ShowTimes } from './timing';

/** A show as the server's rules handle it. Hidden and cancelled are independent here. */
export interface StoredShow extends Omit<
  Show,
  'flyerUrl' | 'night' | 'status' | 'startsAt' | 'endsAt' | 'createdAt' | 'updatedAt'
> {
  startsAt: number;
  endsAt: number | null;
  cancelled: boolean;
  hidden: boolean;
  createdAt: number;
  updatedAt: number;
}

type Essentials = Pick<StoredShow, 'ownerId' | 'title' | 'flyer' | 'venueName'> & ShowPlace & ShowTimes;

export const newShow = (now: number, fields: Essentials & Partial<StoredShow>): StoredShow => ({
  description: '',
  media: [],
  lineup: [],
  venueId: null,
  venueAccepted: false,
  timeTba: false,
  ticketUrl: null,
  price: null,
  ageLimit: null,
  genres: [],
  soldOut: false,
  cancelled: false,
  hidden: false,
  seriesId: null,
  ...fields,
  id: newId(),
  version: 1,
  rsvpCount: 0,
  createdAt: now,
  updatedAt: now,
});

export const toRow = (show: StoredShow): ShowRow => ({
  night: nightOf(show.startsAtLocal),
  overAt: overAt(show),
  ...show,
  flyer: JSON.stringify(show.flyer),
  media: JSON.stringify(show.media),
  lineup: JSON.stringify(show.lineup),
  genres: JSON.stringify(show.genres),
  venueAccepted: flag(show.venueAccepted),
  approximate: flag(show.approximate),
  timeTba: flag(show.timeTba),
  soldOut: flag(show.soldOut),
  cancelled: flag(show.cancelled),
  hidden: flag(show.hidden),
});

export function fromRow(stored: ShowRow): StoredShow {
  const { night, overAt, ...row } = stored;
  return {
    ...row,
    flyer: JSON.parse(row.flyer),
    media: JSON.parse(row.media),
    lineup: JSON.parse(row.lineup),
    genres: JSON.parse(row.genres),
    venueAccepted: Boolean(row.venueAccepted),
    approximate: Boolean(row.approximate),
    timeTba: Boolean(row.timeTba),
    soldOut: Boolean(row.soldOut),
    cancelled: Boolean(row.cancelled),
    hidden: Boolean(row.hidden),
  };
}

export const toShow = ({ cancelled, hidden, ...show }: StoredShow): Show => ({
  ...show,
  flyerUrl: show.flyer.url,
  night: nightOf(show.startsAtLocal),
  status: hidden ? 'hidden' : cancelled ? 'cancelled' : 'active',
  startsAt: isoOf(show.startsAt),
  endsAt: show.endsAt === null ? null : isoOf(show.endsAt),
  createdAt: isoOf(show.createdAt),
  updatedAt: isoOf(show.updatedAt),
});
