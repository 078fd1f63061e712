import type { Migration } from '../../migration';

export const createImportTables: Migration = async () => {};
