import type { Face } from './faces';
import { EM, lineOf, wordsOf } from './words';
import type { Outline, Word } from './words';

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface TypeStyle {
  face: Face;
  /** `fill` makes each line as large as its width allows, as a letterpress poster does. */
  align: 'left' | 'centre' | 'fill';
  /** Where the lines sit in their box: 0 is the top, 1 the bottom. */
  anchor: number;
  largest?: number;
  /** The space between lines and between letters, in ems. */
  leading?: number;
  tracking?: number;
}

export interface SetLine extends Box {
  svg: string;
}

export interface SetBlock {
  lines: SetLine[];
  svg: string;
  top: number;
  bottom: number;
}

const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);

function wrap(words: Word[], measure: number): Word[][] {
  const lines: Word[][] = [];
  let width = Infinity;
  for (const word of words) {
    width += word.gap + word.width;
    if (width <= measure) {
      lines.at(-1)?.push(word);
    } else {
      lines.push([word]);
      width = word.width;
    }
  }
  return lines;
}

/** Each way in which the words wrap as the measure widens. */
function wrappings(words: Word[]): Outline[][] {
  const ways = new Map<string, Word[][]>();
  const whole = sum(words.map((word) => word.gap + word.width));
  for (let measure = EM; measure < whole + 2 * EM; measure += EM / 4) {
    const lines = wrap(words, measure);
    ways.set(lines.map((line) => line.length).join(), lines);
  }
  return [...ways.values()].map((lines) => lines.map(lineOf));
}

function fit(lines: Outline[], box: Box, { align, largest = 420, leading = 0.11 }: TypeStyle) {
  const widest = Math.max(...lines.map((line) => line.width));
  const scaleToFill = (width: number) => Math.min(box.width / width, largest / EM);
  const natural = lines.map((line) => ({ line, scale: scaleToFill(align === 'fill' ? line.width : widest) }));
  const gap = leading * EM * scaleToFill(widest);
  const height = sum(natural.map(({ line, scale }) => (line.bottom - line.top) * scale + gap)) - gap;
  const shrink = Math.min(1, box.height / height);
  return {
    sized: natural.map(({ line, scale }) => ({ line, scale: scale * shrink })),
    gap: gap * shrink,
    height: height * shrink,
    // The smallest letters decide whether a thumbnail can be read; a further line must earn its place.
    merit: scaleToFill(widest) * shrink ** (align === 'fill' ? 2 : 1) * 0.95 ** lines.length,
  };
}

/** Breaks a text into lines and makes them as large as the box allows. Only outlines come out, never the text. */
export function typeset(text: string, box: Box, style: TypeStyle): SetBlock {
  const words = wordsOf(text, style.face, style.tracking ?? 0);
  const { sized, gap, height } = words.length
    ? wrappings(words)
        .map((lines) => fit(lines, box, style))
        .reduce((best, next) => (next.merit > best.merit ? next : best))
    : { sized: [], gap: 0, height: 0 };

  const top = box.y + (box.height - height) * style.anchor;
  let y = top;
  const lines = sized.map(({ line, scale }): SetLine => {
    const width = line.width * scale;
    const x = style.align === 'left' ? box.x : box.x + (box.width - width) / 2;
    const svg = `<g transform="translate(${x} ${y - line.top * scale}) scale(${scale})">${line.svg}</g>`;
    const set = { svg, x, y, width, height: (line.bottom - line.top) * scale };
    y += set.height + gap;
    return set;
  });
  return { lines, svg: lines.map((line) => line.svg).join(''), top, bottom: top + height };
}
