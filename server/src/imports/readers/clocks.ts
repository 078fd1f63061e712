/** A time of day as somebody wrote it. */
export interface WrittenClock {
  minutes: number;
  /** Nothing says which half of the day: "7:30", but not "7:30pm", "07:30" or "19:30". */
  loose: boolean;
}

export interface WrittenClocks {
  doors?: WrittenClock | undefined;
  start?: WrittenClock | undefined;
  end?: WrittenClock | undefined;
}

interface Mention extends WrittenClock {
  /** It could hardly be anything but a time. */
  evident: boolean;
  /** The text back to the mention before, and on to the end. */
  before: string;
  after: string;
}

export const HALF_DAY = 12 * 60;
export const FULL_DAY = 24 * 60;

const CLOCK =
  /(?<![\p{L}\d$£€#]|\d[.:])(?:(\d\d?)(?:([:.hu])([0-5]\d)(?::\d\d(?:\.\d+)?)?|([0-5]\d)(?= ?[ap]m))?(?: ?([ap])\.? ?m\b\.?|([ap])|( ?(?:h|hrs|uhr)))?|(noon|midday|midnight))(?![\p{L}\d+%]|:\d)/giu;
const UP_TO = /^ ?(?:[-–—~]+|to|['’]?till?|until|bis) ?$/i;
const AND = /^ ?(?:&|and) ?$/i;
const DOORS_BEFORE = /\b(?:doors?(?: open)?|einlass)\W*(?:at |from )?$/i;
const DOORS_AFTER = /^[ (]*doors?\b/i;
const SHOW_BEFORE = /\b(?:show|music|starts?)\W*(?:at |from )?$/i;
const BACKSTAGE = String.raw`(?:load[ -]?in|get[ -]in|sound ?check|set[ -]?up|arriv(?:e|al)|call)\b`;
const SOME_CLOCK = String.raw`\d[\d:.]*(?: ?[ap]\.?m?\b\.?)?`;
const THEN_CLOCK = `[ :@-]*(?:at )?${SOME_CLOCK}`;
/** "5pm load-in", "soundcheck at 6" and "2 sets" */
const NOT_FOR_FANS = new RegExp(
  String.raw`^${SOME_CLOCK}[ (]*${BACKSTAGE}(?!${THEN_CLOCK})|\b${BACKSTAGE}${THEN_CLOCK}|(?<![\d:.])\d (?:sets?|hours?)\b`,
  'gi',
);
const END_BEFORE = /(?:\buntil|^['’]?till?) $/i;
const NUMBERED =
  /\b(?:vol|volume|part|pt|no|round|week|jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec)\.? $|\/$/i;

function mentionsIn(text: string): Mention[] {
  const mentions: Mention[] = [];
  let readTo = 0;
  for (const found of text.matchAll(CLOCK)) {
    const [whole, digits = '', mark, marked, joined, long, short, hours, word] = found;
    const half = (long ?? short)?.toLowerCase();
    const [hour, minute] = [Number(digits), Number(marked ?? joined ?? 0)];
    if (hour > 24) continue;
    const [before, after] = [text.slice(readTo, found.index), text.slice(found.index + whole.length)];
    readTo = found.index + whole.length;
    if (word) {
      // The 12 of "12 noon" is no time of its own.
      const twelve = before === ' ' && mentions.at(-1)?.minutes === HALF_DAY ? mentions.pop() : undefined;
      const minutes = /night/i.test(word) ? FULL_DAY : HALF_DAY;
      mentions.push({
        minutes,
        loose: false,
        evident: Boolean(twelve),
        before: twelve?.before ?? before,
        after,
      });
      continue;
    }
    const minutes = (half && hour <= 12 ? (hour % 12) + (half === 'p' ? 12 : 0) : hour) * 60 + minute;
    const loose = !half && !hours && mark !== 'h' && hour <= 12 && !digits.startsWith('0');
    // "9:30 Club", "2AM Club" and "John 3:16" are names.
    const beginsName = /^ \p{Lu}/u.test(after) && (loose || minutes < 6 * 60);
    const shaped = Boolean(long) || (mark !== undefined && mark !== '.' && minute % 5 === 0);
    const evident = !beginsName && (shaped || short === 'p' || (Boolean(hours) && hour > 12 && hour < 24));
    mentions.push({ minutes, loose, evident, before, after });
  }
  return mentions;
}

function assignRoles(mentions: Mention[]): WrittenClocks {
  const labelsFollow = mentions[0] !== undefined && !SHOW_BEFORE.test(mentions[0].before);
  const doors = mentions.find(
    ({ before, after }) =>
      DOORS_BEFORE.test(before) ||
      (labelsFollow && DOORS_AFTER.test(after) && !/^\W*doors? (?:at )?\d[^a-z]*(?:[ap]m)?\W*$/i.test(after)),
  );
  const end = mentions.find(({ before }) => END_BEFORE.test(before));
  const [start, next] = mentions.filter((mention) => mention !== doors && mention !== end);
  return { doors, start, end: next && UP_TO.test(next.before) ? next : end };
}

/** The times in a text that is meant to hold them: "8", "9-1", "1930", "Doors 7 / Show 8". */
export function clocksInCell(cell: string): WrittenClocks {
  const withColons = cell.replace(/ish\b/i, '').replace(/(?<![\d:.])(\d\d?)([0-5]\d)(?!\d)/g, '$1:$2');
  return assignRoles(mentionsIn(withColons.replace(NOT_FOR_FANS, '')));
}

/** The times in a title, where most numbers are something else. */
export function clocksInTitle(title: string): WrittenClocks {
  if (!/\d/.test(title)) return {};
  const evident = mentionsIn(title).filter((mention, index, all) => {
    const [previous, next] = [all[index - 1], all[index + 1]];
    if (mention.evident || (previous?.evident && UP_TO.test(mention.before))) return true;
    if (!next?.evident || NUMBERED.test(mention.before)) return false;
    return UP_TO.test(next.before) || AND.test(next.before) || DOORS_BEFORE.test(mention.before);
  });
  return assignRoles(evident);
}
