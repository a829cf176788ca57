import { once } from 'node:events';
import { stat } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

/** A file of this size is rewritten in about half a second. */
const maxQuickRewriteBytes = 64 * 1024 * 1024;

// `secure_delete` zeroes a deleted row, but not its older copies in the log, nor the odd one left
// behind when a page was split. Emptying the log removes the first kind, and VACUUM the second.
const erasingThread = `
  const { parentPort, workerData: { driver, file, rewrite } } = require('node:worker_threads');
  const connection = new (require(driver))(file, { timeout: 200 });
  const emptyLog = () => !connection.pragma('wal_checkpoint(TRUNCATE)')[0].busy;
  try {
    connection.pragma('synchronous = FULL');
    parentPort.postMessage(emptyLog() && rewrite && connection.exec('vacuum') && emptyLog());
  } finally {
    connection.close();
  }
`;

/** Works in a thread of its own, so that requests are still answered. */
export async function eraseDeleted(file: string, effort: 'quick' | 'thorough'): Promise<boolean> {
  const rewrite = effort === 'thorough' || (await stat(file)).size <= maxQuickRewriteBytes;
  const driver = createRequire(import.meta.url).resolve('better-sqlite3');
  const workerData = { driver, file, rewrite };
  const thread = new Worker(erasingThread, { eval: true, execArgv: [], workerData });
  const [[isErased]] = await Promise.all([once(thread, 'message'), once(thread, 'exit')]);
  return isErased === true;
}
