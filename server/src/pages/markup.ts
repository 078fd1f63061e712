import { escapeUTF8 } from 'entities/escape';

export class Markup {
  constructor(readonly text: string) {}
}

type Content = Markup | string | number | false | null | undefined | Content[];

function written(content: Content): string {
  if (content instanceof Markup) return content.text;
  if (Array.isArray(content)) return content.map(written).join('');
  return content === false ? '' : escapeUTF8(String(content ?? ''));
}

/** Everything put into the template is escaped, unless it is markup already. */
export const html = (parts: TemplateStringsArray, ...contents: Content[]): Markup =>
  new Markup(parts.map((part, index) => part.replace(/\n */g, ' ') + written(contents[index])).join(''));
