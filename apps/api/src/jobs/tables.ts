export interface JobTables {
  jobs: { name: string; dueAt: string };
}
