import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import { DAY_MS } from '@contract/time';
import type { Scope } from '../context';
import { changesBetween, latestChangeId } from '../live/changeLog';
import { Cell } from './cell';
import { cellOf } from './globe';
import type { FeedEntryRow } from './tables';

// Small enough that other requests are answered between reads.
const ROWS_PER_READ = 200;
const MAX_CHANGES_BEHIND = 50_000;
const MAX_CELLS = 20_000;
const KEPT_UNUSED_MS = DAY_MS;

interface HeldCell {
  cell: Cell;
  lastUsedAt: number;
  loading?: Promise<void>;
  /** Shows that the change log has brought during the load; the load must not put back an older row. */
  overtaken: Set<string>;
}

/**
 * The `feedEntries` of the cells that people look at, held in memory. A cell is read on first use and then follows
 * the change log, which every request checks first, so that a write by any process is in the very next answer.
 */
export class FeedIndex {
  private readonly held = new Map<number, HeldCell>();
  private position = 0;
  private lastCatchUp: Promise<unknown> = Promise.resolve();
  private nextCatchUp: Promise<number> | undefined;

  constructor(private readonly scope: Scope) {}

  /** The cells hold every change up to `lastChangeId`, which is no older than `wantedChangeId`. */
  async cellsFor(
    numbers: number[],
    wantedChangeId: number | null,
  ): Promise<{ cells: Cell[]; lastChangeId: number }> {
    const lastChangeId = wantedChangeId === this.position ? this.position : await this.catchUp();
    const now = this.scope.now();
    const cells = [];
    for (const number of numbers) {
      const held = this.held.get(number) ?? this.hold(number);
      held.lastUsedAt = now;
      if (held.loading) await held.loading;
      cells.push(held.cell);
    }
    return { cells, lastChangeId };
  }

  /** Lets go of shows that are over, and of cells that nobody looks at. */
  tidy(): void {
    const now = this.scope.now();
    const latestFirst = [...this.held].sort(([, a], [, b]) => b.lastUsedAt - a.lastUsedAt);
    latestFirst.forEach(([number, { cell, lastUsedAt }], rank) => {
      if (rank >= MAX_CELLS || now - lastUsedAt > KEPT_UNUSED_MS) this.held.delete(number);
      else cell.removePast(now);
    });
  }

  /** All who ask before it starts share one look at the log. Resolves to the id of the latest change. */
  catchUp(): Promise<number> {
    return (this.nextCatchUp ??= this.queueCatchUp());
  }

  private queueCatchUp() {
    const catchUp = this.lastCatchUp.then(async () => {
      await setImmediate();
      this.nextCatchUp = undefined;
      const latestId = await latestChangeId(this.scope.db);
      while (this.position !== latestId) await this.applyNextChanges(latestId);
      return latestId;
    });
    this.lastCatchUp = catchUp.catch(() => undefined);
    return catchUp;
  }

  private async applyNextChanges(latestId: number) {
    const { db } = this.scope;
    const lastId = Math.min(latestId, this.position + ROWS_PER_READ);
    const isWorthReading = this.held.size > 0 && latestId - this.position <= MAX_CHANGES_BEHIND;
    const changes = isWorthReading ? await changesBetween(db, this.position + 1, lastId) : [];
    if (changes[0]?.id !== this.position + 1) {
      this.held.clear();
      this.position = latestId;
      return;
    }

    const touched = changes
      .filter((change) => 'showId' in change)
      .flatMap(({ showId, spots }) => spots.map((spot) => ({ showId, number: cellOf(spot) })))
      .filter(({ number }) => this.held.has(number));
    const ids = touched.map(({ showId }) => showId);
    const rows =
      ids.length > 0
        ? await db.selectFrom('feedEntries').selectAll().where('showId', 'in', ids).execute()
        : [];
    const rowOf = new Map(rows.map((row) => [row.showId, row]));
    for (const { showId, number } of touched) {
      const [held, row] = [this.held.get(number), rowOf.get(showId)];
      if (held?.loading) held.overtaken.add(showId);
      if (row?.cell === number) held?.cell.put(row);
      else held?.cell.remove(showId);
    }
    this.position = lastId;
    if (lastId < latestId) await setImmediate();
  }

  private hold(number: number): HeldCell {
    const held: HeldCell = { cell: new Cell(), lastUsedAt: 0, overtaken: new Set() };
    this.held.set(number, held);
    held.loading = this.load(number, held).then(
      () => (held.loading = undefined),
      (error: unknown) => {
        this.held.delete(number);
        throw error;
      },
    );
    return held;
  }

  private async load(number: number, { cell, overtaken }: HeldCell) {
    const inCell = this.scope.db.selectFrom('feedEntries').selectAll().where('cell', '=', number);
    let last: { startsAt: number; showId: string } | undefined = { startsAt: 0, showId: '' };
    while (last) {
      const rows: FeedEntryRow[] = await inCell
        .where(sql<boolean>`("startsAt", "showId") > (${last.startsAt}, ${last.showId})`)
        .orderBy('startsAt')
        .orderBy('showId')
        .limit(ROWS_PER_READ)
        .execute();
      for (const row of rows) if (!overtaken.has(row.showId) && row.overAt >= this.scope.now()) cell.put(row);
      last = rows[ROWS_PER_READ - 1];
      await setImmediate();
    }
  }
}
