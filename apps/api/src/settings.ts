import { join, resolve } from 'node:path';
import { z } from 'zod';
import { messageOf } from './log';

/** A comma-separated list whose every item has one form. */
const listOf = (form: Pick<RegExp, 'test'>, error: string) =>
  z
    .string()
    .transform((list) => list.split(',').map((item) => item.trim()))
    .refine((items) => items.every((item) => form.test(item)), error)
    .default([]);

const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const isProxy = (item: string) => proxy.safeParse(item).success && !item.endsWith('/0');

const environment = z.object({
  PORT: wholeNumber(0, 65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  BACKUP_DIR: z.string().optional(),
  BACKUPS_KEPT: wholeNumber(1, 10_000).default(30),
  BACKUP_PUBLIC_KEYS: listOf(
    /^age1[02-9ac-hj-np-z]{58,}$/,
    'must list age public keys, as age1...',
  ),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' })
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }).optional(),
  MAIL_FROM: z
    .string()
    .regex(/\S@\S/, 'must hold an e-mail address')
    .default('Team Task Payroll Manager <no-reply@localhost>'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
    .optional(),
  SIGN_UP: z.enum(['open', 'invited'], 'must be open or invited').default('open'),
  TRUST_PROXY: listOf({ test: isProxy }, 'must list addresses or ranges, as 127.0.0.1,10.0.0.0/8'),
  RATE_LIMIT: wholeNumber(1, 1_000_000_000).default(3000),
  DAILY_WRITE_MB: wholeNumber(1, 1_000_000_000).default(50),
  PHOTO_STORAGE_MB: wholeNumber(1, 1_000_000_000).default(5000),
  SOCKETS_PER_ACCOUNT: wholeNumber(1, 1_000_000_000).default(50),
  CORS_ORIGINS: listOf(/^https?:\/\/[^/\s]+$/, 'must list origins, as https://example.com'),
  APPLE_APP_IDS: listOf(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must list <team id>.<bundle id>'),
  ANDROID_PACKAGES: listOf(/^\w+(\.\w+)+$/, 'must list package names'),
  ANDROID_CERT_FINGERPRINTS: listOf(
    /^[0-9a-f]{2}(:[0-9a-f]{2}){31}$/i,
    'must list SHA-256 fingerprints, as AB:CD:...',
  ),
});

export type Settings = ReturnType<typeof readSettings>;

/** For a setting that is well formed, but names something that can't be used. */
export const blameSetting =
  (name: string) =>
  (cause: unknown): never => {
    throw new Error(`Bad setting. ${name}: ${messageOf(cause)}`, { cause });
  };

export function readSettings(variables: Record<string, string | undefined>) {
  const given = Object.entries(variables).filter(([, value]) => value);
  const parsed = environment.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    const faults = parsed.error.issues.map(({ path, message }) => `${path.join()}: ${message}`);
    throw new Error(`Bad setting. ${faults.join('; ')}`);
  }
  const env = parsed.data;
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.DATA_DIR),
    backupDir: resolve(env.BACKUP_DIR ?? join(env.DATA_DIR, 'backups')),
    backupsKept: env.BACKUPS_KEPT,
    backupPublicKeys: env.BACKUP_PUBLIC_KEYS,
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    // Passkeys need a host name, so the default is not the loopback address itself.
    publicUrl: new URL(env.PUBLIC_URL ?? `http://localhost:${env.PORT}`).origin,
    signUp: env.SIGN_UP,
    trustedProxies: env.TRUST_PROXY,
    callsPerMinute: env.RATE_LIMIT,
    dailyWriteMb: env.DAILY_WRITE_MB,
    photoStorageMb: env.PHOTO_STORAGE_MB,
    socketsPerAccount: env.SOCKETS_PER_ACCOUNT,
    corsOrigins: env.CORS_ORIGINS,
    // The phone apps that may use this server's passkeys and open its invite links.
    appleAppIds: env.APPLE_APP_IDS,
    androidPackages: env.ANDROID_PACKAGES,
    androidFingerprints: env.ANDROID_CERT_FINGERPRINTS.map((print) => print.toUpperCase()),
  };
}
