import { hash } from 'node:crypto';
import type { SchemeName } from '@contract/palette';
import { marksOf } from '@contract/showWords';
import { Markup, html } from './markup';
import type { PublicShow } from './publicShows';
import { STYLES } from './styles';

/** Who is asking, and when. */
export interface Visit {
  /** The server's own address, as the visitor reaches it. */
  origin: string;
  locale: string;
  now: number;
}

/** Lets the one style sheet through the content security policy. */
export const STYLE_SOURCE = `'sha256-${hash('sha256', STYLES, 'base64')}'`;
const STYLE_SHEET = new Markup(`<style>${STYLES}</style>`);

export const NOT_FOR_SEARCH = html`<meta name="robots" content="noindex" />`;

export function pageText(title: string, head: Markup, body: Markup, theme?: SchemeName): string {
  return html`<!doctype html>
    <html lang="en" class="${theme}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} | Local Gigs</title>
        ${head} ${STYLE_SHEET}
      </head>
      <body>
        ${body}
      </body>
    </html>`.text;
}

/** `appPath` is the app's route for the same thing. */
export const framed = (appPath: string, main: Markup): Markup =>
  html`<header class="bar">
      <a class="brand" href="/">Local Gigs</a>
      <a href="localgigs://${appPath}">Open in the app</a>
    </header>
    ${main}
    <footer>Find tonight’s live music near you on <a href="/">Local Gigs</a>.</footer>`;

interface LinkPreview {
  title: string;
  description: string;
  url: string;
  image: string | undefined;
}

export const previewTags = ({ title, description, url, image }: LinkPreview): Markup =>
  html`<link rel="canonical" href="${url}" />
    <meta name="description" content="${description}" />
    <meta property="og:site_name" content="Local Gigs" />
    <meta property="og:type" content="website" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:url" content="${url}" />
    ${image && html`<meta property="og:image" content="${image}" />`}
    <meta name="twitter:card" content="${image ? 'summary_large_image' : 'summary'}" />`;

const MARK_TONES = { Hidden: 'danger', Cancelled: 'danger', 'Sold out': 'warning', 'On now': 'accent' };

/** The show's state, then any plain labels. */
export function chips(show: PublicShow, now: number, labels: string[] = []): Markup | false {
  const all = [
    ...marksOf(show, now).map((mark) => html`<span class="chip ${MARK_TONES[mark]}">${mark}</span>`),
    ...labels.map((label) => html`<span class="chip">${label}</span>`),
  ];
  return all.length > 0 && html`<div class="chips">${all}</div>`;
}

export const dotted = (...facts: (string | false | null)[]): string => facts.filter(Boolean).join(' · ');

export function missingPage(thing: 'show' | 'venue'): string {
  const title = `That ${thing} is not here`;
  const main = html`<main class="split">
    <div class="stack blank">
      <h1>${title}</h1>
      <p class="quiet">It may have been taken down, or the link may be incomplete.</p>
      <a class="button main" href="/">See what’s on near you</a>
    </div>
  </main>`;
  return pageText(title, NOT_FOR_SEARCH, framed('', main));
}
