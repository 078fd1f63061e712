import { townName } from '@contract/places';
import { isFree } from '@contract/shows';
import { MINUTE_MS, clockOf, msToWallTime, wallTimeToMs } from '@contract/time';
import type { WallTime } from '@contract/time';
import { instantOf } from '../zones';
import { Markup } from './markup';
import type { PublicShow } from './publicShows';

/** `2027-03-12T20:00:00-06:00`, which gives a search engine both the instant and the venue's clock. */
function withOffset(wall: WallTime, instant: number): string {
  const ahead = wallTimeToMs(wall) - Math.floor(instant / MINUTE_MS) * MINUTE_MS;
  return `${wall}:00${ahead < 0 ? '-' : '+'}${clockOf(msToWallTime(Math.abs(ahead)))}`;
}

function placeOf({ venueName, street, town }: PublicShow) {
  const [, ...wider] = town.split(', ');
  return {
    '@type': 'Place',
    name: venueName,
    address: {
      '@type': 'PostalAddress',
      streetAddress: street && street.address !== town ? street.address.replace(`, ${town}`, '') : undefined,
      addressLocality: townName(town),
      addressRegion: wider.at(-2),
      addressCountry: wider.at(-1),
    },
    geo:
      street && !street.approximate
        ? { '@type': 'GeoCoordinates', latitude: street.lat, longitude: street.lng }
        : undefined,
  };
}

/** The show in schema.org's terms. The element holds data, which a browser never runs. */
export function musicEventTag(show: PublicShow, origin: string, ticketUrl: string | null): Markup {
  const { doorsAtLocal, endsAt, endsAtLocal } = show;
  const event = {
    '@context': 'https://schema.org',
    '@type': 'MusicEvent',
    name: show.title,
    url: `${origin}/s/${show.id}`,
    image: origin + show.flyer.url,
    description: show.description || undefined,
    startDate: show.timeTba ? show.night : withOffset(show.startsAtLocal, Date.parse(show.startsAt)),
    endDate: endsAt && endsAtLocal ? withOffset(endsAtLocal, Date.parse(endsAt)) : undefined,
    doorTime: doorsAtLocal ? withOffset(doorsAtLocal, instantOf(doorsAtLocal, show.timeZone)) : undefined,
    eventStatus: `https://schema.org/${show.status === 'cancelled' ? 'EventCancelled' : 'EventScheduled'}`,
    location: placeOf(show),
    performer: show.lineup.map(({ name }) => ({ '@type': 'MusicGroup', name })),
    typicalAgeRange: show.ageLimit ? `${show.ageLimit}-` : undefined,
    isAccessibleForFree: isFree(show.price) || undefined,
    offers: ticketUrl
      ? {
          '@type': 'Offer',
          url: ticketUrl,
          availability: `https://schema.org/${show.soldOut ? 'SoldOut' : 'InStock'}`,
        }
      : undefined,
  };
  return new Markup(
    `<script type="application/ld+json">${JSON.stringify(event).replaceAll('<', '\\u003c')}</script>`,
  );
}
