import type { Notice } from '@contract/notices';
import { requireUser } from '../accounts/users';
import type { Work } from '../context';
import { sendNotice } from '../notices/send';
import type { StoredShow } from '../shows/storedShow';

/** What one account did to shows that it shares with another. */
export interface Letter {
  from: string;
  to: string;
  shows: StoredShow[];
  /** The sentence after the sender's name, given the words for the shows. */
  deed: (shows: string) => string;
  kind?: Notice['kind'];
}

/** One notice, however many shows there are, and none if there are none. */
export async function sendLetter(work: Work, { from, to, shows, deed, kind }: Letter): Promise<void> {
  const [first] = shows;
  if (!first) return;
  const shareTitle = shows.every(({ title }) => title === first.title);
  const several = `${shows.length} ${shareTitle ? `dates of ${first.title}` : 'shows'}`;
  const sender = await requireUser(work, from);
  const message = `${sender.displayName} ${deed(shows.length === 1 ? first.title : several)}`;
  await sendNotice(work, [to], { show: first, kind, message });
}
