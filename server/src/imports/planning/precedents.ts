import type { Media } from '@contract/media';
import type { Draft } from './drafts';
import { differingTerms } from './terms';
import type { Terms } from './terms';

/** What the owner did in the app to a series "from this date on", which its new dates carry on. */
export interface Precedent {
  hasEnded: boolean;
  terms: Terms;
  edited: (keyof Terms)[];
  flyer: Media | undefined;
}

const endedInApp = ({ entry, show }: Draft) => !entry.cancelled && (!show || show.cancelled);

/** One date can be an exception, so only what the last two published dates share counts. */
export function precedentOf(published: Draft[] = []): Precedent | undefined {
  const [earlier, last] = published.slice(-2);
  if (!earlier || !last) return undefined;
  const unshared = differingTerms(earlier.terms, last.terms);
  const flyer = last.live?.flyer;
  return {
    hasEnded: endedInApp(earlier) && endedInApp(last),
    terms: last.terms,
    edited: last.edited.filter((name) => !unshared.includes(name) && name !== 'soldOut'),
    flyer: !flyer?.lettered && flyer?.url === earlier.live?.flyer.url ? flyer : undefined,
  };
}
