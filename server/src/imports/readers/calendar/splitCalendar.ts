import { FileRefusal } from '../refusal';
import { decodeUtf8 } from '../text';
import { Component, parseHead } from './components';
import type { LineHead } from './components';

export interface CalendarFile {
  calendar: Component;
  events: Component[];
  /** Each holds the lines of its STANDARD and DAYLIGHT parts too. */
  zones: Component[];
}

const [TAB, LF, CR, SPACE] = [9, 10, 13, 32];

/**
 * One content line to a line, whatever the line ends. It works on bytes because exporters fold lines in the
 * middle of a character.
 */
function unfold(bytes: Buffer): Buffer {
  const unfolded = Buffer.allocUnsafe(bytes.length + 1);
  let length = 0;
  let atBreak = false;
  for (let at = 0; at < bytes.length; at++) {
    const byte = bytes[at] ?? 0;
    if (byte === LF || byte === CR) {
      atBreak = true;
      continue;
    }
    if (atBreak) {
      atBreak = false;
      if (byte === SPACE || byte === TAB) continue;
      unfolded[length++] = LF;
    }
    unfolded[length++] = byte;
  }
  unfolded[length++] = LF;
  return unfolded.subarray(0, length);
}

function headLength(line: string): number {
  const [colon, quote] = [line.indexOf(':'), line.indexOf('"')];
  return quote < 0 || quote > colon
    ? colon + 1
    : (/^(?:[^":]*"[^"]*"){0,20}[^":]*:/.exec(line)?.[0].length ?? 0);
}

/** Exchange can close the quotes round a zone's name after the time instead of before it. */
const mendQuote = (line: string) => (line.endsWith('"') ? line.replace(/:(\d{8}T\d{6})"$/, '":$1') : line);

function beginComponent(file: CalendarFile, kind: string, parent: Component | undefined): Component {
  if (kind === 'VCALENDAR') return file.calendar;
  if (parent && (kind === 'STANDARD' || kind === 'DAYLIGHT')) return parent;
  const component = new Component();
  if (kind === 'VEVENT') file.events.push(component);
  if (kind === 'VTIMEZONE') file.zones.push(component);
  return component;
}

const DEEPEST_NESTING = 10;

/** The library's parser gives up on a whole file at its first bad line, so it is handed one line's head at a time. */
export function splitCalendar(bytes: Buffer): CalendarFile {
  const file: CalendarFile = { calendar: new Component(), events: [], zones: [] };
  const text = decodeUtf8(unfold(bytes)).trimStart();
  const heads = new Map<string, LineHead>();
  const open: { kind: string; component: Component }[] = [];
  for (let start = 0, end; (end = text.indexOf('\n', start)) >= 0; start = end + 1) {
    const line = mendQuote(text.slice(start, end));
    const written = line.slice(0, headLength(line));
    let head = heads.get(written);
    if (!head && (head = parseHead(written))) heads.set(written, head);
    const value = line.slice(written.length);
    const inside = open.at(-1);
    if (!head) inside?.component.addStrayLine(line);
    else if (head.name !== 'BEGIN' && head.name !== 'END') inside?.component.add(head, value);
    else {
      const kind = value.trim().toUpperCase();
      const begins = head.name === 'BEGIN';
      if (begins ? kind === inside?.kind || open.length > DEEPEST_NESTING : inside && kind !== inside.kind) {
        if (end + 1 === text.length) break;
        throw new FileRefusal(
          'unreadable_file',
          `The calendar is damaged near event ${file.events.length}: its BEGIN and END lines do not match. Export it again.`,
        );
      }
      if (begins) open.push({ kind, component: beginComponent(file, kind, inside?.component) });
      else open.pop();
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
