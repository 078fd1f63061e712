import { sql } from 'kysely';
import type { ColumnDefinitionBuilder, SchemaModule } from 'kysely';
import type { Engine } from './engine';

export const columnTypesOn = (engine: Engine['name']) =>
  ({
    // Byte order, as in SQLite, so that prefix ranges and paging keys agree on both.
    text: engine === 'postgres' ? sql`text collate "C"` : sql`text`,
    // SQLite stores rows by their key only when its type is spelled "integer".
    integer: engine === 'postgres' ? 'bigint' : 'integer',
    real: 'double precision',
  }) as const;

export type Migration = (schema: SchemaModule, types: ReturnType<typeof columnTypesOn>) => Promise<void>;

export const required = (column: ColumnDefinitionBuilder) => column.notNull();
export const key = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();

/** The row is deleted with the one that it refers to. */
export const belongsTo = (target: string) => (column: ColumnDefinitionBuilder) =>
  column.notNull().references(target).onDelete('cascade');
