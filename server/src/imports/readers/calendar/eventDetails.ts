import { listingDetails } from '../details';
import { coordinatesInLink, coordinatesOf, splitLocation } from '../location';
import type { Marker } from '../markers';
import { typedText } from '../text';
import type { ListedPlace, ListingDetails } from '../types';
import type { Component } from './components';
import { OWN_PREFIXES, OWN_PROPERTIES } from './ownProperties';

const IMAGE_PROPERTIES = ['IMAGE', 'X-TKF-FEATURED-IMAGE', 'X-LIVEWHALE-IMAGE', 'X-WP-IMAGES-URL'];

function imageOf(lines: Component): string {
  const named = IMAGE_PROPERTIES.find((name) => lines.has(name));
  if (named) return /https?:[^;\s]+/.exec(lines.value(named))?.[0] ?? '';
  const attached = lines
    .all('ATTACH')
    .find(
      ({ parameters, value }) =>
        parameters.fmttype?.startsWith('image/') ?? /\.(?:jpe?g|png|webp|gif)\b/i.test(value),
    );
  return attached?.value ?? '';
}

function readLocation(location: string, venue: string): ListedPlace {
  if (!venue || !location.startsWith(`${venue}, `)) return splitLocation(location);
  return { ...splitLocation(location.slice(venue.length + 2), true), venue: typedText(venue) };
}

function placeOf(lines: Component, places: Map<string, ListedPlace>): ListedPlace {
  const location = lines.value('LOCATION');
  const place = places.get(location) ?? readLocation(location, lines.value(OWN_PROPERTIES.venue));
  places.set(location, place);
  if (lines.has('GEO')) return { ...place, ...coordinatesOf(...lines.value('GEO').split(';')) };
  const pin = lines.value('X-APPLE-STRUCTURED-LOCATION');
  return pin ? { ...place, ...coordinatesInLink(pin) } : place;
}

/** Takes off what this server adds to a show's text when it publishes a calendar. */
function ownText(lines: Component, summary: string, markers: Marker[]) {
  const state = markers.find((marker) => marker === 'cancelled' || marker === 'soldOut');
  const prefix = state ? OWN_PREFIXES[state] : '';
  const description = lines.value('DESCRIPTION');
  const added = description.endsWith(lines.value('URL'))
    ? description.lastIndexOf('\n\n')
    : description.length;
  return {
    title: summary.startsWith(prefix) ? summary.slice(prefix.length) : summary,
    description: description.slice(0, Math.max(0, added)),
  };
}

export function eventDetails(
  lines: Component,
  places: Map<string, ListedPlace>,
  summary: string,
  markers: Marker[],
): ListingDetails {
  const own = lines.has(OWN_PROPERTIES.venue) ? ownText(lines, summary, markers) : undefined;
  return listingDetails({
    isExact: own !== undefined,
    title: own?.title ?? summary,
    description: own?.description ?? (lines.value('DESCRIPTION') || lines.value('X-ALT-DESC')),
    place: placeOf(lines, places),
    lineup: lines.all(OWN_PROPERTIES.act).flatMap(({ value }) => typedText(value) || []),
    price: lines.value(OWN_PROPERTIES.price),
    ages: lines.value(OWN_PROPERTIES.ageLimit),
    genres: lines.value('CATEGORIES'),
    ticketUrl: lines.value(own || lines.has(OWN_PROPERTIES.tickets) ? OWN_PROPERTIES.tickets : 'URL'),
    imageUrl: imageOf(lines),
    markers,
  });
}
