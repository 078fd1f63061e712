import type { Day, WallTime } from '@contract/time';
import type { Part } from './parts';

export interface SeriesTables {
  /** A series has a row only while it has dates still to make. `rule`, `skipNights` and `template` are JSON. */
  openSeries: {
    id: string;
    ownerId: string;
    rule: string;
    firstStart: WallTime;
    skipNights: string;
    template: string;
    filledThrough: Day;
  };
  /** What was changed on one date alone, and so stays through edits of its series. */
  ownParts: { showId: string; part: Part };
}
