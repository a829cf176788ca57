import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Signal } from '../hub/signals';
import type { Database, Sql } from './database';
import { deferReferences, dropTables, snapshotsOf } from './postgresBackups';
import type { Tables } from './tables';

const channel = 'signals';
/** NOTIFY carries under 8,000 bytes. */
const pieceLength = 7900;
const relistenMs = 1000;
const patienceMs = 10_000;
/** Every process has one connection by this name, which is how they find each other. */
const listenerName = 'team-task-payroll-manager listener';

/** Keep-alive probes notice a server that vanished without closing its connections. */
const connectionOptions = {
  connectionTimeoutMillis: patienceMs,
  keepAlive: true,
  keepAliveInitialDelayMillis: patienceMs,
};

/** Counts and sums arrive as numbers, as they do from SQLite. */
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/**
 * A transaction's notifications arrive together and in order, after its commit. Each piece says how
 * many follow it, which also keeps PostgreSQL from dropping two equal pieces as repeats.
 */
async function notify(db: Sql, signals: Signal[]) {
  const encoded = Buffer.from(JSON.stringify(signals)).toString('base64');
  const count = Math.ceil(encoded.length / pieceLength);
  for (let index = 0; index < count; index += 1) {
    const piece = encoded.slice(index * pieceLength, (index + 1) * pieceLength);
    await sql`select pg_notify(${channel}, ${`${count - index - 1}:${piece}`})`.execute(db);
  }
}

async function keepListening(connectionString: string, deliver: (signals: Signal[]) => void) {
  let client: pg.Client;
  let stopped = false;

  async function connect() {
    let encoded = '';
    client = new pg.Client({
      connectionString,
      ...connectionOptions,
      application_name: listenerName,
    });
    client.on('notification', ({ payload = '' }) => {
      const [remaining, piece] = payload.split(':');
      encoded += piece;
      if (remaining !== '0') return;
      const signals = JSON.parse(Buffer.from(encoded, 'base64').toString()) as Signal[];
      encoded = '';
      deliver(signals);
    });
    // Every failure, of connecting too, is followed by `end`.
    client.on('error', () => undefined);
    client.once('end', () => setTimeout(reconnect, relistenMs).unref());
    await client.connect();
    await client.query(`listen ${channel}`);
  }

  function reconnect() {
    if (stopped) return;
    connect().then(
      () => deliver([{ type: 'signalsMissed' }]),
      () => client.end(),
    );
  }

  await connect();
  return () => {
    stopped = true;
    return client.end();
  };
}

export async function openPostgres(connectionString: string): Promise<Database> {
  const pool = new pg.Pool({ connectionString, types, ...connectionOptions });
  // The pool replaces a lost connection, and the query that was using it fails by itself.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  const listeners: ((signals: Signal[]) => void)[] = [];
  const stopListening = await keepListening(connectionString, (signals) => {
    for (const listener of listeners) listener(signals);
  });

  const write: Database['write'] = (work) =>
    db.transaction().execute(async (transaction) => {
      const signals: Signal[] = [];
      const result = await work(transaction, signals);
      if (signals.length > 0) await notify(transaction, signals);
      return result;
    });

  return {
    db,
    write,
    bulkWrite: write,
    lock: async (held, name) => {
      await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(held);
    },
    snapshot: snapshotsOf(db),
    dropTables,
    deferReferences,
    // PostgreSQL's files are out of a client's reach. Its own vacuum reuses the space.
    eraseDeleted: async () => true,
    isOpenElsewhere: async () => {
      const { rows } = await sql`
        select 1 from pg_stat_activity
        where datname = current_database() and application_name = ${listenerName}
      `.execute(db);
      return rows.length > 1;
    },
    listen: (listener) => void listeners.push(listener),
    close: async () => {
      await stopListening();
      await db.destroy();
    },
  };
}
