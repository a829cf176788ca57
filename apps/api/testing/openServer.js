import { openServer as openOn } from '../standIn/openServer';
import { openTestDatabase } from './database';

/** The real server on loopback, by default on an empty database of the kind under test. */
export const openServer = async ({ database, ...options } = {}) =>
  openOn({ database: database ?? (await openTestDatabase()), ...options });
