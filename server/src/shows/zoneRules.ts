import type { WallTime } from '@contract/time';
import type { Context, Work } from '../context';
import { readFact, writeFact } from '../db/facts';
import { ZONE_RULES_VERSION, wallTimeAt } from '../zones';
import { selectShows } from './queries';
import { saveShows } from './save';
import type { StoredShow } from './storedShow';
import { timesIn } from './timing';

const FACT = 'zone rules';
const SHOWS_PER_READ = 1000;

function isOffItsWallTime(show: StoredShow) {
  const differs = (instant: number | null, wall: WallTime | null) =>
    instant !== null && wallTimeAt(instant, show.timeZone) !== wall;
  return differs(show.startsAt, show.startsAtLocal) || differs(show.endsAt, show.endsAtLocal);
}

const atItsWallTime = (show: StoredShow) => ({
  ...show,
  ...timesIn(show.timeZone, {
    startsAt: show.startsAtLocal,
    endsAt: show.endsAtLocal,
    doorsAt: show.doorsAtLocal,
  }),
});

async function correctShowsAfter(work: Work, lastId: string): Promise<string | undefined> {
  const shows = await selectShows(work, (all) =>
    all.where('id', '>', lastId).where('startsAt', '>', work.now()).orderBy('id').limit(SHOWS_PER_READ),
  );
  await saveShows(
    work,
    shows.filter(isOffItsWallTime).map((before) => ({ before, after: atItsWallTime(before) })),
  );
  return shows.at(-1)?.id;
}

/** When a release brings new zone rules, future shows keep their wall times and their instants follow. */
export function followZoneRules(context: Context): Promise<void> {
  return context.write(async (work) => {
    if ((await readFact(work.db, FACT)) === ZONE_RULES_VERSION) return;
    let lastId: string | undefined = '';
    while (lastId !== undefined) lastId = await correctShowsAfter(work, lastId);
    await writeFact(work.db, FACT, ZONE_RULES_VERSION);
  });
}
