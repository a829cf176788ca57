import type { Notice } from '@ttpm/domain/bell/schemas';

export interface BellTables {
  /** `details` is a JSON object. */
  notices: Omit<Notice, 'details'> & { employeeId: string; details: string };
}
