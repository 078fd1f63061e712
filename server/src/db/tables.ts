import type { Kysely } from 'kysely';
import type { AccountTables } from '../accounts/tables';
import type { CalendarTables } from '../calendars/tables';
import type { FeedTables } from '../feed/tables';
import type { ImportTables } from '../imports/tables';
import type { LiveTables } from '../live/tables';
import type { MediaTables } from '../media/tables';
import type { ModerationTables } from '../moderation/tables';
import type { NoticeTables } from '../notices/tables';
import type { PlaceTables } from '../places/tables';
import type { SeriesTables } from '../series/tables';
import type { ShowTables } from '../shows/tables';
import type { SocialTables } from '../social/tables';

/** SQLite has no booleans. Instants are milliseconds since 1970, and JSON is text, for the same reason. */
export type Flag = 0 | 1;
export const flag = (value: boolean): Flag => (value ? 1 : 0);

export interface Tables
  extends
    AccountTables,
    CalendarTables,
    FeedTables,
    ImportTables,
    LiveTables,
    MediaTables,
    ModerationTables,
    NoticeTables,
    PlaceTables,
    SeriesTables,
    ShowTables,
    SocialTables {
  storeFacts: { name: string; value: string };
}

export type Db = Kysely<Tables>;
