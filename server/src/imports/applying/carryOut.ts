import type { ApplyChoices, ImportOutcome, Offer } from '@contract/imports';
import { saveListings } from '../../calendars/venueLink';
import type { Work } from '../../context';
import { batchesOf } from '../../db/batches';
import { letteredFlyers } from '../../media/letteredFlyers';
import type { ShowWrite } from '../../shows/save';
import { queueImages } from '../images';
import type { Plan, Step } from '../planning/plan';
import { remember } from './remember';
import type { Fate, Ruling } from './remember';
import { cancelling, showWriteOf } from './showWrites';

const ROWS_PER_STEP = 50;

interface Decisions extends Pick<ApplyChoices, 'leaveOut' | 'include' | 'cancelMissing'> {
  /** Set when a linked calendar is checked with nobody looking. */
  unattended?: { publishesNew: boolean };
  onProgress?(fraction: number): void;
}

function fateFinder({ leaveOut, include, unattended }: Decisions) {
  const [out, ticked] = [new Set(leaveOut), new Set(include)];
  return ({ draft: { entry }, verdict: { offer, problem, followsSeries } }: Step): Fate => {
    if (!offer) return 'passed';
    if (out.has(entry.key)) return 'declined';
    if (problem && !ticked.has(entry.key)) return followsSeries ? 'declined' : 'passed';
    return offer === 'create' && unattended && !unattended.publishesNew ? 'waits' : 'applied';
  };
}

function newImageOf({ draft: { entry, track, live }, verdict, fate, madeId }: Ruling) {
  const isInStep = fate === 'applied' || (!verdict.offer && !verdict.problem);
  const showId = madeId ?? (isInStep && entry.imageUrl !== track?.applied?.imageUrl ? live?.id : undefined);
  return showId && entry.imageUrl && !entry.cancelled ? { showId, url: entry.imageUrl } : [];
}

/** Every show is written in one call, so that each follower gets one message. The plan must be this write's own. */
export async function carryOut(work: Work, plan: Plan, decisions: Decisions): Promise<ImportOutcome> {
  const confirmed = new Set(decisions.cancelMissing);
  const doomed = new Set(plan.missing.flatMap(({ show }) => (confirmed.has(show.id) ? show : [])));
  const fateOf = fateFinder(decisions);
  const rulings = plan.steps.map((step): Ruling => ({
    ...step,
    fate: step.draft.live && doomed.has(step.draft.live) ? 'passed' : fateOf(step),
  }));
  const applied = rulings.filter(({ fate }) => fate === 'applied');
  const appliedAs = (offer: Offer) => applied.filter(({ verdict }) => verdict.offer === offer);

  const flyers = await letteredFlyers(
    work,
    appliedAs('create').map(({ draft }) => draft.terms.title),
  );
  const writes: ShowWrite[] = [...doomed].map(cancelling);
  for await (const batch of batchesOf(applied, ROWS_PER_STEP)) {
    for (const ruling of batch) {
      const write = showWriteOf(ruling.draft, plan.owner, flyers, work.now());
      if (!write.before) ruling.madeId = write.after.id;
      writes.push(write);
    }
  }
  await saveListings(work, writes, { onProgress: (saved) => decisions.onProgress?.(saved / writes.length) });

  await remember(work, plan, rulings, !decisions.unattended);
  await queueImages(work, plan.owner.id, rulings.flatMap(newImageOf));
  return {
    created: appliedAs('create').length,
    updated: appliedAs('update').length,
    cancelled: appliedAs('cancel').length + doomed.size,
  };
}
