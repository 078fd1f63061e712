import type { Migration } from '../../migration';

export const createCalendarTables: Migration = async () => {};
