import ICAL from 'ical.js';

/** A content line up to its colon. A file has few different ones, so each is parsed once. */
export interface LineHead {
  name: string;
  parameters: Partial<Record<string, string>>;
}

interface Property extends Pick<LineHead, 'parameters'> {
  value: string;
}

// The library's own date and rule types throw on, or mangle, what real exporters write: every value is text here.
const UNTYPED = { ...ICAL.design.icalendar, property: {}, param: {}, value: {} };
const TEXT = ICAL.design.icalendar.value.text as { fromICAL: (escaped: string) => string };

// The library's work grows with the square of the number of parameters. Apple's map handles are the longest.
const LONGEST_HEAD = 4000;

export function parseHead(head: string): LineHead | undefined {
  const name = /^[a-z][a-z\d-]*(?=[:;])/i.exec(head)?.[0].toUpperCase();
  if (!name || head.length > LONGEST_HEAD) return undefined;
  if (head[name.length] === ':') return { name, parameters: {} };
  if (!/^[^=]+[^;=]=/.test(head)) return undefined;
  try {
    const [, parameters] = ICAL.parse.property(head, UNTYPED) as [string, LineHead['parameters']];
    return { name, parameters };
  } catch {
    return undefined;
  }
}

/** The properties of an event, a zone or the calendar itself. A value is unescaped only when asked for. */
export class Component {
  private readonly heads: LineHead[] = [];
  private readonly values: string[] = [];

  add(head: LineHead, value: string): void {
    this.heads.push(head);
    this.values.push(value);
  }

  /** For a line that is no property: some exporters do not escape a description's line breaks. */
  addStrayLine(line: string): void {
    if (this.heads.at(-1)?.name === 'DESCRIPTION') this.values.push(`${this.values.pop() ?? ''}\n${line}`);
  }

  private indexOf(name: string): number {
    for (let index = 0; index < this.heads.length; index++)
      if (this.heads[index]?.name === name) return index;
    return -1;
  }

  private valueAt(index: number): string {
    return TEXT.fromICAL(this.values[index] ?? '').trim();
  }

  has(name: string): boolean {
    return this.indexOf(name) >= 0;
  }

  /** Empty if there is no such property. */
  value(name: string): string {
    const index = this.indexOf(name);
    return index < 0 ? '' : this.valueAt(index);
  }

  parameter(name: string, parameter: string): string | undefined {
    const index = this.indexOf(name);
    return index < 0 ? undefined : this.heads[index]?.parameters[parameter];
  }

  all(name: string): Property[] {
    if (!this.has(name)) return [];
    return this.heads.flatMap((head, index) =>
      head.name === name ? { parameters: head.parameters, value: this.valueAt(index) } : [],
    );
  }
}
