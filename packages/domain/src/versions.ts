import { z } from 'zod';
import { version } from './fields';

/** Lets a deletion say which version its user saw. */
export const versionQuery = z.object({ version: z.coerce.number().pipe(version).optional() });
