import { sizeProblem } from '@contract/media';
import type { Media } from '@contract/media';
import { Refusal } from '../http/failure';

export const unsupported = (message: string) =>
  new Refusal(415, 'unsupported_file', message, { file: message });

export const tooLarge = (message: string) => new Refusal(413, 'too_large', message, { file: message });

export function checkSize(kind: Media['kind'], bytes: number): void {
  const problem = sizeProblem(kind, bytes);
  if (problem) throw tooLarge(problem);
}
