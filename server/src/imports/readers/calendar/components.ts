import ICAL from 'ical.js';
import { FileRefusal } from '../refusal';
import { decodeUtf8 } from '../text';

/** Content lines by property name. Each is parsed only when asked for, so one bad line spoils nothing else. */
export type Component = Map<string, string[]>;

export interface Property {
  parameters: Partial<Record<string, string>>;
  value: string;
}

export interface CalendarFile {
  calendar: Component;
  events: Component[];
  /** Each holds the lines of its STANDARD and DAYLIGHT parts too. */
  zones: Component[];
}

// With no property types to apply, the parser unescapes every value as text and judges none. Its own date and
// rule types would throw on, or mangle, what real exporters write.
const textType: unknown = Reflect.get(ICAL.design.icalendar.value as object, 'text');
const AS_TEXT = {
  ...ICAL.design.icalendar,
  property: {},
  param: {},
  value: { text: textType, unknown: textType },
};

function parseLine(line: string): Property | undefined {
  try {
    const [, parameters, , value] = ICAL.parse.property(line, AS_TEXT) as [
      string,
      Property['parameters'],
      string,
      string,
    ];
    return { parameters, value: value.trim() };
  } catch {
    return undefined;
  }
}

export function propertyOf(component: Component, name: string): Property | undefined {
  const line = component.get(name)?.[0];
  return line === undefined ? undefined : parseLine(line);
}

export const propertiesOf = (component: Component, name: string): Property[] =>
  component.get(name)?.flatMap((line) => parseLine(line) ?? []) ?? [];

export const valueOf = (component: Component, name: string): string =>
  propertyOf(component, name)?.value ?? '';

/** Exporters fold lines in the middle of a character, so the folds come out before the bytes are decoded. */
const unfold = (bytes: Buffer) =>
  Buffer.from(bytes.toString('latin1').replace(/(?:\r\r?\n|[\r\n])[ \t]/g, ''), 'latin1');

const PROPERTY_NAME = /^[a-z][a-z\d-]*(?=[:;])/i;

export function splitCalendar(bytes: Buffer): CalendarFile {
  const file: CalendarFile = { calendar: new Map(), events: [], zones: [] };
  const open: { kind: string; component: Component }[] = [];
  let latest: string[] = [];
  for (const line of decodeUtf8(unfold(bytes))
    .trimStart()
    .split(/[\r\n]+/)) {
    const name = PROPERTY_NAME.exec(line)?.[0].toUpperCase();
    const inside = open.at(-1);
    if (name === 'BEGIN' || name === 'END') {
      const kind = line
        .slice(name.length + 1)
        .trim()
        .toUpperCase();
      latest = [];
      if (name === 'END' ? inside && kind !== inside.kind : kind === 'VEVENT' && inside?.kind === kind) {
        throw new FileRefusal(
          'unreadable_file',
          `The calendar is damaged near event ${file.events.length}: its BEGIN and END lines do not match. Export it again.`,
        );
      }
      if (name === 'END') open.pop();
      else open.push({ kind, component: beginComponent(file, kind, inside?.component) });
    } else if (name === undefined) {
      // An exporter forgot to escape a line break.
      if (latest[0]?.startsWith('DESCRIPTION')) latest[0] += `\n${line}`;
    } else if (inside) {
      latest = inside.component.get(name) ?? [];
      if (latest.push(line) === 1) inside.component.set(name, latest);
    }
  }
  if (open.length > 0) {
    throw new FileRefusal(
      'cut_off_file',
      'The calendar is cut off before its end. Export or download it again.',
    );
  }
  if (file.events.length === 0)
    throw new FileRefusal('empty_file', 'The calendar is empty: it holds no events.');
  return file;
}

function beginComponent(file: CalendarFile, kind: string, parent: Component | undefined): Component {
  if (kind === 'VCALENDAR') return file.calendar;
  if (parent && (kind === 'STANDARD' || kind === 'DAYLIGHT')) return parent;
  const component: Component = new Map();
  if (kind === 'VEVENT') file.events.push(component);
  if (kind === 'VTIMEZONE') file.zones.push(component);
  return component;
}
