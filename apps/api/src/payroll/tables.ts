export type PayrollTables = Record<never, never>;
