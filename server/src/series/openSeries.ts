import type { RepeatRule } from '@contract/repeatRule';
import { shiftDay } from '@contract/time';
import type { Day, WallTime } from '@contract/time';
import type { Scope, Work } from '../context';
import { setMediaUses } from '../media/attachments';
import type { StoredShow } from '../shows/storedShow';
import { nightsBetween } from './hours';

/** A series with no end. */
export interface OpenSeries {
  id: string;
  ownerId: string;
  rule: RepeatRule;
  firstStart: WallTime;
  skipNights: Day[];
  /** New dates are copies of this. They fall as many nights off the rule as it lies off `firstStart`. */
  template: StoredShow;
  /** No date is ever made again on or before this night, so one that was deleted stays deleted. */
  filledThrough: Day;
}

export async function findOpenSeries({ db }: Scope, id: string): Promise<OpenSeries | undefined> {
  const row = await db.selectFrom('openSeries').selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) return undefined;
  return {
    ...row,
    rule: JSON.parse(row.rule),
    skipNights: JSON.parse(row.skipNights),
    template: JSON.parse(row.template),
  };
}

export async function saveOpenSeries(work: Work, series: OpenSeries): Promise<void> {
  const { id, rule, skipNights, template, filledThrough } = series;
  const changing = { template: JSON.stringify(template), filledThrough };
  await work.db
    .insertInto('openSeries')
    .values({ ...series, ...changing, rule: JSON.stringify(rule), skipNights: JSON.stringify(skipNights) })
    .onConflict((known) => known.column('id').doUpdateSet(changing))
    .execute();
  await setMediaUses(work, [
    { holderId: id, urls: [template.flyer, ...template.media].map(({ url }) => url) },
  ]);
}

export function replaceTemplate(work: Work, series: OpenSeries, template: StoredShow): Promise<void> {
  const nights = nightsBetween(series.template.startsAtLocal, template.startsAtLocal);
  return saveOpenSeries(work, { ...series, template, filledThrough: shiftDay(series.filledThrough, nights) });
}

/** Stops one series, or all of an owner's, from making more dates. */
export async function endSeries(work: Work, by: 'id' | 'ownerId', id: string): Promise<void> {
  const ended = await work.db.deleteFrom('openSeries').where(by, '=', id).returning('id').execute();
  await setMediaUses(
    work,
    ended.map(({ id }) => ({ holderId: id, urls: [] })),
  );
}
