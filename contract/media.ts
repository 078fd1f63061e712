import * as z from 'zod';

/** An upload as a show carries it. Its addresses are paths on the server. */
export const mediaSchema = z.object({
  url: z.string(),
  kind: z.enum(['image', 'video']),
  /** A small copy for cards and grids. */
  cardUrl: z.string().nullable(),
  /** A thumbhash, in base64, to show while the picture loads. */
  placeholder: z.string().nullable(),
  width: z.number(),
  height: z.number(),
  /** Made from the show's title, and made again when the title changes. */
  lettered: z.boolean(),
});
export type Media = z.infer<typeof mediaSchema>;

const MEGABYTE = 1024 * 1024;

export const MEDIA_LIMITS = {
  bytes: { image: 10 * MEGABYTE, video: 50 * MEGABYTE },
  megapixels: 65,
  seconds: 60,
  /** The box that a stored picture is shrunk to fit. */
  storedSize: { width: 1600, height: 2400 },
} as const;

const limitOf = (kind: Media['kind']) => `${MEDIA_LIMITS.bytes[kind] / MEGABYTE} MB`;

export function sizeProblem(kind: Media['kind'], bytes: number): string | undefined {
  if (bytes <= MEDIA_LIMITS.bytes[kind]) return undefined;
  const megabytes = Math.ceil((bytes / MEGABYTE) * 10) / 10;
  return `This ${kind} is ${megabytes} MB, and the limit is ${limitOf(kind)}`;
}

/** Whole seconds count, since a phone that trims a clip to 60 s leaves a few frames more. */
export function lengthProblem(seconds: number): string | undefined {
  const whole = Math.round(seconds);
  if (whole <= MEDIA_LIMITS.seconds) return undefined;
  return `This video is ${whole} seconds long, and the limit is ${MEDIA_LIMITS.seconds} seconds`;
}

export const OVER_EVERY_LIMIT = `This file is too large. The limit is ${limitOf('image')} for an image and ${limitOf('video')} for a video`;
