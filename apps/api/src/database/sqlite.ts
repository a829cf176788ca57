import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import type { Signal } from '../hub/signals';
import type { Database, Sql, Write } from './database';
import { backupParts } from './sqliteBackups';
import { eraseDeleted } from './sqliteErasure';
import { statementCache } from './sqliteStatements';
import type { Tables } from './tables';

// These two bound how long one commit holds the event loop.
const maxWritesPerCommit = 64;
const maxMsPerCommit = 40;

interface WaitingWrite {
  /** Does the work and returns what to call once it is on disk. */
  run: (db: Sql, signals: Signal[]) => Promise<() => void>;
  fail: (error: unknown) => void;
}

/** Writes that arrive together share one sync to disk, each inside its own savepoint. */
export function openSqlite(file: string): Database {
  const connection = new Sqlite(file);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  connection.pragma('secure_delete = ON');
  // Otherwise each savepoint copies the pages that it changes to a temporary file.
  connection.pragma('temp_store = MEMORY');
  // A longer log copies a page that changes again and again into the database less often.
  connection.pragma('wal_autocheckpoint = 4000');

  const prepare = statementCache(connection);
  const db = new Kysely<Tables>({
    dialect: new SqliteDialect({ database: { prepare, close: () => connection.close() } }),
  });
  const listeners: ((signals: Signal[]) => void)[] = [];
  const waiting: WaitingWrite[] = [];
  /** Set while another connection has the turn to write. It never rejects. */
  let pause: Promise<unknown> | undefined;

  async function runInSavepoint(held: Sql, write: WaitingWrite, committed: Signal[]) {
    const signals: Signal[] = [];
    prepare('savepoint write').run([]);
    try {
      const confirm = await write.run(held, signals);
      for (const signal of signals) committed.push(signal);
      return confirm;
    } catch (error) {
      // A full disk rolls the whole transaction back, and with it the other writes.
      if (!connection.inTransaction) throw error;
      prepare('rollback to write').run([]);
      return () => write.fail(error);
    } finally {
      if (connection.inTransaction) prepare('release write').run([]);
    }
  }

  function putBack(writes: WaitingWrite[]) {
    if (waiting.length === 0 && writes.length > 0) setImmediate(commitWaiting);
    waiting.unshift(...writes);
  }

  async function commitTogether(held: Sql, writes: WaitingWrite[]) {
    const signals: Signal[] = [];
    const answers: (() => void)[] = [];
    const deadline = performance.now() + maxMsPerCommit;
    try {
      prepare('begin immediate').run([]);
      for (const write of writes) {
        answers.push(await runInSavepoint(held, write, signals));
        if (performance.now() > deadline) putBack(writes.splice(answers.length));
      }
      prepare('commit').run([]);
    } catch (error) {
      if (connection.inTransaction) prepare('rollback').run([]);
      for (const write of writes) write.fail(error);
      return;
    }
    for (const answer of answers) answer();
    for (const listener of listeners) listener(signals);
  }

  function commitWaiting() {
    if (pause) return void pause.then(commitWaiting);
    const writes = waiting.splice(0, maxWritesPerCommit);
    if (waiting.length > 0) setImmediate(commitWaiting);
    // Holding the connection keeps reads from seeing what is not yet committed.
    void db.connection().execute((held) => commitTogether(held, writes));
  }

  const write = <Result>(work: Write<Result>) =>
    new Promise<Result>((resolve, fail) => {
      const run: WaitingWrite['run'] = async (held, signals) => {
        const result = await work(held, signals);
        return () => resolve(result);
      };
      if (waiting.push({ run, fail }) === 1) setImmediate(commitWaiting);
    });

  /** Reads go on meanwhile. Writes wait in the queue, since waiting for SQLite's lock would block. */
  async function whileWritesWait<Result>(work: () => Promise<Result>): Promise<Result> {
    while (pause) await pause;
    const commitInHand = db.connection().execute(async () => undefined);
    const result = commitInHand.then(work);
    pause = Promise.allSettled([result]).then(() => (pause = undefined));
    return result;
  }

  return {
    ...backupParts(connection, write),
    db,
    write,
    eraseDeleted: async (effort) =>
      connection.memory || whileWritesWait(() => eraseDeleted(connection.name, effort)),
    // Writes already run one at a time.
    lock: async () => undefined,
    listen: (listener) => void listeners.push(listener),
    close: () => db.destroy(),
  };
}
