import type { Withheld, WithheldKind } from './types';

export type Marker = WithheldKind | 'cancelled' | 'soldOut';

const BECAUSE = String.raw`(?: (?:due to|because of) [\w ]{1,40}| (?:for )?(?:today|tonight|weather))?`;
const NOT_YET = String.raw`(?:do not|don['’]?t) (?:announce|publish)|not (?:yet |to be )?announced|unannounced`;

/** These count only when set off from the title, and are taken out of it. */
const MARKER_WORDS: [Marker, string][] = [
  ['cancelled', `(?:(?:show|event|gig) )?cancell?ed${BECAUSE}|abgesagt|annulée?|cancelad[oa]`],
  ['soldOut', 'sold[ -]?out|ausverkauft'],
  [
    'postponed',
    String.raw`postponed(?: (?:to|until|till) [\w/., ]{1,20})?${BECAUSE}|rescheduled to [\w/., ]{1,20}`,
  ],
  [
    'tentative',
    String.raw`tentative|unconfirmed|not confirmed|tbc|pencill?ed(?: in)?|(?:on |\d(?:st|nd|rd|th) )?hold(?: #?\d)?`,
  ],
  ['unannounced', String.raw`(?:${NOT_YET}|embargoed)(?: yet| (?:until|till|before) [\w/., ]{1,20})?`],
  ['private', 'private|buy-?out'],
];

const PREMISES =
  'we|venue|bar|pub|club|cafe|taproom|brewery|hall|shop|store|restaurant|winery|theat(?:er|re)|kitchen|offices?|cent(?:er|re)|building';
const PRIVATE_OCCASIONS =
  'event|party|hire|function|booking|rental|show|gig|concert|wedding|reception|meeting|appointment';
const DO_NOT_ANNOUNCE = /\b(?:do not|don['’]?t) announce\b/i;

/** These say what an entry is wherever they stand in its title. */
const TELLING_PHRASES: [Marker, RegExp][] = [
  [
    'private',
    new RegExp(String.raw`\bprivate (?:\w+ )?(?:event|party)\b|\bprivate (?:${PRIVATE_OCCASIONS})\b`, 'i'),
  ],
  ['unannounced', DO_NOT_ANNOUNCE],
  ['tentative', /^(?:hold for|\d(?:st|nd|rd|th) hold)\b/i],
  ['tentative', /(?<!\b(?:to|take|a|the)) hold\)?$/],
  ['unbooked', /^(?:open(?: date)?|avail(?:able)?|unbooked|busy|blocked|tb[ad]|n\/a|[-–—?]+)$/i],
  ['closure', /\b(?:open|opening|regular|holiday) hours\b/i],
  [
    'closure',
    /\bclosed (?:for|from|today|tonight|until|due|all|on|early|\w+days?|christmas|thanksgiving)\b/i,
  ],
  [
    'closure',
    new RegExp(String.raw`(?:^|[:(*–—-] ?|\b(?:${PREMISES})(?: is| are|['’]re)? )closed(?! ?\w)`, 'i'),
  ],
  ['closure', /\bCLOSED \p{Lu}?\p{Ll}|\p{Ll} CLOSED$/u],
  [
    'closure',
    /\bclosing (?:early|at \d)|^(?:dark|off|day off|travel day|no (?:live )?(?:music|show|gig)s?(?: to\w+)?)$/i,
  ],
];

const WORDS = MARKER_WORDS.map(([, words]) => `(${words})`).join('|');
const RULE = String.raw`[*:|~–—•…\p{Extended_Pictographic}\ufe0f]|\.\.+|--|(?<= )[-/]|-(?= )`;
const SET_OFF = new RegExp(
  String.raw`(?<open>^[!\s]*|(?<=[!)\]]) ?|(?: ?(?:[([{]|${RULE})){1,6} ?)(?:${WORDS})(?:(?: ?(?:[)\]}!]|${RULE})){1,6} ?|\.?$| (?=[([]))`,
  'giu',
);
const WHOLLY_MARKER = new RegExp(`^(?:${WORDS})$`, 'i');
// Capitals set a word off only beside a word that is not in capitals: "CANCELLED PLANS" is a name.
const SHOUTED = 'CANCELL?ED|SOLD[ -]?OUT|POSTPONED|TENTATIVE|HOLD';
const SET_OFF_BY_CAPITALS = new RegExp(
  String.raw`^\**(${SHOUTED})(?: DUE TO [A-Z]+)?(?:-| (?=\p{Lu}\p{Ll}))|(?:(?<=\p{Ll}\W?)(?:-|, )|(?<=\p{Lu}\p{Ll}+)(?<!\b(?:Almost|Nearly|Not)) )(${SHOUTED})[!*]*$`,
  'u',
);
/** Spares most titles the slower searches above, so each word added to those needs its stem here. */
const WORTH_A_LOOK =
  /cancel|sold|postpon|resched|tentat|confirm|tbc|pencil|hold|announc|publish|embargo|private|buy|clos|abges|annul|ausver|hours|^(?:dark|off|day|travel|no |open|avail|unbooked|busy|blocked|tb|n\/a|[-–—?])/i;

function markerOf(captures: unknown[]): Marker[] {
  return MARKER_WORDS.filter((_, index) => captures[index] !== undefined).map(([marker]) => marker);
}

/** Parts a title from the markers in it. One that is nothing but a marker stays as it is. */
export function splitMarkers(marked: string): { title: string; markers: Marker[] } {
  if (!WORTH_A_LOOK.test(marked)) return { title: marked, markers: [] };
  const markers = TELLING_PHRASES.filter(([, phrase]) => phrase.test(marked)).map(([marker]) => marker);
  let title = marked;
  for (let [found] = title.matchAll(SET_OFF); found; [found] = title.matchAll(SET_OFF)) {
    markers.push(...markerOf(found.slice(2)));
    const [before, after] = [title.slice(0, found.index), title.slice(found.index + found[0].length)];
    const joint = found.groups?.open?.replace(/[([{*]/g, '').trimEnd() ?? '';
    title = before && after ? `${before}${joint} ${after}` : before + after;
  }
  title = title.replace(SET_OFF_BY_CAPITALS, (_, first?: string, last?: string) => {
    markers.push(...markerOf(WHOLLY_MARKER.exec(first ?? last ?? '')?.slice(1) ?? []));
    return '';
  });
  return { title: title.trim() || marked, markers };
}

const STATUS_WORDS: [Marker, RegExp][] = [
  ['cancelled', /^(?:cancell?ed\b|cancel$|cxl|called off)/i],
  ['soldOut', /^sold[ _-]?out\b(?! last)/i],
  ['postponed', /^postponed\b/i],
  ['private', /^(?:private|confidential|invite only)\b/i],
  [
    'tentative',
    /^(?:hold|held|h\d|tentative|pencil|pending|provisional|option|offer(?:ed)?|[ei]nquiry|maybe|not (?:confirmed|booked))\b/i,
  ],
  [
    'unannounced',
    /^(?:draft|dna|hidden|unlisted|unpublished|embargo\w*|not (?:yet|announce\w*|publi\w+|visible))\b/i,
  ],
];

/** In a status, words that could be part of a name mean just what they say. */
export function statusMarkers(status: string): Marker[] {
  const plain = STATUS_WORDS.filter(([, words]) => words.test(status)).map(([marker]) => marker);
  return [...plain, ...splitMarkers(status).markers];
}

export const descriptionMarkers = (description: string): Marker[] =>
  DO_NOT_ANNOUNCE.test(description) ? ['unannounced'] : [];

/** The weightiest reason comes first. */
const WITHHELD: Withheld[] = [
  { kind: 'private', reason: 'Private events are never published' },
  { kind: 'unannounced', reason: 'Marked not to be announced yet' },
  { kind: 'tentative', reason: 'Tentative or on hold' },
  { kind: 'postponed', reason: 'Postponed' },
  { kind: 'closure', reason: 'Looks like a closure, not a show' },
  { kind: 'unbooked', reason: 'Nothing seems to be booked yet' },
  { kind: 'allDayRepeat', reason: 'Repeats all day with no time, like a drink offer' },
];

export const withheldFor = (markers: Marker[]): Withheld | undefined =>
  WITHHELD.find(({ kind }) => markers.includes(kind));
