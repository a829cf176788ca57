import type { ColumnDefinitionBuilder as Column } from 'kysely';

// Shorthands for migrations.

export const primary = (column: Column) => column.primaryKey().notNull();

export const required = (column: Column) => column.notNull();

/** A JSON array that starts with nothing in it. */
export const emptyList = (column: Column) => column.notNull().defaultTo('[]');

/** A reference whose row may be deleted while this one stays. */
export const pointsTo = (table: string) => (column: Column) =>
  column.references(`${table}.id`).onDelete('set null');

/** A reference whose row takes this one with it when deleted. */
export const belongsTo = (table: string) => (column: Column) =>
  column.notNull().references(`${table}.id`).onDelete('cascade');
