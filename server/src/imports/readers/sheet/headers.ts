import type { SheetField } from '@contract/sheets';
import { foldText } from '@contract/text';

const has = (words: string) => new RegExp(`\\b(?:${words})\\b`);
const is = (words: string) => new RegExp(`^(?:${words})$`);

const DATE = 'dates?|datetime|data|datum|fecha|dato|when';
const EVENT = 'event|show|gig|concert|performance';
const ACT =
  'bands?|artists?|acts?|performers?|headliners?|headline|talent|musicians?|djs?|artistas?|artistes?|kunstler|grupo|groupe';
const SUPPORT = 'support|supports|supporting|openers?|opening';
const LINK = 'links?|url|website|web';

const OWN_BUSINESS = [
  'fee|pay|paid|payment|payout|guarantee|deposit|deal|split|budget|expenses?|contract|invoice|settlement|sales',
  'load ?in|load ?out|get in|sound ?check|arrival|call|set ?up|hotel|rider|length|duration',
  'contact|phone|e ?mail|agent|internal|private notes?|capacity|count|tickets sold',
  'on ?sale|presale|created|updated|modified|added|due|booked (?:on|by)|date booked',
  '(?:schedule|announce|announcement|support|opener) time|(?:ticket|venue) type|streaming|postal|zip|post ?code',
  // What an act costs and where it lives say nothing about the show.
  `(?:${ACT}|${SUPPORT}) (?:cost|price|address|city|town|state|country|location)|home \\w+`,
].join('|');

/** The first that fits wins. A booker's own business comes first, so that it is never taken for something public. */
const HEADER_WORDS: [SheetField, RegExp][] = [
  ['doNotAnnounce', has('do not announce|dont announce|dna')],
  ['ignore', has(OWN_BUSINESS)],
  ['announce', has('announce\\w*|embargo\\w*|publish\\w*|schedule date')],
  ['private', is('(?:is )?private(?: \\w+)?')],
  // Notes are often the booker's own, so they are searched for a status and never published unasked.
  [
    'status',
    has(
      'status|cancell?ed|sold ?out|confirmed|tentative|hold|public|visible|visibility|sensitivity|notes?|comments?|remarks',
    ),
  ],
  ['id', is(`(?:(?:${EVENT}) )?(?:id|uid|uuid)`)],
  ['zone', has('time ?zone|tz')],
  ['lat', has('lat|latitude')],
  ['lng', is('(?:\\w+ )?(?:lng|lon|longitude)|long')],
  ['mapLink', has('maps?|directions')],
  ['imageUrl', has('image|img|flyer|flier|poster|artwork|photo|picture|imagen|imatge|bild|affiche')],
  [
    'price',
    has(
      'prices?|(?:tickets?|tix|door) cost|^cost|cover|admission|entry|adv|advance|precio|preu|prix|preis|eintritt|prezzo|prijs',
    ),
  ],
  ['ticketUrl', has(`tickets?(?:${LINK})?|ticketing|tix|rsvp|entradas|entrades|billets|billetterie`)],
  [
    'ticketUrl',
    is(`(?:(?:${EVENT}|more|info|buy|booking|purchase|facebook|fb|eventbrite|web|page) )*(?:${LINK})`),
  ],
  // Any other link may lead to a private document.
  ['ignore', has(`${LINK}|(?:venue|location|${ACT}) ?(?:${LINK}|site|id)`)],
  ['doors', has('doors?|einlass|puertas|portes')],
  ['endDate', has('end ?date|date end|date to|to date')],
  ['date', has(`${DATE}|startdate`)],
  ['endTime', /\b(?:ends?|endtime|finish|until|curfew|close|ende|fin)\b|^to$/],
  [
    'time',
    /\b(?:times?|starts?|starttime|showtime|on ?stage|hours?|hora|horario|heure|uhrzeit|zeit|beginn?|ora|orario|tijd|aanvang|tid)\b|^from$/,
  ],
  ['weekday', is('weekday|day of (?:the )?week|dow|wochentag')],
  ['day', is('day|night|dia|jour|tag|dag|giorno')],
  ['month', is('month|mes|mois|monat')],
  ['year', is('year|ano|any|annee|jahr')],
  ['genres', has('genres?|style|genero')],
  ['ages', has('ages?|edad')],
  [
    'description',
    has(
      'description|desc|details?|info|information|about|blurb|bio|descripcion?|beschreibung|descrizione|omschrijving',
    ),
  ],
  ['address', has('address|addr|street|direccion|adreca|adresse|adres|indirizzo|strasse')],
  [
    'town',
    has('city|town|locality|suburb|ciudad|ciutat|poblacion?|localidad|ville|stadt|citta|cidade|plaats|stad'),
  ],
  ['region', has('state|region|province|county|provincia')],
  ['country', has('country|pais|pays|land')],
  ['venue', has('venue|club|location name|equipament|sala|salle|recinto|veranstaltungsort|zaal')],
  ['location', has('location|place|where|lugar|lloc|lieu|ort|luogo|local|locatie')],
  ['support', has(`${SUPPORT}|with|guests|other bands`)],
  ['lineup', has(`line ?up|bill|who|whos|playing|featuring|${ACT}`)],
  ['title', has('title|subject|summary|billing|titol|titulo|titre|titel|titolo|evento|veranstaltung')],
  [
    'title',
    is(
      `(?:name of (?:the )?)?(?:${EVENT})s?(?: ?name)?|name|what|whats on|programm?e?|entertainment|music|nom|nombre`,
    ),
  ],
];

export function fieldOfHeader(header: string): SheetField | undefined {
  if (/^[$£€]+$/.test(header)) return 'price';
  if (header.length > 80 || header.includes('://')) return undefined;
  const words = foldText(header.replace(/(?<=.)\(.*\)/, '').replace(/(?<=[a-z])(?=[A-Z][a-z]|URL)|\./g, ' '));
  return HEADER_WORDS.find(([, pattern]) => pattern.test(words.replace(/(?<=[a-z]) ?\d$/, '')))?.[0];
}

const OF_THE_SHOW = new RegExp(`^\\p{L}+$|\\b(?:${EVENT}|start)`, 'iu');

/** "Date" and "Show date" are the show's, where "Offer date" is only some date. */
export const isOfTheShow = (header: string): boolean => OF_THE_SHOW.test(header.replace(/ ?\(.*\)/, ''));

/** How many different things a row would name, were it the header. */
export const headerScore = (cells: string[]): number =>
  new Set(cells.flatMap((cell) => (cell && fieldOfHeader(cell)) || [])).size;
