import { createHash, createHmac } from 'node:crypto';
import type { Kysely } from 'kysely';
import { primary, required } from '../columns';

export const inBackups = { leftOut: ['wrongGuesses', 'sentMail'] };

interface Tables {
  secrets: { name: string; value: string };
  sessions: { id: string; generation: number; spentToken: string; tokensAtUpgrade: string };
}

/**
 * Earlier backups hold the signing secret, so it goes, and the server makes a new one. Each session
 * keeps the hashes of the two refresh tokens that its device may hold, which signs nobody out.
 */
async function retireSecret(db: Kysely<Tables>) {
  const secret = await db
    .deleteFrom('secrets')
    .where('name', '=', 'signing')
    .returning('value')
    .executeTakeFirst();
  if (!secret) return;
  const key = Buffer.from(secret.value, 'base64');

  function hashOfToken(id: string, generation: number) {
    const signature = createHmac('sha256', key)
      .update(`refresh ${id} ${generation}`)
      .digest('base64url');
    return createHash('sha256').update(`${id}.${generation}.${signature}`).digest('base64url');
  }

  const sessions = await db.selectFrom('sessions').select(['id', 'generation']).execute();
  for (const { id, generation } of sessions) {
    const newest = hashOfToken(id, generation);
    // A session that was never refreshed has no earlier token.
    const spentToken = generation > 1 ? hashOfToken(id, generation - 1) : '';
    await db
      .updateTable('sessions')
      .set({ spentToken, tokensAtUpgrade: `${newest} ${spentToken}` })
      .where('id', '=', id)
      .execute();
  }
}

export async function up(db: Kysely<Tables>): Promise<void> {
  const { schema } = db;
  for (const column of ['spentToken', 'receivedAt', 'tokensAtUpgrade']) {
    await schema.alterTable('sessions').addColumn(column, 'text').execute();
  }
  await retireSecret(db);

  // The codes in hand were hashed with the old secret.
  await schema.dropTable('signInCodes').execute();
  await schema
    .createTable('signInCodes')
    .addColumn('id', 'text', primary)
    .addColumn('email', 'text', required)
    .addColumn('hash', 'text', required)
    .addColumn('digits', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await schema
    .createIndex('codesByEmail')
    .on('signInCodes')
    .columns(['email', 'createdAt'])
    .execute();

  await schema
    .createTable('wrongGuesses')
    .addColumn('id', 'text', primary)
    .addColumn('address', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await schema.createIndex('guessesByAddress').on('wrongGuesses').column('address').execute();

  await schema
    .createTable('sentMail')
    .addColumn('id', 'text', primary)
    .addColumn('kind', 'text', required)
    .addColumn('recipient', 'text', required)
    .addColumn('standing', 'text', required)
    .addColumn('sender', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  for (const [name, column] of [
    ['mailByRecipient', 'recipient'],
    ['mailByStanding', 'standing'],
    ['mailBySender', 'sender'],
  ] as const) {
    await schema.createIndex(name).on('sentMail').columns([column, 'createdAt']).execute();
  }

  await schema
    .createIndex('workspacesByOwner')
    .ifNotExists()
    .on('workspaces')
    .column('ownerId')
    .execute();
}
