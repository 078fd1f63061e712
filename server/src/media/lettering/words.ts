import type { Font } from 'fontkit';
import { faceFor, fontWith } from './faces';
import type { Face } from './faces';

/** Letters as an SVG drawing, 1,000 units to the em, on a baseline at 0. `top` is negative. */
export interface Outline {
  svg: string;
  width: number;
  top: number;
  bottom: number;
}

export interface Word extends Outline {
  text: string;
  /** The space before it, unless it starts a line. */
  gap: number;
}

export const EM = 1000;
const SPACE = 0.26 * EM;
const RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;
const WRITTEN_WITHOUT_SPACES = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u;
const LONGEST_WORD = 18;
const segmenter = new Intl.Segmenter('ja', { granularity: 'word' });

function runsOf(text: string, face: Face) {
  const runs: { font: Font; text: string }[] = [];
  for (const character of text) {
    const font = fontWith(face, character);
    const last = runs.at(-1);
    if (last && last.font === font) last.text += character;
    else if (font) runs.push({ font, text: character });
  }
  return RIGHT_TO_LEFT.test(text) ? runs.reverse() : runs;
}

function outlineOf(text: string, face: Face, tracking: number): Outline {
  const outline = { svg: '', width: 0, top: 0, bottom: 0 };
  for (const run of runsOf(text, face)) {
    const scale = EM / run.font.unitsPerEm;
    const { glyphs, positions } = run.font.layout(run.text);
    positions.forEach(({ xAdvance, xOffset, yOffset }, index) => {
      const path = glyphs[index]?.path.transform(
        scale,
        0,
        0,
        -scale,
        outline.width + xOffset * scale,
        -yOffset * scale,
      );
      outline.width += xAdvance * scale + tracking;
      if (!path) return;
      outline.svg += `<path d="${path.toSVG()}"/>`;
      outline.top = Math.min(outline.top, path.bbox.minY);
      outline.bottom = Math.max(outline.bottom, path.bbox.maxY);
    });
  }
  return outline;
}

function breakablePieces(word: string): string[] {
  if (WRITTEN_WITHOUT_SPACES.test(word)) return [...segmenter.segment(word)].map(({ segment }) => segment);
  return word
    .split(/(?<=.{4}[-/])(?=.{4})/u)
    .flatMap((piece) => (piece.length > LONGEST_WORD ? (piece.match(/.{1,12}/gu) ?? []) : piece));
}

/** The pieces of a text between which a line may break. */
export function wordsOf(wording: string, wanted: Face, tracking: number): Word[] {
  const { face, text } = faceFor(wording, wanted);
  // Spacing out would tear joined scripts apart.
  const spacing = RIGHT_TO_LEFT.test(text) ? 0 : tracking * EM;
  return text
    .split(' ')
    .flatMap((word) =>
      breakablePieces(word).map((piece, index) => ({
        ...outlineOf(piece, face, spacing),
        text: piece,
        gap: index === 0 ? SPACE + spacing : 0,
      })),
    )
    .filter((word) => word.top < word.bottom && word.width > 0);
}

/** In Arabic and Hebrew the words run leftwards, but a Latin name among them keeps its own order. */
function fromLeft(words: Word[]): Word[] {
  const groups: Word[][] = [];
  let previousRanRightwards = false;
  for (const word of words) {
    const runsRightwards = !RIGHT_TO_LEFT.test(word.text);
    if (runsRightwards && previousRanRightwards) groups[0]?.push(word);
    else groups.unshift([word]);
    previousRanRightwards = runsRightwards;
  }
  return groups.flat();
}

export function lineOf(words: Word[]): Outline {
  const line = { svg: '', width: 0, top: 0, bottom: 0 };
  for (const word of fromLeft(words)) {
    const x = line.width && line.width + word.gap;
    line.svg += `<g transform="translate(${x})">${word.svg}</g>`;
    line.width = x + word.width;
    line.top = Math.min(line.top, word.top);
    line.bottom = Math.max(line.bottom, word.bottom);
  }
  return line;
}
