export interface JobTables {
  jobs: { name: string; dueAt: string };
  /** When each of these last happened. */
  upkeep: {
    event: 'backedUp' | 'foundOverdue' | 'warnedOwners' | 'restored' | 'restoredBackupMade';
    at: string;
  };
  /** Deletions whose rows may still be read in the database's files. */
  owedErasures: { id: string };
}
