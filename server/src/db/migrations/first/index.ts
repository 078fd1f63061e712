import type { Migration } from '../../migration';
import { createAccountTables } from './accounts';
import { createCalendarTables } from './calendars';
import { createFeedTables } from './feed';
import { createImportTables } from './imports';
import { createLiveTables } from './live';
import { createMediaTables } from './media';
import { createPlaceTables } from './places';
import { createShowTables } from './shows';
import { createSocialTables } from './social';

// A table comes after those that it refers to.
const STEPS = [
  createAccountTables,
  createPlaceTables,
  createMediaTables,
  createShowTables,
  createFeedTables,
  createLiveTables,
  createSocialTables,
  createCalendarTables,
  createImportTables,
];

export const createFirstFormat: Migration = async (schema, types) => {
  for (const step of STEPS) await step(schema, types);
};
