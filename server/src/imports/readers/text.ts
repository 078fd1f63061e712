import { decodeHTMLStrict } from 'entities';
import { Parser } from 'htmlparser2';
import { FileRefusal } from './refusal';

export function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new FileRefusal(
      'unreadable_file',
      'The file is not UTF-8 text. Save it as “CSV UTF-8”, .xlsx or .ics and try again.',
    );
  }
}

// Only well-known tags count, so that "<3" and "Anna <live>" stay as they were typed.
const HTML_TAG =
  /<\/?(?:[abipu]|br|div|span|strong|em|[ou]l|li|h[1-6r]|img|font|table|script|style|iframe|html(?:-blob)?)(?:\s[^<>]*)?\/?>/i;
const BLOCK_TAGS = new Set('p div ul ol li tr hr blockquote h1 h2 h3 h4 h5 h6'.split(' '));
const UNSEEN_TAGS = new Set(['script', 'style', 'title']);

function textOfHtml(html: string): string {
  let text = '';
  let unseen = false;
  let lineIsOpen = false;
  let link: { href: string; label: string } | undefined;
  const endLine = () => {
    text += '\n';
    lineIsOpen = false;
  };
  new Parser({
    onopentag(tag, { href }) {
      unseen = UNSEEN_TAGS.has(tag);
      if (tag === 'br' || (lineIsOpen && BLOCK_TAGS.has(tag))) endLine();
      if (tag === 'li') text += '• ';
      if (tag === 'td') text += ' ';
      if (tag === 'a' && href?.startsWith('http')) link = { href, label: '' };
    },
    ontext(words) {
      if (unseen) return;
      text += words;
      lineIsOpen = true;
      if (link) link.label += words;
    },
    onclosetag(tag) {
      unseen = false;
      if (lineIsOpen && BLOCK_TAGS.has(tag)) endLine();
      if (tag === 'p') endLine();
      if (tag !== 'a') return;
      if (link?.label && !/\w\.\w/.test(link.label)) text += ` (${link.href})`;
      link = undefined;
    },
  }).end(html);
  return text;
}

// Far more than a show keeps, even of bloated HTML; it bounds the work on one field.
const LONGEST_READ = 30_000;
const UNTIDY = /[^\S \n]|[^\P{Cc}\n]|[\u200b\ufeff]| \s|\n |\n\n\n/u;

/** Text without markup, entities, control characters or runs of blank lines. */
export function plainText(source: string): string {
  let text = source.slice(0, LONGEST_READ);
  if (text.includes('<') && HTML_TAG.test(text)) text = textOfHtml(text);
  else if (text.includes('&')) text = decodeHTMLStrict(text);
  if (!UNTIDY.test(text)) return text.trim();
  return text
    .replace(/[^\P{Cc}\s]|[\u200b\ufeff]/gu, '')
    .replace(/[^\S\n]{2,}|[^\S \n]/g, ' ')
    .replace(/ \n ?|\n /g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** For text that is known to hold no markup. */
export const typedText = (source: string): string => source.replaceAll('\0', '').trim();

const LONGEST_LINE = 500;

export const plainLine = (source: string): string =>
  source && plainText(source).slice(0, LONGEST_LINE).replace(/\n+/g, ' ');

/** Cuts at the end of a word where one is near, and never through a surrogate pair. */
export function shorten(text: string, limit: number): string {
  if (text.length <= limit) return text;
  const space = text.lastIndexOf(' ', limit - 1);
  const cut = space > 0 && space > limit - 25 ? space : limit - 1;
  const splitsPair = (text.codePointAt(cut - 1) ?? 0) > 0xffff;
  return `${text.slice(0, splitsPair ? cut - 1 : cut).trimEnd()}…`;
}

/** A piece of the file, as a message cites it. */
export const quoted = (text: string): string => `“${shorten(plainLine(text), 50)}”`;
