import type { SheetField } from '@contract/sheets';
import { foldText } from '@contract/text';

const has = (words: string) => new RegExp(`\\b(?:${words})\\b`);
const is = (words: string) => new RegExp(`^(?:${words})$`);

const DATE = 'dates?|datetime|data|datum|fecha|dato|when';
const EVENT = 'event|show|gig|concert|performance';
const ACT =
  'bands?|artists?|acts?|performers?|headliners?|headline|talent|musicians?|djs?|artistas?|artistes?|kunstler|grupo|groupe';

/** The first that fits wins. A booker's own business comes first, so that it is never taken for something public. */
const HEADER_WORDS: [SheetField, RegExp][] = [
  ['doNotAnnounce', has('do not announce|dont announce|dna')],
  [
    'ignore',
    has(
      'on ?sale|presale|created|updated|modified|added|load ?in|load ?out|get in|sound ?check|arrival|call|set ?up|fee|pay|paid|guarantee|deposit|deal|split|contact|phone|e ?mail|agent|internal|hotel|capacity|count|sales|tickets sold|length|duration|(?:schedule|announce|announcement) time|(?:ticket|venue) type|streaming|postal|zip|post ?code|booked (?:on|by)|date booked|private notes?',
    ),
  ],
  ['announce', has('announce\\w*|embargo\\w*|publish\\w*|schedule date')],
  ['private', is('(?:is )?private(?: \\w+)?')],
  // Notes are often the booker's own, so they are searched for a status and never published unasked.
  [
    'status',
    has(
      'status|cancell?ed|sold ?out|confirmed|tentative|hold|public|visible|visibility|notes?|comments?|remarks',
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
    has('prices?|cost|cover|admission|entry|adv|advance|precio|preu|prix|preis|eintritt|prezzo|prijs'),
  ],
  ['ignore', has(`(?:venue|location|${ACT}) ?(?:url|link|website|site|id)`)],
  ['ticketUrl', has('tickets?|tix|links?|url|website|web|rsvp|entradas|entrades|billets|billetterie')],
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
  ['support', has('support|supports|supporting|openers?|opening|with|guests|other bands')],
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

/** How many different things a row would name, were it the header. */
export const headerScore = (cells: string[]): number =>
  new Set(cells.flatMap((cell) => (cell && fieldOfHeader(cell)) || [])).size;
