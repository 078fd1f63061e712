import { foldText } from '@contract/text';

const LANGUAGES = ['es', 'fr', 'de', 'it', 'pt', 'nl', 'ca', 'sv', 'da', 'nb', 'pl', 'cs', 'fi'];

function namesIn(languages: string[], part: 'month' | 'weekday', dates: number[]): [string, number][] {
  return languages.flatMap((language) => {
    // Asked for beside a day, a month takes the form that it has in a date.
    const format = new Intl.DateTimeFormat(language, { day: 'numeric', [part]: 'long', timeZone: 'UTC' });
    return dates.map((date, index): [string, number] => {
      const name = format.formatToParts(date).find(({ type }) => type === part)?.value ?? '';
      return [foldText(name.replace(/^(?:de |d’)/, '')), index];
    });
  });
}

/** Finds a name by its first three letters or more. Other languages are loaded when English first fails. */
function nameFinder(part: 'month' | 'weekday', dates: number[]): (word: string) => number | undefined {
  const tables: Map<string, number | undefined>[] = [];
  const tableOf = (languages: string[]) => {
    const table = new Map<string, number | undefined>();
    for (const [name, index] of namesIn(languages, part, dates)) {
      for (let length = 3; length <= name.length; length++) {
        const beginning = name.slice(0, length);
        table.set(beginning, table.has(beginning) && table.get(beginning) !== index ? undefined : index);
      }
    }
    return table;
  };
  return (word) =>
    (tables[0] ??= tableOf(['en'])).get(word.toLowerCase()) ??
    (tables[1] ??= tableOf(LANGUAGES)).get(foldText(word));
}

const monthIndex = nameFinder(
  'month',
  Array.from({ length: 12 }, (_, month) => Date.UTC(2023, month)),
);

/** 1 is January. */
export function monthNamed(word: string): number | undefined {
  const index = monthIndex(word);
  return index === undefined ? undefined : index + 1;
}

/** 0 is Sunday, as 1 January 2023 was. */
export const weekdayNamed = nameFinder(
  'weekday',
  Array.from({ length: 7 }, (_, day) => Date.UTC(2023, 0, day + 1)),
);
