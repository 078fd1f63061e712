import { FLYER } from './design';
import type { Box } from './typeset';

export type Point = [x: number, y: number];

export const MIDDLE = FLYER.width / 2;

export const times = <T>(count: number, make: (index: number) => T): T[] =>
  Array.from({ length: count }, (_, index) => make(index));

/** The part of the flyer between two heights, inside its margins. */
export const between = (top: number, bottom: number, margin = 80): Box => ({
  x: margin,
  y: top,
  width: FLYER.width - 2 * margin,
  height: bottom - top,
});

export const padded = ({ x, y, width, height }: Box, by: number): Box => ({
  x: x - by,
  y: y - by,
  width: width + 2 * by,
  height: height + 2 * by,
});

export const rect = ({ x, y, width, height }: Box, radius = 0): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}"/>`;

export const circle = ([x, y]: Point, radius: number): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}"/>`;

export const polygon = (points: Point[]): string => `<polygon points="${points.join(' ')}"/>`;

/** `turn` is a fraction of a full turn, clockwise from the top. */
export const around = ([x, y]: Point, radius: number, turn: number): Point => [
  x + radius * Math.sin(turn * 2 * Math.PI),
  y - radius * Math.cos(turn * 2 * Math.PI),
];

export const star = (centre: Point, radius: number, tips = 5, waist = 0.42): string =>
  polygon(times(2 * tips, (index) => around(centre, index % 2 ? radius * waist : radius, index / 2 / tips)));

export const filled = (colour: string, ...shapes: string[]): string =>
  `<g fill="${colour}">${shapes.join('')}</g>`;

export const outlined = (colour: string, width: number, ...shapes: string[]): string =>
  `<g stroke="${colour}" stroke-width="${width}" stroke-linejoin="round">${shapes.join('')}</g>`;

export const faded = (opacity: number, shape: string): string => `<g opacity="${opacity}">${shape}</g>`;

export const moved = (by: Point, shape: string): string =>
  `<g transform="translate(${by.join()})">${shape}</g>`;

export const turned = (degrees: number, pivot: Point, ...shapes: string[]): string =>
  `<g transform="rotate(${degrees},${pivot.join()})">${shapes.join('')}</g>`;

export const inTurn = (colours: [string, ...string[]], index: number): string =>
  colours[index % colours.length] ?? colours[0];
