import type { Flag } from '../db/tables';
import type { StoredShow } from './storedShow';

/** A list or an object is kept as JSON. */
type Column<Value> = Value extends boolean ? Flag : Value extends object ? string : Value;

export type ShowRow = { [Field in keyof StoredShow]: Column<StoredShow[Field]> } & {
  night: string;
  overAt: number;
};

export interface ShowTables {
  shows: ShowRow;
  /** The band accounts tagged in each line-up. */
  showBands: { showId: string; userId: string; startsAt: number };
  /** The show that each Idempotency-Key made. */
  postKeys: { userId: string; key: string; showId: string };
}
