import type { ApplyChoices, ImportOutcome, ImportPreview, ImportRow, Offer } from '@contract/imports';

/** What the owner has ticked or unticked, by the id of a row or of a missing show. */
export type Ticks = ReadonlyMap<string, boolean>;
export type SetTicks = (ids: string[], isTicked: boolean) => void;

export const isTicked = (row: ImportRow, ticks: Ticks): boolean =>
  row.offer !== undefined && (ticks.get(row.id) ?? row.action !== 'skip');

export function choicesOf({ rows, missing }: ImportPreview, ticks: Ticks) {
  const overruled = rows.filter((row) => row.offer && isTicked(row, ticks) === (row.action === 'skip'));
  const idsOf = (wasSkipped: boolean) =>
    overruled.filter((row) => (row.action === 'skip') === wasSkipped).map(({ id }) => id);
  return {
    leaveOut: idsOf(false),
    include: idsOf(true),
    cancelMissing: missing.map(({ showId }) => showId).filter((id) => ticks.get(id)),
  } satisfies ApplyChoices;
}

export function expectedOutcome({ rows, missing }: ImportPreview, ticks: Ticks): ImportOutcome {
  const count = (offer: Offer) => rows.filter((row) => row.offer === offer && isTicked(row, ticks)).length;
  const confirmed = missing.filter(({ showId }) => ticks.get(showId)).length;
  return { created: count('create'), updated: count('update'), cancelled: count('cancel') + confirmed };
}
