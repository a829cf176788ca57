/** What a migration exports as `inBackups`. Whatever it does not name is backed up as it is. */
export interface BackupRules {
  /**
   * Whatever would let a backup's reader in: a `table`, or a `table.column` that is nullable or has
   * a default. No backup holds it, and a restore skips it in older backups.
   */
  leftOut?: string[];
  /**
   * Each `table.column` that holds photos, as text or `bytea`, in a table with an `id`. The backups
   * in one folder share a single copy of each.
   */
  keptOnce?: string[];
}
