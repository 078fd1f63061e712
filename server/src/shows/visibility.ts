import { sql } from 'kysely';
import type { Viewer } from '../accounts/sessions';

export type Looker = Pick<Viewer, 'id' | 'isModerator'>;

/** A hidden show remains only for its owner and for moderators. */
export const canSee = (viewer: Looker, show: { hidden: boolean; ownerId: string }): boolean =>
  !show.hidden || show.ownerId === viewer.id || viewer.isModerator === 1;

/** `canSee` as a condition on the `shows` table. */
export const visibleTo = (viewer: Looker) =>
  sql<boolean>`(shows.hidden <= ${viewer.isModerator} or shows."ownerId" = ${viewer.id})`;
