import { z } from 'zod';
import { requiredText } from '../fields';
import { signInOptions } from './schemas';

const encoded = (max: number) =>
  z
    .string()
    .max(max)
    .regex(/^[\w-]+$/);

const credential = z.object({
  id: encoded(1400),
  rawId: encoded(1400),
  type: z.literal('public-key'),
});

/** WebAuthn's options in their JSON form, which the app hands to the device unread. */
export const passkeyOptionsSchema = z.looseObject({ challenge: z.string() });

export const passkeyRegistration = z.object({
  name: requiredText(100).default('Passkey'),
  credential: credential.extend({
    response: z.object({ clientDataJSON: encoded(4000), attestationObject: encoded(20_000) }),
  }),
});
export type PasskeyRegistration = z.infer<typeof passkeyRegistration>;

export const passkeyAssertion = signInOptions.extend({
  credential: credential.extend({
    response: z.object({
      clientDataJSON: encoded(4000),
      authenticatorData: encoded(4000),
      signature: encoded(2000),
    }),
  }),
});
export type PasskeyAssertion = z.infer<typeof passkeyAssertion>;

export const passkeySchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: z.string(),
  usedAt: z.string().nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;
