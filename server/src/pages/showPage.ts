import { phaseOf } from '@contract/nights';
import { townName } from '@contract/places';
import {
  ageWords,
  clockWords,
  dayWords,
  genreWords,
  priceWords,
  timeWords,
  zoneWords,
} from '@contract/showWords';
import { isGoingAhead } from '@contract/shows';
import { clockOf, dayOf } from '@contract/time';
import { chips, dotted, framed, pageText, previewTags } from './layout';
import type { Visit } from './layout';
import { html } from './markup';
import type { Markup } from './markup';
import { musicEventTag } from './musicEvent';
import type { PublicShow, PublicVenue } from './publicShows';

const fact = (label: string, main: string, detail?: Markup | string) =>
  html`<div>
    <dt>${label}</dt>
    <dd><strong>${main}</strong>${detail && html`<p class="quiet">${detail}</p>`}</dd>
  </div>`;

function whereabouts({ id, street, town }: PublicShow): Markup {
  if (!street) return html`${town}<br /><a class="link" href="/show/${id}">Sign in to see the address</a>`;
  // An approximate pin is only the town's centre, so the map is given the address to find.
  const destination = encodeURIComponent(street.approximate ? street.address : `${street.lat},${street.lng}`);
  const directions = `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
  return html`${street.address}<br /><a class="link" href="${directions}">Directions</a>`;
}

function facts(show: PublicShow, locale: string): Markup {
  const isAfterMidnight = !show.timeTba && dayOf(show.startsAtLocal) !== show.night;
  const aboutTime = dotted(
    isAfterMidnight && `Early on ${dayWords(dayOf(show.startsAtLocal), locale)}`,
    show.doorsAtLocal && `Doors ${clockWords(clockOf(show.doorsAtLocal), locale)}`,
    !show.timeTba && zoneWords(show),
  );
  return html`<dl class="facts">
    ${[
      fact('Time', timeWords(show, locale, { hasEnd: true }), aboutTime),
      fact('Venue', show.venueName, whereabouts(show)),
      show.price && fact('Price', priceWords(show.price)),
      show.ageLimit !== null && fact('Ages', ageWords(show.ageLimit)),
    ]}
  </dl>`;
}

function actions({ id, ticketUrl }: PublicShow): Markup {
  return html`<div class="actions">
    <a class="button main" href="/show/${id}">RSVP on Local Gigs</a>
    ${ticketUrl && html`<a class="button" href="${ticketUrl}" rel="nofollow ugc">Tickets</a>`}
    <a class="button" href="/s/${id}/event.ics">Add to calendar</a>
  </div>`;
}

const section = (title: string, content: Markup) =>
  html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;

export function showPage(
  show: PublicShow,
  venue: PublicVenue | undefined,
  { origin, locale, now }: Visit,
): string {
  const { flyer, lineup } = show;
  const isOn = isGoingAhead(show, now);
  const labels = [...(phaseOf(show, now) === 'past' ? ['Past show'] : []), ...show.genres.map(genreWords)];
  const title = show.status === 'cancelled' ? `Cancelled: ${show.title}` : show.title;
  const preview = previewTags({
    title,
    description: dotted(
      dayWords(show.night, locale),
      timeWords(show, locale),
      show.venueName,
      townName(show.town),
    ),
    url: `${origin}/s/${show.id}`,
    image: origin + flyer.url,
  });
  const main = html`<main class="split ${show.status}">
    <img
      class="flyer"
      src="${flyer.url}"
      width="${flyer.width}"
      height="${flyer.height}"
      alt="Flyer for ${show.title}"
    />
    <div class="stack">
      <div class="stack close">
        <time class="when" datetime="${show.night}"
          >${dayWords(show.night, locale, { hasYear: true, isLong: true })}</time
        >
        <h1 dir="auto">${show.title}</h1>
        ${chips(show, now, labels)}
      </div>
      ${[
        isOn ? actions(show) : html`<a class="button main" href="/">See what else is on</a>`,
        facts(show, locale),
        lineup.length > 0 &&
          section(
            'Line-up',
            html`<ol>
              ${lineup.map(({ name }) => html`<li>${name}</li>`)}
            </ol>`,
          ),
        show.description && section('About', html`<p class="prose" dir="auto">${show.description}</p>`),
        venue && html`<a class="link" href="/v/${venue.id}">More shows from ${venue.displayName}</a>`,
      ]}
    </div>
  </main>`;
  return pageText(
    title,
    html`${preview} ${musicEventTag(show, origin, isOn ? show.ticketUrl : null)}`,
    framed(`show/${show.id}`, main),
  );
}
