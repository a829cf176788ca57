import { resolve } from 'node:path';
import { z } from 'zod';

/** A comma-separated list whose every item has one form. */
const listOf = (form: RegExp, error: string) =>
  z
    .string()
    .transform((list) => list.split(',').map((item) => item.trim()))
    .refine((items) => items.every((item) => form.test(item)), error)
    .default([]);

const environment = z.object({
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' })
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }).optional(),
  MAIL_FROM: z.string().default('Team Task Payroll Manager <no-reply@localhost>'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
    .optional(),
  CORS_ORIGINS: z.string().optional(),
  APPLE_APP_IDS: listOf(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must list <team id>.<bundle id>'),
  ANDROID_PACKAGES: listOf(/^\w+(\.\w+)+$/, 'must list package names'),
  ANDROID_CERT_FINGERPRINTS: listOf(
    /^[0-9a-f]{2}(:[0-9a-f]{2}){31}$/i,
    'must list SHA-256 fingerprints, as AB:CD:...',
  ),
});

export type Settings = ReturnType<typeof readSettings>;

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
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    // Passkeys need a host name, so the default is not the loopback address itself.
    publicUrl: new URL(env.PUBLIC_URL ?? `http://localhost:${env.PORT}`).origin,
    corsOrigins: env.CORS_ORIGINS?.split(',').map((origin) => origin.trim()) ?? [],
    // The phone apps that may use this server's passkeys and open its invite links.
    appleAppIds: env.APPLE_APP_IDS,
    androidPackages: env.ANDROID_PACKAGES,
    androidFingerprints: env.ANDROID_CERT_FINGERPRINTS.map((print) => print.toUpperCase()),
  };
}
