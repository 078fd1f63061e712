import type { SchemeName } from '@contract/palette';
import { townName } from '@contract/places';
import { ageWords, priceWords, timeWords } from '@contract/showWords';
import { NOT_FOR_SEARCH, chips, dotted, framed, pageText, previewTags } from './layout';
import type { Visit } from './layout';
import { html } from './markup';
import type { Markup } from './markup';
import type { PublicShow, PublicVenue } from './publicShows';

interface Programme {
  venue: PublicVenue;
  shows: PublicShow[];
  /** The number of the next page, if more shows follow. */
  nextPage: number | undefined;
  theme: SchemeName | undefined;
}

function showRow(show: PublicShow, weekday: string, venue: PublicVenue, { locale, now }: Visit): Markup {
  const bill = show.lineup.map(({ name }) => name).filter((name) => name !== show.title);
  const details = dotted(
    timeWords(show, locale),
    show.venueName !== venue.displayName && show.venueName,
    show.town !== venue.town && townName(show.town),
    show.price && priceWords(show.price),
    show.ageLimit !== null && ageWords(show.ageLimit),
  );
  const ticketUrl = show.status === 'active' && !show.soldOut && show.ticketUrl;
  return html`<li class="gig ${show.status}">
    <a href="/s/${show.id}">
      <time datetime="${show.night}">${weekday} <b>${Number(show.night.slice(-2))}</b></time>
      <img src="${show.flyer.cardUrl}" alt="" loading="lazy" />
      <div>
        <h3>${show.title}</h3>
        ${bill.length > 0 && html`<p class="bill">${bill.join(', ')}</p>`}
        <p class="quiet">${details}</p>
        ${chips(show, now)}
      </div>
    </a>
    ${ticketUrl && html`<a class="button" href="${ticketUrl}" rel="nofollow ugc" aria-label="Tickets for ${show.title}">Tickets</a>`}
  </li>`;
}

function showsByMonth({ venue, shows, nextPage }: Programme, visit: Visit): Markup {
  if (shows.length === 0) {
    return html`<section class="blank">
      <h2>No shows announced yet</h2>
      <p class="quiet">
        <a href="/people/${venue.id}">Follow ${venue.displayName}</a> to hear of the next one.
      </p>
    </section>`;
  }
  const monthName = new Intl.DateTimeFormat(visit.locale, {
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });
  const weekdayName = new Intl.DateTimeFormat(visit.locale, { weekday: 'short', timeZone: 'UTC' });
  const months = new Map<string, Markup[]>();
  for (const show of shows) {
    const night = Date.parse(show.night);
    const month = monthName.format(night);
    months.set(month, [...(months.get(month) ?? []), showRow(show, weekdayName.format(night), venue, visit)]);
  }
  return html`<div class="stack">
    ${[...months].map(
      ([month, rows]) =>
        html`<section>
          <h2>${month}</h2>
          <ol>
            ${rows}
          </ol>
        </section>`,
    )}
    ${nextPage && html`<a class="button" href="/v/${venue.id}?page=${nextPage}">Later shows</a>`}
  </div>`;
}

function subscribing({ id }: PublicVenue, origin: string): Markup {
  const feed = `${origin}/v/${id}/calendar.ics`;
  return html`<div>
    <div class="actions">
      <a class="button main" href="/people/${id}">Follow on Local Gigs</a>
      <a class="button" href="${feed.replace(/^https?/, 'webcal')}">Subscribe to the calendar</a>
    </div>
    <details>
      <summary>Using Google Calendar or Outlook?</summary>
      <p class="quiet">Add a calendar from this address:</p>
      <code>${feed}</code>
    </details>
  </div>`;
}

export function venuePage(programme: Programme, visit: Visit): string {
  const { venue, shows, theme } = programme;
  const picture = venue.avatarUrl ?? shows[0]?.flyer.url;
  const preview = previewTags({
    title: venue.displayName,
    description: dotted(`Upcoming shows at ${venue.displayName}`, venue.town),
    url: `${visit.origin}/v/${venue.id}`,
    image: picture && visit.origin + picture,
  });
  const main = html`<main class="split venue">
    <div class="stack">
      <div class="stack close">
        ${venue.avatarUrl && html`<img class="avatar" src="${venue.avatarUrl}" alt="" />`}
        <h1 dir="auto">${venue.displayName}</h1>
        <p>${venue.place?.address ?? venue.town}</p>
        ${venue.bio && html`<p class="prose" dir="auto">${venue.bio}</p>`}
        ${venue.website && html`<a class="link" href="${venue.website}" rel="nofollow ugc">${new URL(venue.website).host}</a>`}
      </div>
      ${subscribing(venue, visit.origin)}
    </div>
    ${showsByMonth(programme, visit)}
  </main>`;
  return pageText(venue.displayName, preview, framed(`people/${venue.id}`, main), theme);
}

/** Only this page may be framed, so each of its links opens a new tab. */
export function embedPage(programme: Programme, visit: Visit): string {
  const { venue, theme } = programme;
  const main = html`<main class="embed stack close" aria-label="Upcoming shows at ${venue.displayName}">
    ${showsByMonth(programme, visit)}
    <a class="link" href="/v/${venue.id}">${venue.displayName} on Local Gigs</a>
  </main>`;
  return pageText(venue.displayName, html`<base target="_blank" /> ${NOT_FOR_SEARCH}`, main, theme);
}
